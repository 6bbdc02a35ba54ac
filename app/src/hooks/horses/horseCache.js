export const horseKeys = {
  all: ['horses'],
  ofUser: userId => ['horses', 'user', userId],
  one: horseId => ['horses', 'one', horseId],
  family: horseId => ['horses', 'family', horseId],
};

const itemsOf = data =>
  Array.isArray(data) ? data : data?.pages?.flatMap(page => page.items) ?? [];

/** Whatever any loaded list holds, the most recently loaded first. */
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
