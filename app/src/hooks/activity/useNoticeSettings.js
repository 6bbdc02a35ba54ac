import {useQuery, useQueryClient} from '@tanstack/react-query';
import {api} from '../../api';
import {activityKeys} from '../../cache/activity';
import {changeQuery} from '../../cache/records';
import {useToast} from '../../components/base';
import {useOptimisticToggle} from '../useOptimisticToggle';

const PATH = '/activity/settings';

export const useNoticeSettings = () =>
  useQuery({
    queryKey: activityKeys.settings,
    queryFn: ({signal}) => api.get(PATH, {signal}),
  });

export function useNoticeSwitch(kind, value) {
  const queryClient = useQueryClient();
  const toast = useToast();
  return useOptimisticToggle({
    key: `notices:${kind}`,
    value,
    show: on =>
      changeQuery(queryClient, activityKeys.settings, settings => ({
        ...settings,
        [kind]: on,
      })),
    send: on => api.patch(PATH, {[kind]: on}),
    onError: toast.error,
  });
}
