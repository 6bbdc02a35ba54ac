// A trainer can add or refund credits at any time, so nothing here counts as fresh.
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {api} from '../../api';
import {classKeys} from '../../cache/classes';
import {recordsUnder, refresh} from '../../cache/records';
import {usePagedQuery} from '../usePagedQuery';
import {creditKeys} from './keys';

export const useWallets = () =>
  usePagedQuery({queryKey: creditKeys.wallets, path: '/wallets', staleTime: 0});

/**
 * A paged query of the history, and the `wallet` that came with its first
 * page. `listed` is the balance as the list of wallets has it.
 */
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
  const wallet = history.firstPage;

  // The screens behind this one show the balance too, and a sale in person tells them nothing.
  const queryClient = useQueryClient();
  const balance = wallet?.balance;
  useEffect(() => {
    if (balance !== undefined) {
      refresh(queryClient, classKeys.all, creditKeys.wallets);
    }
  }, [balance, queryClient]);

  const listed = recordsUnder(queryClient, creditKeys.wallets).find(
    each => each.trainerId === trainerId,
  );
  return {history, wallet, listed};
}
