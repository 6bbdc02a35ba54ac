import {useQuery} from '@tanstack/react-query';
import {api} from '../../api';

/** Whether the vet can read X-rays on this server; undefined until that is known. */
export const useReadsXrays = enabled =>
  useQuery({
    queryKey: ['advisers', 'abilities'],
    queryFn: ({signal}) => api.get('/ai/abilities', {signal}),
    enabled,
  }).data?.readsXrays;
