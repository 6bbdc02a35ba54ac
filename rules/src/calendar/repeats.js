// The dates of a series, by arithmetic alone. The caller supplies
// `offsetAt(timeZone, ms)`, the zone's offset from UTC in milliseconds, so
// nothing here needs `Intl`, which is slow everywhere and partial on the phone.

const DAY_MS = 86_400_000;
const WEEK_MS = 7 * DAY_MS;

/** The offset at `ms`, from a zone's `[[since, offset], …]` in time order. */
export function offsetFrom(clockChanges, ms) {
  let index = clockChanges.length - 1;
  while (index > 0 && clockChanges[index][0] > ms) {
    index -= 1;
  }
  return clockChanges[index][1];
}

/** What the zone's clocks read at an instant, as if that were UTC. */
function wallTime(instant, timeZone, offsetAt) {
  const ms = Date.parse(instant);
  return ms + offsetAt(timeZone, ms);
}

// As in RFC 5545: a time that happens twice means the first, and one that the
// clocks jump over moves forward with them.
function instantOf(wall, timeZone, offsetAt) {
  const before = offsetAt(timeZone, wall - DAY_MS);
  const after = offsetAt(timeZone, wall + DAY_MS);
  const holds = offset => offsetAt(timeZone, wall - offset) === offset;
  const offset = holds(before) || !holds(after) ? before : after;
  return new Date(wall - offset).toISOString();
}

/** The same time on the zone's clocks, a number of days later. */
export const addDaysInZone = (instant, days, timeZone, offsetAt) =>
  days === 0
    ? instant
    : instantOf(
        wallTime(instant, timeZone, offsetAt) + days * DAY_MS,
        timeZone,
        offsetAt,
      );

/** How many calendar days `later` is after `earlier`, in the zone. */
export const daysApartInZone = (earlier, later, timeZone, offsetAt) =>
  Math.floor(wallTime(later, timeZone, offsetAt) / DAY_MS) -
  Math.floor(wallTime(earlier, timeZone, offsetAt) / DAY_MS);

/** When the visit of this number, from 0, is scheduled. Its series may end before it. */
export const timeOfVisit = (event, number, offsetAt) =>
  number === 0 || event.repeatWeeks
    ? addDaysInZone(
        event.startAt,
        number * event.repeatWeeks * 7 || 0,
        event.timeZone,
        offsetAt,
      )
    : undefined;

/** How many of a series' times come before `time`, whatever its end. */
export function visitsBefore(event, time, offsetAt) {
  const elapsed = Date.parse(time) - Date.parse(event.startAt);
  if (elapsed <= 0) {
    return 0;
  }
  const nearest = Math.round(elapsed / (event.repeatWeeks * WEEK_MS));
  return timeOfVisit(event, nearest, offsetAt) < time ? nearest + 1 : nearest;
}

// No zone's clocks have ever been this far apart, so a visit further than this
// from a range, counted in plain weeks, is outside it.
const MOST_DRIFT_MS = 2 * DAY_MS;

/** Yields each time that the event is scheduled for, from `from` until just before any `to`. */
export function* scheduledTimes(event, from, offsetAt, to) {
  const {startAt, repeatWeeks, repeatUntil} = event;
  if (!repeatWeeks) {
    if (startAt >= from && !(to && startAt >= to)) {
      yield startAt;
    }
    return;
  }
  const visitsUntil = (time, drift) =>
    (Date.parse(time) - Date.parse(startAt) + drift) / (repeatWeeks * WEEK_MS);
  const first = Math.max(0, Math.ceil(visitsUntil(from, -MOST_DRIFT_MS)));
  const last = to ? visitsUntil(to, MOST_DRIFT_MS) : Infinity;
  for (let index = first; index <= last; index += 1) {
    const time = timeOfVisit(event, index, offsetAt);
    if ((repeatUntil && time >= repeatUntil) || (to && time >= to)) {
      return;
    }
    if (time >= from) {
      yield time;
    }
  }
}

export const isScheduledAt = (event, time, offsetAt) =>
  scheduledTimes(event, time, offsetAt).next().value === time;

export const addMs = (instant, ms) =>
  new Date(Date.parse(instant) + ms).toISOString();

export const scheduledAfter = (event, time, offsetAt) =>
  scheduledTimes(event, addMs(time, 1), offsetAt).next().value;

/** The scheduled time nearest to `time`, if it is less than `days` away. */
export function scheduledNear(event, time, days, offsetAt) {
  const {startAt, repeatWeeks, repeatUntil} = event;
  const ms = Date.parse(time);
  const intervals = (ms - Date.parse(startAt)) / (repeatWeeks * WEEK_MS);
  const number = repeatWeeks ? Math.max(0, Math.round(intervals)) : 0;
  const near = timeOfVisit(event, number, offsetAt);
  const isNear = Math.abs(Date.parse(near) - ms) < days * DAY_MS;
  return isNear && !(repeatUntil && near >= repeatUntil) ? near : undefined;
}
