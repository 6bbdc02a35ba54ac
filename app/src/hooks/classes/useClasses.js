// Other people take seats, so nothing here counts as fresh.
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {findListed, usePagedQuery} from '../usePagedQuery';
import {classKeys} from './keys';

/** Your own list, `upcoming` or `past`; or with `trainerId`, that trainer's upcoming classes. */
export const useClasses = ({when, trainerId, enabled}) =>
  usePagedQuery({
    ...(trainerId
      ? {
          queryKey: classKeys.byTrainer(trainerId),
          path: `/users/${trainerId}/classes`,
        }
      : {queryKey: classKeys.list(when), path: '/classes', params: {when}}),
    enabled,
    staleTime: 0,
  });

export function useClass(classId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: classKeys.one(classId),
    queryFn: ({signal}) => api.get(`/classes/${classId}`, {signal}),
    initialData: () =>
      findListed(queryClient, classKeys.all, ({id}) => id === classId),
    staleTime: 0,
  });
}

export const useRegistrations = classId =>
  usePagedQuery({
    queryKey: classKeys.registrations(classId),
    path: `/classes/${classId}/registrations`,
    staleTime: 0,
  });
