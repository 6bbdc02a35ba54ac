import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {useConfirm, useToast} from '../../components/base';

const PATH = '/users/me/calendar-link';
const queryKey = ['calendarLink'];

/** `url` is known only for a link that this screen made. Replacing or ending one asks first. */
export function useCalendarLink() {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const query = useQuery({
    queryKey,
    queryFn: ({signal}) => api.get(PATH, {signal}),
    staleTime: 0,
  });
  const write = useMutation({
    mutationFn: action => (action === 'end' ? api.delete(PATH) : api.put(PATH)),
    onSuccess: async link => {
      await queryClient.cancelQueries({queryKey});
      queryClient.setQueryData(queryKey, {createdAt: link?.createdAt ?? null});
    },
    onError: error => {
      toast.error(error);
      // The answer may be all that was lost.
      query.refetch();
    },
  });

  const askThen = action => async () => {
    const isSure = await confirm({
      title: t(`calendarLink.${action}.question`),
      message: t(`calendarLink.${action}.message`),
      confirmLabel: t(`calendarLink.${action}.confirm`),
      destructive: true,
    });
    if (isSure) {
      write.mutate(action);
    }
  };

  const isCurrent = write.data?.createdAt === query.data?.createdAt;
  return {
    query,
    url: isCurrent ? write.data?.url : undefined,
    busyWith: write.isPending ? write.variables : undefined,
    make: () => write.mutate('make'),
    replace: askThen('replace'),
    end: askThen('end'),
  };
}
