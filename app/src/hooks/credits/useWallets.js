// A trainer can add or refund credits at any time, so nothing here counts as fresh.
import {api} from '../../api';
import {usePagedQuery} from '../usePagedQuery';
import {creditKeys} from './keys';

export const useWallets = () =>
  usePagedQuery({queryKey: creditKeys.wallets, path: '/wallets', staleTime: 0});

/** A paged query of the history, and the `wallet` that came with its first page. */
export function useWallet(trainerId) {
  const history = usePagedQuery({
    queryKey: creditKeys.wallet(trainerId),
    queryFn: async ({pageParam: cursor, signal}) => {
      const page = await api.get(`/wallets/${trainerId}`, {
        params: {cursor},
        signal,
      });
      return {...page, items: page.history};
    },
    staleTime: 0,
  });
  return {history, wallet: history.data?.pages[0]};
}
