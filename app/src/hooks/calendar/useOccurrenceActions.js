import {changeOccurrence, mayPlan, previewShift} from '@equestrian/rules';
import {onlineManager, useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../../components/base';
import {formatDay} from '../../i18n';
import {findEvent, offsetsOf} from '../../logic/calendar/agenda';
import {isWaiting} from '../../logic/calendar/ticks';
import {useKeeper} from '../sharers/useKeeper';
import {alsoFor, namesText, replacing} from './names';
import {useHorseNames} from './useCompanions';
import {useEventWrites} from './useEventWrites';
import {useOccurrenceRemoval} from './useOccurrenceRemoval';
import {useTicks} from './useTicks';

const NOBODY = {inPlan: [], onTheDay: []};

/** What the sheet can do to an occurrence. `onDone` closes it; a failure leaves it open. */
export function useOccurrenceActions({
  calendar,
  occurrence,
  companions,
  allHorses,
  onDone,
}) {
  const {t} = useTranslation();
  const writes = useEventWrites();
  const ticks = useTicks();
  const confirm = useConfirm();
  const toast = useToast();
  const namesOf = useHorseNames();
  const {mutate: run, isPending} = useMutation({
    mutationFn: work => work(),
    onError: error => toast.error(error),
  });

  const {horseId, scheduledAt, repeatWeeks} = occurrence;
  const keeper = useKeeper(horseId);
  const event = findEvent(calendar, occurrence.id);
  const offsetAt = offsetsOf(calendar);
  const {inPlan, onTheDay} = allHorses ? companions : NOBODY;
  const mark = changes => writes.mark(occurrence, {...changes, allHorses});

  /** `undo` is the server's: it has a step for each horse that was changed. */
  const finish = (message, undo = []) => {
    const others = undo.map(step => step.horseId).filter(id => id !== horseId);
    const names = namesText(namesOf(others));
    onDone();
    toast.show(
      names ? t('calendar.toast.also', {message, names}) : message,
      undo.length === 0
        ? undefined
        : {
            title: t('calendar.actions.undo'),
            onPress: () => writes.undo(occurrence, undo).catch(toast.error),
          },
    );
  };
  const change = (changes, message) =>
    run(async () => finish(message, (await mark(changes)).undo));

  const shiftFor = changes => {
    const [own, ...others] = [event, ...onTheDay.map(each => each.event)].map(
      each =>
        each &&
        previewShift(
          changeOccurrence(each, scheduledAt, changes, offsetAt),
          scheduledAt,
          offsetAt,
        ),
    );
    const replaced = [own, ...others].flatMap(each => each?.replaced ?? []);
    const isOffered =
      occurrence.kind !== 'training' && mayPlan(keeper, occurrence);
    return own && isOffered && {...own, replaced};
  };

  async function offerShift({insteadOf, nextAt, replaced}, tick) {
    const [planned, shifted] = [formatDay(insteadOf), formatDay(nextAt)];
    const message = t('calendar.shift.message', {
      count: repeatWeeks,
      planned,
      shifted,
    });
    const isWanted = await confirm({
      title: t('calendar.shift.title'),
      message: alsoFor(replacing(message, replaced), onTheDay),
      confirmLabel: t('calendar.shift.accept', {day: shifted}),
      cancelLabel: t('calendar.shift.decline', {day: planned}),
    });
    if (isWanted) {
      await (tick && ticks.sendNow(tick));
      await writes.shift(occurrence, {allHorses});
      finish(t('calendar.shift.done', {day: shifted}));
    }
    return isWanted;
  }

  async function markDone(doneAt, details) {
    const others = onTheDay.map(each => each.event);
    const tick = await ticks.tick([occurrence, ...others], {
      doneAt,
      ...details,
    });
    // Without a signal, the sheet offers the shift later.
    const offer =
      onlineManager.isOnline() &&
      shiftFor({done: true, startAt: tick.payload.doneAt});
    if (!offer || !(await offerShift(offer, tick))) {
      onDone();
      ticks.announce(tick);
    }
  }

  const redate = startAt =>
    run(async () => {
      const offer = shiftFor({done: true, startAt});
      const {undo} = await mark({done: true, startAt});
      if (!offer || !(await offerShift(offer))) {
        finish(t('calendar.toast.done'), undo);
      }
    });

  const skip = () => change({skipped: true}, t('calendar.toast.skipped'));

  const reopen = async () => {
    const isSure =
      !occurrence.done ||
      (await confirm({
        title: t('calendar.reopen.title'),
        message: alsoFor(
          t('calendar.reopen.message', {day: formatDay(occurrence.startAt)}),
          onTheDay,
        ),
        confirmLabel: t('calendar.reopen.confirm'),
        destructive: true,
      }));
    const queued = ticks.queuedFor(occurrence);
    if (isSure && isWaiting(occurrence) && queued.length > 0) {
      run(async () => {
        await Promise.all(queued.map(ticks.takeBack));
        finish(t('calendar.toast.reopened'));
      });
    } else if (isSure) {
      change({done: false, skipped: false}, t('calendar.toast.reopened'));
    }
  };

  const remove = useOccurrenceRemoval({
    calendar,
    occurrence,
    companions: inPlan,
    onSkip: skip,
    onConfirmed: write =>
      run(async () => {
        await write();
        finish(t('calendar.toast.deleted'));
      }),
  });

  const shiftOffer = !isWaiting(occurrence) && shiftFor({});
  return {
    isPending,
    markDone: (doneAt, details) => run(() => markDone(doneAt, details)),
    redate,
    skip,
    reopen,
    remove,
    shiftOffer,
    shift: () => run(() => offerShift(shiftOffer)),
    move: startAt =>
      change({startAt}, t('calendar.toast.moved', {day: formatDay(startAt)})),
    // A note is about one horse, even on a shared visit.
    addNote: async note => {
      await ticks.tick([occurrence], {note});
      finish(t('calendar.toast.noted'));
    },
    saveNotes: async notes => {
      const {undo} = await writes.mark(occurrence, {notes});
      finish(t('calendar.toast.noted'), undo);
    },
  };
}
