// Other people take seats, so nothing here counts as fresh.
import {classKeys, registrationKeys} from '../../cache/classes';
import {usePagedQuery} from '../usePagedQuery';
import {useRecordQuery} from '../useRecordQuery';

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

export const useClass = classId =>
  useRecordQuery({
    queryKey: classKeys.one(classId),
    path: `/classes/${classId}`,
    staleTime: 0,
  });

export const useRegistrations = classId =>
  usePagedQuery({
    queryKey: registrationKeys.ofClass(classId),
    path: `/classes/${classId}/registrations`,
    staleTime: 0,
  });
