import {changeQuery} from './records';

export const horseKeys = {
  all: ['horses'],
  ofUser: userId => ['horses', 'user', userId],
  former: userId => ['horses', 'former', userId],
  shared: ['horses', 'shared'],
  one: horseId => ['horses', 'one', horseId],
  search: query => ['horses', 'search', query],
  followed: userId => ['horses', 'followed', userId],
  family: horseId => ['horses', 'family', horseId],
};

export const changeHorsesOf = (queryClient, ownerId, change) =>
  changeQuery(queryClient, horseKeys.ofUser(ownerId), change);

/** The horses in the order of `ids`; any left out follow the rest, as on the server. */
export function inOrder(horses, ids) {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = ({id}) => places.get(id) ?? ids.length;
  return [...horses].sort((a, b) => placeOf(a) - placeOf(b));
}
