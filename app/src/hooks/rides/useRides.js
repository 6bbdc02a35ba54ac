import {useMutation, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {listedRide, rideDeleted, rideKeys, rideMoved} from '../../cache/rides';
import {onlyFirstPage} from '../../cache/shapes';
import {usePagedQuery} from '../usePagedQuery';
import {useRecordQuery} from '../useRecordQuery';

/** One horse's rides, or without `horseId` all of yours, with their `totals`. */
export function useRides(horseId, options) {
  const query = usePagedQuery({
    queryKey: rideKeys.list(horseId),
    path: horseId ? `/horses/${horseId}/rides` : '/rides',
    meta: {persist: true, trim: onlyFirstPage},
    staleTime: 0,
    ...options,
  });
  return {...query, totals: query.firstPage?.totals};
}

/** One ride. It starts as a list has it, so it opens offline too. */
export function useRide(rideId) {
  const queryClient = useQueryClient();
  return useRecordQuery({
    queryKey: rideKeys.one(rideId),
    path: `/rides/${rideId}`,
    params: {points: 'none'},
    initialData: () => listedRide(queryClient, rideId),
  });
}

export function useChangeRideHorse(ride) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: horseId =>
      api.patch(`/rides/${ride.id}`, {horseId}, {params: {points: 'none'}}),
    onSuccess: moved => rideMoved(queryClient, moved),
  });
}

export function useDeleteRide() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ride => api.delete(`/rides/${ride.id}`),
    onSuccess: (_, ride) => rideDeleted(queryClient, ride.id),
  });
}
