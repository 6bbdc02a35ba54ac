// eslint-disable-next-line import/no-restricted-paths
import {findListed} from '../../hooks/usePagedQuery';

const LISTS = ['rides', 'list'];

export const rideListKey = horseId => [...LISTS, horseId ?? 'all'];
export const rideKey = rideId => ['rides', 'one', rideId];

export function listedRide(queryClient, rideId) {
  const ride = findListed(queryClient, LISTS, ({id}) => id === rideId);
  return ride && {...ride, trace: ride.outline};
}

/** Shows a change at once in the lists that hold `ride`, then asks the server. */
function changeLists(queryClient, ride, changeItems) {
  for (const horseId of new Set([null, ride.horseId])) {
    queryClient.setQueryData(
      rideListKey(horseId),
      list =>
        list && {
          ...list,
          pages: list.pages.map((page, index) => ({
            ...page,
            items: changeItems(
              page.items.filter(item => item.id !== ride.id),
              index,
            ),
          })),
        },
    );
  }
  queryClient.invalidateQueries({queryKey: LISTS});
}

export function addToRideLists(queryClient, ride) {
  const {trace, ...summary} = ride;
  queryClient.setQueryData(rideKey(ride.id), ride);
  changeLists(queryClient, ride, (items, page) =>
    page === 0 ? [summary, ...items] : items,
  );
}

export const removeFromRideLists = (queryClient, ride) =>
  changeLists(queryClient, ride, items => items);
