export const horseKeys = {
  all: ['horses'],
  ofUser: userId => ['horses', 'user', userId],
  one: horseId => ['horses', 'one', horseId],
  family: horseId => ['horses', 'family', horseId],
};

const itemsOf = data =>
  Array.isArray(data)
    ? data
    : (data?.pages ?? [data]).flatMap(page => page?.items ?? page);

/** Whatever any query holds, the most recently loaded first. */
const listedItems = queryClient =>
  queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(query => itemsOf(query.state.data));

/** The horse as a profile, a family or a search listed it. */
export const listedHorse = (queryClient, horseId) =>
  listedItems(queryClient).find(item => item?.id === horseId && item.ownerId);

/** The name and photo that a loaded post's tag gives. */
export const taggedHorse = (queryClient, horseId) =>
  listedItems(queryClient)
    .flatMap(item => item?.horses ?? [])
    .find(tag => tag.id === horseId);

/** Rewrites an owner's list, and drops any read that began before the change. */
export function changeHorsesOf(queryClient, ownerId, change) {
  const queryKey = horseKeys.ofUser(ownerId);
  queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, horses => horses && change(horses));
}

/** The horses in the order of `ids`; any left out follow the rest, as on the server. */
export function inOrder(horses, ids) {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = ({id}) => places.get(id) ?? ids.length;
  return [...horses].sort((a, b) => placeOf(a) - placeOf(b));
}
