export const userKeys = {
  all: ['users'],
  one: userId => ['users', userId],
};

/** Paged lists of people. */
export const peopleKeys = {
  all: ['people'],
  list: (userId, list) => ['people', userId, list],
  search: query => ['people', 'search', query],
};
