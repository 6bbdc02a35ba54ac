import {DECLINE_DAYS} from '@equestrian/rules';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {activityKeys} from '../../cache/activity';
import {refresh, removeRecord} from '../../cache/records';
import {rideKeys} from '../../cache/rides';
import {shareAccepted, shareLeft, sharerKeys} from '../../cache/sharers';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {deleteRecord} from '../feed/deleteRecord';
import {usePagedQuery} from '../usePagedQuery';

const pathOf = horseId => `/horses/${horseId}/sharers`;

export const useSharers = horseId =>
  usePagedQuery({
    queryKey: sharerKeys.ofHorse(horseId),
    path: pathOf(horseId),
    staleTime: 0,
  });

export function useInvite(horseId, {handle, displayName: name}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    mutationFn: () => api.post(pathOf(horseId), {handle}),
    onSuccess: () => toast.show(t('sharers.invite.sent', {name})),
    onError: error => toast.error(error),
    // Also after a failure, whose invitation may have been made all the same.
    onSettled: () => refresh(queryClient, sharerKeys.ofHorse(horseId)),
  });
}

/** `start` asks the question `sharers.<what>`, then ends the share. */
function useEndShare(horse, person, what, onSuccess) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: () => deleteRecord(`${pathOf(horse.id)}/${person.id}`),
    onSuccess,
    onError: error => toast.error(error),
  });
  const start = async () => {
    const names = {
      name: person.displayName,
      horse: horse.name,
      days: DECLINE_DAYS,
    };
    const isSure = await confirm({
      title: t(`sharers.${what}.question`, names),
      message: t(`sharers.${what}.message`, names),
      confirmLabel: t(`sharers.${what}.title`),
      destructive: true,
    });
    if (isSure) {
      mutate();
    }
  };
  return {start, isPending};
}

export function useRemoveSharer(horse, sharer) {
  const queryClient = useQueryClient();
  const what = sharer.status === 'invited' ? 'withdraw' : 'remove';
  const removal = useEndShare(horse, sharer, what, () =>
    refresh(queryClient, sharerKeys.ofHorse(horse.id), rideKeys.list(horse.id)),
  );
  return {...removal, what};
}

/** `onLeft` closes the horse's screens before its data is taken from them. */
export function useLeaveHorse(horse, onLeft) {
  const queryClient = useQueryClient();
  return useEndShare(horse, useSession().user, 'leave', () => {
    onLeft();
    shareLeft(queryClient, horse.id);
  });
}

/** The invited person's `accept` and `decline` of the invitation in a notice. */
export function useInvitationReplies({id, horseId, horse}) {
  const queryClient = useQueryClient();
  const answered = () => removeRecord(queryClient, 'notices', id);
  const reload = () => {
    refresh(queryClient, activityKeys.list, activityKeys.unread);
  };
  return {
    accept: useMutation({
      mutationFn: () => api.put(`${pathOf(horseId)}/me`),
      onSuccess(accepted) {
        answered();
        shareAccepted(queryClient, accepted);
      },
      onSettled: reload,
    }),
    decline: useEndShare(
      {...horse, id: horseId},
      useSession().user,
      'decline',
      () => {
        answered();
        reload();
      },
    ),
  };
}
