import {
  EVENT_PRESETS,
  FOLLOW_UP_DAYS,
  FUTURE_VISIT,
  isInFuture,
  newEventSchema,
} from '@equestrian/rules';
import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {isSameDay} from 'date-fns/isSameDay';
import {max} from 'date-fns/max';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfHour} from 'date-fns/startOfHour';
import {getTimeZone} from 'react-native-localize';
import {i18n} from '../../i18n';
import {useApiForm} from '../useApiForm';
import {findEvent, findOccurrence} from '../../logic/calendar/agenda';
import {useEventWrites} from './useEventWrites';

const USUAL_HOUR = 9;

export const presetValues = preset => ({
  ...EVENT_PRESETS[preset],
  title: i18n.t(`calendar.presets.${preset}`),
});

export const isBeforeToday = time =>
  Date.parse(time) < startOfDay(Date.now()).getTime();

function suggestedStart(day = Date.now()) {
  const morning = new Date(day).setHours(USUAL_HOUR, 0, 0, 0);
  const nextHour = startOfHour(addHours(Date.now(), 1));
  const isLater = isSameDay(day, nextHour) && nextHour > morning;
  return new Date(isLater ? nextHour : morning).toISOString();
}

/** `followed` is the `{kind, title, startAt}` of a done visit. */
const followUpValues = ({kind, title, startAt}) => ({
  ...EVENT_PRESETS.followUp,
  kind,
  title: i18n.t('records.followUp.title', {title}),
  startAt: suggestedStart(max([addDays(startAt, FOLLOW_UP_DAYS), Date.now()])),
});

const newValues = ({day, preset, followed}) => ({
  kind: 'training',
  title: '',
  startAt: suggestedStart(day),
  durationMin: 45,
  repeatWeeks: null,
  notes: '',
  withHorseIds: [],
  done: true,
  ...(preset && presetValues(preset)),
  ...(followed && followUpValues(followed)),
});

/**
 * An occurrence as the editor starts from it. A done one of a series `isRecord`,
 * and is edited alone. An open one shows the series' notes, and keeps its own.
 */
export function findEditable(calendar, name) {
  const occurrence = findOccurrence(calendar, name);
  if (!occurrence) {
    return undefined;
  }
  const {repeatWeeks, startAt, notes} = findEvent(calendar, name.id);
  if (!repeatWeeks && startAt === name.scheduledAt) {
    return occurrence;
  }
  return occurrence.done
    ? {...occurrence, isRecord: true}
    : {...occurrence, notes, hasOwnNote: notes !== occurrence.notes};
}

const savedValues = occurrence => ({
  kind: occurrence.kind,
  title: occurrence.title,
  startAt: occurrence.startAt,
  durationMin: occurrence.durationMin,
  repeatWeeks: occurrence.repeatWeeks,
  notes: occurrence.notes,
});

const changedValues = (occurrence, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== occurrence[field],
    ),
  );

/** What to send so that the plan takes the form's `values` from this occurrence on. */
export function planChanges(occurrence, values) {
  const changes = changedValues(occurrence, values);
  return {
    ...changes,
    // A new interval counts from the date on screen, which may be a moved one.
    ...('repeatWeeks' in changes && {startAt: values.startAt}),
    ...(occurrence.repeatWeeks
      ? {from: occurrence.scheduledAt}
      : {timeZone: values.repeatWeeks ? getTimeZone() : undefined}),
  };
}

const schemaFor = occurrence =>
  newEventSchema.refine(
    ({startAt}) =>
      !occurrence?.done ||
      startAt === occurrence.startAt ||
      !isInFuture(startAt),
    {path: ['startAt'], error: FUTURE_VISIT},
  );

/** Adds an event, corrects a record, or edits `occurrence` and the rest of its series. */
export function useEventForm({
  horseId,
  occurrence,
  allHorses,
  onSaved,
  ...start
}) {
  const writes = useEventWrites();

  const add = ({done, ...values}, options) =>
    writes.add(
      horseId,
      {
        ...values,
        done: done && isBeforeToday(values.startAt),
        timeZone: getTimeZone(),
      },
      options,
    );

  const edit = async values => {
    const changes = changedValues(occurrence, values);
    const {startAt, ...details} = changes;
    if (Object.keys(changes).length > 0) {
      await (occurrence.isRecord
        ? writes.editRecord(occurrence, {...details, doneAt: startAt})
        : writes.edit(occurrence, {
            ...planChanges(occurrence, values),
            allHorses,
          }));
    }
    return values;
  };

  return useApiForm({
    schema: schemaFor(occurrence),
    defaultValues: occurrence ? savedValues(occurrence) : newValues(start),
    send: occurrence ? edit : add,
    onSuccess: onSaved,
  });
}
