// A tick's payload is the body of `POST /ticks`, and any `photos` to upload first.
// With `undoes`, the id of an earlier tick, it takes that one back.
import {
  changeOccurrence,
  findTicked,
  occurrenceAt,
  tickChanges,
  untickChanges,
} from '@equestrian/rules';
import {offsetsOf} from './agenda';

// Behind every revision of the server's, so the sync replaces such a calendar.
const TICKED_HERE = -1;

export const isTickedHere = calendar => calendar?.revision === TICKED_HERE;

/** Done on this phone, and not yet read back from the server. */
export const isWaiting = ({done, recordId}) => done && !recordId;

export function withTick(calendar, tick) {
  const names = tick.events.find(each => each.horseId === calendar.horseId);
  const offsetAt = offsetsOf(calendar);
  const place =
    names && findTicked(calendar.events, {...tick, ...names}, offsetAt);
  if (!place) {
    return calendar;
  }
  const {event, scheduledAt} = place;
  const changes = tick.undoes
    ? untickChanges(event, scheduledAt)
    : tickChanges(occurrenceAt(event, scheduledAt, offsetAt), tick);
  const ticked = changeOccurrence(event, scheduledAt, changes, offsetAt);
  return {
    ...calendar,
    revision: TICKED_HERE,
    events: calendar.events.map(each => (each === event ? ticked : each)),
  };
}

/** The calendar as it will be once the server has these ticks. */
export const withTicks = (calendar, ticks) => ticks.reduce(withTick, calendar);
