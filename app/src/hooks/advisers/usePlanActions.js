import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {refresh} from '../../cache/records';
import {useConfirm} from '../../components/base';
import {formatDay, formatTime} from '../../i18n';
import {calendarKeys} from '../../cache/calendar';
import {useOfferReminders} from '../reminders/useReminderSettings';
import {THREADS, receiveMessage} from './useThread';

const pathOf = reply => `/ai/messages/${reply.id}/schedule`;

/** `change` gives the plan's message as it now is, or nothing if the owner backed out. */
function usePlanChange(change) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: message => message && receiveMessage(queryClient, message),
    // A lost answer may hide a change, and other chats hold the plans that were replaced.
    onSettled() {
      refresh(queryClient, calendarKeys.all, THREADS);
    },
  });
}

/** Saves the sessions with these start times, after asking about each clash. */
export function useSavePlan(reply) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const offerReminders = useOfferReminders();

  const askAbout = ({startAt, clashes}, moreFollow) =>
    confirm({
      title: t('advisers.plan.clash.title', {day: formatDay(startAt)}),
      message: t('advisers.plan.clash.message', {
        events: clashes
          .map(each => `${each.title}, ${formatTime(each.startAt)}`)
          .join('\n'),
        session: reply.proposedEvents.find(each => each.startAt === startAt)
          .title,
        time: formatTime(startAt),
      }),
      confirmLabel: t('advisers.plan.clash.skip'),
      alternatives: (moreFollow ? ['keep', 'skipAll'] : ['keep']).map(
        value => ({
          value,
          label: t(`advisers.plan.clash.${value}`),
        }),
      ),
    });

  async function acceptedOf(clashing) {
    const accepted = [];
    for (const session of clashing) {
      const answer = await askAbout(session, session !== clashing.at(-1));
      if (!answer) {
        return null;
      }
      if (answer === 'skipAll') {
        break;
      }
      if (answer === 'keep') {
        accepted.push(session.startAt);
      }
    }
    return accepted;
  }

  const mayReplace = count =>
    confirm({
      title: t('advisers.plan.replace.title', {count}),
      message: t('advisers.plan.untouched'),
      confirmLabel: t('advisers.plan.replace.confirm'),
    });

  return usePlanChange(async ticked => {
    const {replaces, sessions} = await api.get(pathOf(reply));
    const despiteClash =
      (replaces === 0 || (await mayReplace(replaces))) &&
      (await acceptedOf(
        sessions.filter(
          ({startAt, clashes}) =>
            clashes.length > 0 && ticked.includes(startAt),
        ),
      ));
    if (!despiteClash) {
      return undefined;
    }
    const saved = await api.post(pathOf(reply), {
      sessions: ticked,
      despiteClash,
    });
    offerReminders();
    return saved;
  });
}

export function useRemovePlan(reply) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return usePlanChange(
    async () =>
      (await confirm({
        title: t('advisers.plan.remove.title'),
        message: t('advisers.plan.untouched'),
        confirmLabel: t('advisers.plan.remove.confirm'),
        destructive: true,
      })) && api.delete(pathOf(reply)),
  );
}
