import {findShown, recordsUnder} from './records';

export const peopleKeys = {
  all: ['people'],
  profiles: ['people', 'one'],
  one: userId => ['people', 'one', userId],
  lists: ['people', 'list'],
  list: (userId, list) => ['people', 'list', userId, list],
  search: query => ['people', 'list', 'search', query],
  suggested: ['people', 'list', 'suggested'],
  mentionable: typed => ['people', 'list', 'mentionable', typed],
  horseFollowers: ['people', 'list', 'horseFollowers'],
  likers: postId => ['people', 'list', 'likers', postId],
};

/** The person as the app already knows them: a row of a list, or an author or owner. */
export function findPerson(queryClient, userId) {
  const rows = recordsUnder(queryClient, peopleKeys.all).filter(
    ({id}) => id === userId,
  );
  return (
    rows.find(person => 'following' in person) ??
    rows[0] ??
    findShown(queryClient, 'people', userId)
  );
}
