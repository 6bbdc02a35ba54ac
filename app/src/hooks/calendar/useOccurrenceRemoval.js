import {useTranslation} from 'react-i18next';
import {useActionMenu, useConfirm} from '../../components/base';
import {formatDay} from '../../i18n';
import {isOnSchedule} from '../../logic/calendar/agenda';
import {useEventWrites} from './useEventWrites';
import {alsoFor} from './names';

/**
 * The sheet's trash button, which says what will go and asks. `companions` are
 * those that a change of plan reaches, and `onConfirmed` is given the write.
 */
export function useOccurrenceRemoval({
  calendar,
  occurrence,
  companions,
  onSkip,
  onConfirmed,
}) {
  const {t} = useTranslation();
  const writes = useEventWrites();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const {title, startAt, scheduledAt, repeatWeeks} = occurrence;

  const ask = async (what, write, others = []) => {
    const message = t(`calendar.delete.${what}`, {day: formatDay(startAt)});
    const isSure = await confirm({
      title: t('calendar.delete.title', {title}),
      message: alsoFor(message, others),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) {
      onConfirmed(write);
    }
  };

  const removePlan = (what, from, others = companions) =>
    ask(
      what,
      () => writes.remove(occurrence, {from, allHorses: others.length > 0}),
      others,
    );

  const chooseDates = () =>
    showMenu({
      title: t('calendar.delete.which'),
      actions: [
        !occurrence.skipped && {
          label: t('calendar.actions.skip'),
          hint: t('calendar.delete.skipHint'),
          onPress: onSkip,
        },
        {
          label: t('calendar.delete.later'),
          hint: t('calendar.delete.laterHint'),
          destructive: true,
          onPress: () => removePlan('fromHere', scheduledAt),
        },
        {
          label: t('calendar.delete.all'),
          hint: t('calendar.delete.allHint'),
          destructive: true,
          onPress: () => removePlan('series'),
        },
      ],
    });

  return () => {
    if (occurrence.done) {
      return ask('record', () => writes.removeRecord(occurrence));
    }
    if (!isOnSchedule(calendar, occurrence)) {
      return removePlan('single', scheduledAt, []);
    }
    return repeatWeeks ? chooseDates() : removePlan('single');
  };
}
