import {
  PACK_SIZES,
  newSaleSchema,
  priceToDecimal,
  typedPricesSchema,
} from '@equestrian/rules';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getCurrencies} from 'react-native-localize';
import {api} from '../../api';
import {refresh} from '../../cache/records';
import {useConfirm, useToast} from '../../components/base';
import {creditsText, nameOf} from '../../logic/credits/wording';
import {useApiForm} from '../useApiForm';
import {usePagedQuery} from '../usePagedQuery';
import {creditKeys} from './keys';

export const useOwnPacks = () =>
  useQuery({
    queryKey: creditKeys.packs,
    queryFn: ({signal}) => api.get('/credit-packs', {signal}),
  });

export const usePupils = q =>
  usePagedQuery({
    queryKey: creditKeys.pupils(q),
    path: '/pupils',
    params: {q},
    staleTime: 0,
  });

export const useSales = () =>
  usePagedQuery({
    queryKey: creditKeys.sales,
    path: '/credit-sales',
    staleTime: 0,
  });

export function usePricesForm({currency, packs}, onSaved) {
  const queryClient = useQueryClient();
  const typed = size => {
    const pack = packs.find(({credits}) => credits === size);
    return pack ? priceToDecimal(pack.priceMinor, currency) : '';
  };
  return useApiForm({
    schema: typedPricesSchema,
    defaultValues: {
      currency: currency ?? getCurrencies()[0] ?? '',
      prices: PACK_SIZES.map(typed),
    },
    send: values => api.put('/credit-packs', values),
    onSuccess: saved => {
      queryClient.setQueryData(creditKeys.packs, saved);
      onSaved();
    },
  });
}

export function useSaleForm(onRecorded, handle = '') {
  const queryClient = useQueryClient();
  return useApiForm({
    schema: newSaleSchema,
    defaultValues: {handle, credits: PACK_SIZES[0]},
    send: (values, options) =>
      api.post('/credit-sales', values, options).finally(() => {
        refresh(queryClient, creditKeys.all);
      }),
    onSuccess: onRecorded,
  });
}

/** `start(sale)` asks, then takes its credits back. */
export function useUndoSale() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: ({id}) => api.delete(`/credit-sales/${id}`),
    onSuccess: () => toast.show(t('credits.undo.done')),
    onError: error => toast.error(error),
    onSettled: () => {
      refresh(queryClient, creditKeys.all);
    },
  });

  const start = async sale => {
    const confirmed = await confirm({
      title: t('credits.undo.question'),
      message: t('credits.undo.message', {
        credits: creditsText(sale.delta),
        name: nameOf(sale.buyer),
      }),
      confirmLabel: t('credits.undo.confirm'),
      cancelLabel: t('credits.undo.keep'),
      destructive: true,
    });
    if (confirmed) {
      mutate(sale);
    }
  };
  return {start, isPending};
}
