import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {v4 as uuid} from 'uuid';
import {api} from '../../api';
import {useConfirm, useToast} from '../../components/base';
import {creditsText, priceText} from '../../logic/credits/wording';
import {creditKeys, refreshClassesAndCredits} from './keys';

const POLL_MS = 4000;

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
    refetchInterval: ({state}) => state.data?.status !== 'paid' && POLL_MS,
  });

  const added = purchase?.status === 'paid' && creditsText(purchase.credits);
  useEffect(() => {
    if (added) {
      toast.show(t('credits.buy.done', {credits: added}));
      refreshClassesAndCredits(queryClient);
    }
  }, [purchaseId, added, queryClient, t, toast]);
  return purchase;
}

/** `buy(pack)` asks, then pays. `purchase` is the latest one, or one left unpaid earlier. */
export function usePurchase(wallet) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const [purchaseId, setPurchaseId] = useState();
  if (!purchaseId && wallet.pendingPurchase) {
    setPurchaseId(wallet.pendingPurchase.id);
  }
  const purchase = useOutcome(purchaseId) ?? wallet.pendingPurchase;
  // A key lasts until the server answers, so that trying again never buys twice.
  const keys = useRef({});

  const openCheckout = ({checkoutUrl}) =>
    Linking.openURL(checkoutUrl).catch(() =>
      toast.error(t('credits.buy.cannotOpen')),
    );

  const order = useMutation({
    mutationFn: credits => {
      keys.current[credits] ??= uuid();
      return api.post(
        `/wallets/${wallet.trainerId}/purchases`,
        {credits},
        {idempotencyKey: keys.current[credits]},
      );
    },
    onSuccess: started => {
      delete keys.current[started.credits];
      queryClient.setQueryData(creditKeys.purchase(started.id), started);
      setPurchaseId(started.id);
      if (started.checkoutUrl) {
        openCheckout(started);
      }
    },
    onError: error => toast.error(error),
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
      order.mutate(credits);
    }
  };

  return {buy, isBuying: order.isPending, purchase, openCheckout};
}
