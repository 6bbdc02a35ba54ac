import {useQuery} from '@tanstack/react-query';
import {api} from '../../api';
import {horseKeys} from '../../cache/horses';

/** `data` is the horses that others share with you, which are kept on the phone. */
export const useSharedHorses = () =>
  useQuery({
    queryKey: horseKeys.shared,
    queryFn: async ({signal}) =>
      (await api.get('/users/me/shared-horses', {signal})).items,
    meta: {persist: true},
    // An owner can end a share at any time.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
