import {isRefundable} from '@equestrian/rules';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {refresh} from '../../cache/records';
import {useConfirm, useToast} from '../../components/base';
import {useOfferReminders} from '../reminders/useReminderSettings';
import {refreshClassesAndCredits} from '../credits/keys';
import {followBegan, showAuthorFollowed} from '../../cache/posts';
import {peopleKeys} from '../../cache/people';

/** Never optimistic: it is pending until the screen shows what the server holds. */
function useClassWrite(options) {
  const queryClient = useQueryClient();
  const toast = useToast();
  return useMutation({
    onError: error => toast.error(error),
    // A refusal means that the class has changed, and a lost answer that it may have.
    onSettled: (_result, error) => {
      const refreshed = refreshClassesAndCredits(queryClient);
      return error ? undefined : refreshed;
    },
    ...options,
  });
}

export function useRegister(lesson) {
  const {id, trainerId, following} = lesson;
  const {priceCredits, startAt, durationMin, location} = lesson;
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const offerReminders = useOfferReminders();
  return useClassWrite({
    mutationFn: async () => {
      if (!following) {
        await api.put(`/users/${trainerId}/follow`);
        showAuthorFollowed(queryClient, trainerId, true);
        followBegan(queryClient);
        refresh(queryClient, peopleKeys.profiles);
      }
      return api.post(`/classes/${id}/register`, {
        priceCredits,
        startAt,
        durationMin,
        location,
      });
    },
    onSuccess: () => {
      toast.show(t('classes.register.done'));
      offerReminders();
    },
  });
}

/** `start` says whether the credits will come back, asks, then cancels. */
export function useCancelRegistration(lesson) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const count = lesson.registration.creditsPaid;
  const {mutate, isPending} = useClassWrite({
    mutationFn: outcome =>
      api.delete(`/classes/${lesson.id}/register`, {
        params: outcome === 'refund' ? {onlyIf: 'refunded'} : {},
      }),
    onError: error => {
      // The deadline passed while the question was open, or the phone's clock is wrong.
      if (error.code === 'no_refund') {
        ask('late');
      } else {
        toast.error(error);
      }
    },
    onSuccess: ({refunded}) => {
      const paidOutcome = refunded ? 'doneRefund' : 'doneLate';
      toast.show(
        t(`classes.cancel.${count > 0 ? paidOutcome : 'done'}`, {
          credits: t('credits.count', {count}),
        }),
      );
    },
  });

  async function ask(outcome) {
    const confirmed = await confirm({
      title: t('classes.cancel.question'),
      message: t(`classes.cancel.${outcome}`, {count}),
      confirmLabel: t(
        outcome === 'late'
          ? 'classes.cancel.confirmLate'
          : 'classes.cancel.confirm',
      ),
      cancelLabel: t('classes.cancel.keep'),
      destructive: true,
    });
    if (confirmed) {
      mutate(outcome);
    }
  }

  const start = () => {
    const paidOutcome = isRefundable(lesson) ? 'refund' : 'late';
    return ask(count > 0 ? paidOutcome : 'free');
  };
  return {start, isPending};
}

/** `start` asks, then cancels the trainer's own class. */
export function useCancelClass({id}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {mutate, isPending} = useClassWrite({
    mutationFn: () => api.post(`/classes/${id}/cancel`),
  });

  const start = async () => {
    const confirmed = await confirm({
      title: t('classes.callOff.question'),
      message: t('classes.callOff.message'),
      confirmLabel: t('classes.callOff.confirm'),
      cancelLabel: t('classes.callOff.keep'),
      destructive: true,
    });
    if (confirmed) {
      mutate();
    }
  };
  return {start, isPending};
}

export const useMarkAttendance = ({id, classId}) =>
  useClassWrite({
    mutationFn: attended =>
      api.patch(`/classes/${classId}/registrations/${id}`, {attended}),
  });
