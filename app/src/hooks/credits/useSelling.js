import {
  PACK_SIZES,
  handleSchema,
  newSaleSchema,
  priceToDecimal,
  typedPricesSchema,
} from '@equestrian/rules';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {getCurrencies} from 'react-native-localize';
import {api} from '../../api';
import {refresh} from '../../cache/records';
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
  const queryClient = useQueryClient();
  return useApiForm({
    schema: newSaleSchema,
    defaultValues: {handle: '', credits: PACK_SIZES[0]},
    send: (values, options) =>
      api.post('/credit-sales', values, options).finally(() => {
        refresh(queryClient, creditKeys.sales);
      }),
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
