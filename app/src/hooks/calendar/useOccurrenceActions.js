import {changeOccurrence, shiftAfter} from '@equestrian/rules';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  haptics,
  useActionMenu,
  useConfirm,
  useToast,
} from '../../components/base';
import {formatDay} from '../../i18n';
import {findEvent, offsetsOf} from './agenda';
import {useEventWrites} from './useEventWrites';

/** What the sheet can do to an occurrence. `onDone` closes it; a failure leaves it open. */
export function useOccurrenceActions({
  calendar,
  occurrence,
  allHorses,
  onDone,
}) {
  const {t} = useTranslation();
  const writes = useEventWrites();
  const confirm = useConfirm();
  const showMenu = useActionMenu();
  const toast = useToast();
  const {mutate: run, isPending} = useMutation({
    mutationFn: work => work(),
    onError: error => toast.error(error),
  });

  const {scheduledAt, repeatWeeks} = occurrence;
  const event = findEvent(calendar, occurrence.id);
  const offsetAt = offsetsOf(calendar);
  const mark = changes => writes.mark(occurrence, {...changes, allHorses});

  const finish = (message, undo) => {
    onDone();
    toast.show(
      message,
      undo && {
        title: t('calendar.actions.undo'),
        onPress: () => mark(undo).catch(toast.error),
      },
    );
  };
  const change = (changes, message, undo) =>
    run(async () => {
      await mark(changes);
      finish(message, undo);
    });

  const shiftFor = changes =>
    event && occurrence.kind !== 'training'
      ? shiftAfter(
          changeOccurrence(event, scheduledAt, changes, offsetAt),
          scheduledAt,
          offsetAt,
        )
      : undefined;

  const wantsShift = ({insteadOf, startAt}) =>
    confirm({
      title: t('calendar.shift.title'),
      message: t('calendar.shift.message', {
        count: repeatWeeks,
        planned: formatDay(insteadOf),
        shifted: formatDay(startAt),
      }),
      confirmLabel: t('calendar.shift.accept', {day: formatDay(startAt)}),
      cancelLabel: t('calendar.shift.decline', {day: formatDay(insteadOf)}),
    });

  const shift = async () => {
    const {startAt} = await writes.shift(occurrence, {allHorses});
    finish(t('calendar.shift.done', {day: formatDay(startAt)}));
  };

  const markDone = startAt =>
    run(async () => {
      const offer = shiftFor({done: true, startAt});
      await mark({done: true, startAt});
      haptics.success();
      const undo = occurrence.done
        ? {startAt: occurrence.startAt}
        : {done: false};
      return offer && (await wantsShift(offer))
        ? shift()
        : finish(t('calendar.toast.done'), undo);
    });

  const skip = () =>
    change({skipped: true}, t('calendar.toast.skipped'), {skipped: false});

  const removeFrom = from =>
    run(async () => {
      await writes.remove(occurrence, {from, allHorses});
      finish(t('calendar.toast.deleted'));
    });

  const removeAll = async () => {
    const sure = await confirm({
      title: t('calendar.delete.title', {title: occurrence.title}),
      message: t(`calendar.delete.${repeatWeeks ? 'series' : 'single'}`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      removeFrom(undefined);
    }
  };

  const chooseRemoval = () =>
    showMenu({
      title: t('calendar.delete.which'),
      actions: [
        !occurrence.skipped && {
          label: t('calendar.actions.skip'),
          hint: t('calendar.delete.skipHint'),
          onPress: skip,
        },
        {
          label: t('calendar.delete.later'),
          hint: t('calendar.delete.laterHint'),
          destructive: true,
          onPress: () => removeFrom(scheduledAt),
        },
        {
          label: t('calendar.delete.all'),
          hint: t('calendar.delete.allHint'),
          destructive: true,
          onPress: removeAll,
        },
      ],
    });

  return {
    isPending,
    markDone,
    skip,
    shiftOffer: shiftFor({}),
    shift: () => run(shift),
    reopen: () =>
      change({done: false, skipped: false}, t('calendar.toast.reopened')),
    move: startAt =>
      change({startAt}, t('calendar.toast.moved', {day: formatDay(startAt)}), {
        startAt: occurrence.startAt,
      }),
    // A note is about one horse, even on a shared visit.
    saveNotes: async notes => {
      await writes.mark(occurrence, {notes});
      finish(t('calendar.toast.noted'));
    },
    remove: repeatWeeks && !occurrence.done ? chooseRemoval : removeAll,
  };
}
