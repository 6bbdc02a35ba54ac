import {EVENT_PRESETS, newEventSchema} from '@equestrian/rules';
import {addHours} from 'date-fns/addHours';
import {isSameDay} from 'date-fns/isSameDay';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfHour} from 'date-fns/startOfHour';
import {getTimeZone} from 'react-native-localize';
import {i18n} from '../../i18n';
import {useApiForm} from '../useApiForm';
import {findEvent, findOccurrence} from './agenda';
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

const newValues = ({day, preset}) => ({
  kind: 'training',
  title: '',
  startAt: suggestedStart(day),
  durationMin: 45,
  repeatWeeks: null,
  notes: '',
  withHorseIds: [],
  done: true,
  ...(preset && presetValues(preset)),
});

/** An occurrence as the editor starts from it: in a series, without its own move or note. */
export function findEditable(calendar, name) {
  const occurrence = findOccurrence(calendar, name);
  return occurrence?.repeatWeeks
    ? {
        ...occurrence,
        startAt: name.scheduledAt,
        notes: findEvent(calendar, name.id).notes,
      }
    : occurrence;
}

const savedValues = occurrence => ({
  kind: occurrence.kind,
  title: occurrence.title,
  startAt: occurrence.startAt,
  durationMin: occurrence.durationMin,
  repeatWeeks: occurrence.repeatWeeks,
  notes: occurrence.notes,
});

/** Adds an event, or edits `occurrence` and the rest of its series. */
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

  const edit = values => {
    const saved = savedValues(occurrence);
    const changes = Object.entries(values).filter(
      ([field, value]) => value !== saved[field],
    );
    const scope = occurrence.repeatWeeks
      ? {from: occurrence.scheduledAt}
      : {timeZone: values.repeatWeeks ? getTimeZone() : undefined};
    return changes.length === 0
      ? occurrence
      : writes.edit(occurrence, {
          ...Object.fromEntries(changes),
          ...scope,
          allHorses,
        });
  };

  return useApiForm({
    schema: newEventSchema,
    defaultValues: occurrence ? savedValues(occurrence) : newValues(start),
    send: occurrence ? edit : add,
    onSuccess: onSaved,
  });
}
