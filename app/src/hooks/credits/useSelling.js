import {
  PACK_SIZES,
  handleSchema,
  newSaleSchema,
  priceToDecimal,
  typedPricesSchema,
} from '@equestrian/rules';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getCurrencies} from 'react-native-localize';
import {v4 as uuid} from 'uuid';
import {api} from '../../api';
import {creditsText} from '../../components/credits/wording';
import {useApiForm} from '../useApiForm';
import {usePagedQuery} from '../usePagedQuery';
import {creditKeys} from './keys';

export const useOwnPacks = () =>
  useQuery({
    queryKey: creditKeys.packs,
    queryFn: ({signal}) => api.get('/credit-packs', {signal}),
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

export function useSaleForm(onRecorded) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  // A sale cannot be taken back, so a key lasts until one is seen, whatever is retyped.
  const key = useRef();

  async function record(values) {
    key.current ??= uuid();
    const sale = await api
      .post('/credit-sales', values, {idempotencyKey: key.current})
      .finally(() => {
        queryClient.invalidateQueries({queryKey: creditKeys.sales});
      });
    key.current = undefined;
    if (sale.delta !== values.credits || sale.buyer.handle !== values.handle) {
      throw new Error(
        t('credits.sales.firstTryStands', {
          credits: creditsText(sale.delta),
          name: sale.buyer.displayName,
        }),
      );
    }
    return sale;
  }

  return useApiForm({
    schema: newSaleSchema,
    defaultValues: {handle: '', credits: PACK_SIZES[0]},
    send: record,
    onSuccess: onRecorded,
  });
}

/** Whose handle this is, so that a slip is seen before a stranger gets the credits. */
export function useBuyer(typed) {
  const handle = handleSchema.safeParse(typed).data;
  return useQuery({
    queryKey: creditKeys.buyer(handle),
    queryFn: ({signal}) => api.get('/users', {params: {q: handle}, signal}),
    select: ({items}) => items.find(person => person.handle === handle),
    enabled: Boolean(handle),
  }).data;
}
