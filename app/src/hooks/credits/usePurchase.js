import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {api} from '../../api';
import {useConfirm, useToast} from '../../components/base';
import {creditsText, priceText} from '../../logic/credits/wording';
import {useAttempt} from '../useAttempt';
import {creditKeys, refreshClassesAndCredits} from './keys';

const POLL_MS = 4000;

const tookMoney = purchase => purchase?.status === 'paid' || purchase?.mispaid;

/** Follows a purchase to its end, and then has the wallet reloaded. */
function useOutcome(purchaseId) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const {data: purchase} = useQuery({
    queryKey: creditKeys.purchase(purchaseId),
    queryFn: ({signal}) => api.get(`/purchases/${purchaseId}`, {signal}),
    enabled: Boolean(purchaseId),
    staleTime: 0,
    refetchInterval: ({state}) => !tookMoney(state.data) && POLL_MS,
  });

  const added = purchase?.status === 'paid' && creditsText(purchase.credits);
  const isOver = tookMoney(purchase);
  useEffect(() => {
    if (added) {
      toast.show(t('credits.buy.done', {credits: added}));
    }
    if (isOver) {
      refreshClassesAndCredits(queryClient);
    }
  }, [purchaseId, added, isOver, queryClient, t, toast]);
  return purchase;
}

/** `buy(pack)` asks, then pays. `purchase` is the latest one, or one left unpaid earlier. */
export function usePurchase(wallet) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const [purchaseId, setPurchaseId] = useState();
  // Ids rise, so this is one that was begun elsewhere, or whose answer was lost.
  if (Number(wallet.pendingPurchase?.id) > Number(purchaseId ?? 0)) {
    setPurchaseId(wallet.pendingPurchase.id);
  }
  const purchase = useOutcome(purchaseId) ?? wallet.pendingPurchase;
  // Paying again may mean a second pack, so it never passes for a repeat.
  const attempt = useAttempt('none');

  const openCheckout = ({checkoutUrl}) =>
    Linking.openURL(checkoutUrl).catch(() =>
      toast.error(t('credits.buy.cannotOpen')),
    );

  const order = useMutation({
    mutationFn: offer =>
      api.post(`/wallets/${wallet.trainerId}/purchases`, offer, {attempt}),
    onSuccess: started => {
      queryClient.setQueryData(creditKeys.purchase(started.id), started);
      setPurchaseId(started.id);
      if (started.checkoutUrl) {
        openCheckout(started);
      }
    },
    onError: error => {
      toast.error(
        error.code === 'earlier_try_stands' ? t('credits.buy.earlier') : error,
      );
      // The price may have changed, or a lost answer may hide a purchase.
      refreshClassesAndCredits(queryClient);
    },
  });

  const buy = async ({credits, priceMinor}) => {
    const price = priceText(priceMinor, wallet.currency);
    const confirmed = await confirm({
      title: t('credits.buy.question', {credits: creditsText(credits), price}),
      message: [
        t('credits.buy.terms', {name: wallet.trainer.displayName}),
        t(`credits.buy.${wallet.cardPayment}`),
        ...(purchase?.status === 'pending' ? [t('credits.buy.another')] : []),
      ].join(' '),
      confirmLabel: t('credits.buy.confirm', {price}),
    });
    if (confirmed) {
      order.mutate({credits, priceMinor, currency: wallet.currency});
    }
  };

  return {buy, isBuying: order.isPending, purchase, openCheckout};
}
