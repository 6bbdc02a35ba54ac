import {useQuery} from '@tanstack/react-query';
import {horseKeys} from '../../cache/horses';
import {readIfChanged} from '../../cache/readIfChanged';

/** `data` is the horses that others share with you, which are kept on the phone. */
export const useSharedHorses = () =>
  useQuery({
    queryKey: horseKeys.shared,
    queryFn: context =>
      readIfChanged(context, '/users/me/shared-horses', {
        keep: ({items}) => items,
      }),
    meta: {persist: true},
    // An owner can end a share at any time.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
