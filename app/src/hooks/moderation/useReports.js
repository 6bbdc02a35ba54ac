import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {refreshWhereShown} from '../../cache/records';
import {useToast} from '../../components/base';
import {usePagedQuery} from '../usePagedQuery';

export const useReports = status =>
  usePagedQuery({
    queryKey: ['reports', status],
    path: '/reports',
    params: {status},
    staleTime: 0,
  });

/** `mutate({hide})`: true hides the content, false restores it, and neither leaves it. */
export function useResolveReport(reportId) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: decision => api.post(`/reports/${reportId}/resolve`, decision),
    // The next report takes this one's place, so say where it went.
    onSuccess: (_, {hide}) => hide && toast.show(t('moderation.queue.hid')),
    onError: error => toast.error(error),
    // The content may be on any open screen, or have been deleted meanwhile.
    onSettled: () => {
      refreshWhereShown(queryClient, 'people', 'horses');
    },
  });
}
