import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import Share from 'react-native-share';
import {api} from '../../api';
import {removeRecord} from '../../cache/records';
import {shareKeys} from '../../cache/shares';
import {useConfirm, useToast} from '../../components/base';
import {deleteRecord} from '../feed/deleteRecord';
import {usePagedQuery} from '../usePagedQuery';

/** `start()` gets the link to a `{postId}`, `{horseId}` or `{userId}`, and opens the phone's share dialog. */
export function useShare(target) {
  const {t} = useTranslation();
  const toast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => api.post('/shares', target),
    onError: error => toast.error(error),
    // Not awaited: the button need not spin while the dialog is open.
    onSuccess: ({url}) => {
      Share.open({message: url, failOnCancel: false}).catch(() =>
        toast.error(t('shares.failed')),
      );
    },
  });
  return {start: () => mutate(), isPending};
}

export const useOwnShares = () =>
  usePagedQuery({queryKey: shareKeys.own, path: '/shares', staleTime: 0});

export function useRevokeShare({id}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => deleteRecord(`/shares/${id}`),
    onError: error => toast.error(error),
    onSuccess: () => {
      removeRecord(queryClient, 'shares', id);
      toast.show(t('shares.revoke.done'));
    },
  });

  async function start() {
    const confirmed = await confirm({
      title: t('shares.revoke.question'),
      message: t('shares.revoke.message'),
      confirmLabel: t('shares.revoke.confirm'),
      destructive: true,
    });
    if (confirmed) {
      mutate();
    }
  }
  return {start, isPending};
}

/** Never remembered, since the link may have been revoked. */
export const useShareTarget = shareKey =>
  useQuery({
    queryKey: shareKeys.target(shareKey),
    queryFn: ({signal}) => api.get(`/s/${shareKey}/target`, {signal}),
    gcTime: 0,
  });
