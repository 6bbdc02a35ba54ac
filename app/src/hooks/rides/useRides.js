import {useFocusEffect} from '@react-navigation/native';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {api} from '../../api';
import {
  listedRide,
  removeFromRideLists,
  rideKey,
  rideListKey,
} from '../../logic/rides/rideCache';
import {usePagedQuery} from '../usePagedQuery';

const firstPage = ({pages, pageParams}) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

/** One horse's rides, or without `horseId` all of yours, with their `totals`. */
export function useRides(horseId) {
  const query = usePagedQuery({
    queryKey: rideListKey(horseId),
    path: horseId ? `/horses/${horseId}/rides` : '/rides',
    meta: {persist: true, trim: firstPage},
  });
  const {refetch} = query;
  // The list stays mounted while its horses are renamed or deleted elsewhere.
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );
  return {...query, totals: query.data?.pages[0].totals};
}

/** One ride. It starts as a list has it, so it opens offline too. */
export function useRide(rideId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: rideKey(rideId),
    queryFn: ({signal}) =>
      api.get(`/rides/${rideId}`, {params: {points: 'none'}, signal}),
    initialData: () => listedRide(queryClient, rideId),
    initialDataUpdatedAt: 0,
  });
}

export function useDeleteRide() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ride => api.delete(`/rides/${ride.id}`),
    onSuccess: (_, ride) => removeFromRideLists(queryClient, ride),
  });
}
