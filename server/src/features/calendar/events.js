import {randomUUID} from 'node:crypto';
import {sql} from '../../db/sql.js';
import {conflict, found, invalid, notFound} from '../../errors.js';
import {
  changeOccurrence,
  editEvent,
  endSeries,
  isRescheduled,
  isScheduledAt,
  occurrenceAt,
  shiftAfter,
  splitSeries,
} from '../../rules.js';
import {
  loadEvents,
  loadEventsById,
  lockCalendars,
  saveEvents,
} from './store.js';
import {offsetAt, requireTimeZone} from './zones.js';

const outOfDate = field =>
  conflict('This event has changed since you opened it. Open it again.', {
    code: 'event_changed',
    field,
  });

function checkMayRepeat({repeatWeeks}, calendars) {
  if (repeatWeeks && calendars.some(({stoppedAt}) => stoppedAt)) {
    throw conflict('Events do not repeat for a sold or deceased horse.', {
      field: 'repeatWeeks',
    });
  }
}

const withFirstDone = (event, done) =>
  done === undefined
    ? event
    : changeOccurrence(event, event.startAt, {done}, offsetAt);

const newEvent = (horseId, {done, timeZone, ...fields}) =>
  withFirstDone(
    {
      createdBy: 'user',
      exceptions: [],
      ...fields,
      horseId,
      notes: fields.notes ?? '',
      timeZone: timeZone ?? 'UTC',
    },
    done,
  );

/** An occurrence of the event: by default its first. */
export async function findOccurrence(db, id, scheduledAt) {
  const [event] = await loadEventsById(db, [id]);
  return (
    event &&
    (occurrenceAt(event, scheduledAt ?? event.startAt, offsetAt) ??
      // All that is left of a series ended at its start is what was done.
      occurrenceAt(event, event.exceptions[0].scheduledAt, offsetAt))
  );
}

/** Saves the events, and answers with an occurrence of the first. */
async function saveAndAnswer(db, events, scheduledAt) {
  const [id] = await saveEvents(db, events);
  return findOccurrence(db, id, scheduledAt);
}

export async function addEvent(db, ownerId, horseId, body) {
  const {withHorseIds = [], ...fields} = body;
  requireTimeZone(fields.timeZone ?? undefined);
  const horseIds = [...new Set([horseId, ...withHorseIds])];
  const calendars = await lockCalendars(db, ownerId, horseIds);
  if (calendars.length < horseIds.length) {
    throw horseIds.length > 1
      ? invalid('withHorseIds', 'Choose from your own horses.')
      : notFound('horse');
  }
  checkMayRepeat(fields, calendars);
  const visitId = horseIds.length > 1 ? randomUUID() : null;
  return saveAndAnswer(
    db,
    horseIds.map(id => newEvent(id, {...fields, visitId})),
  );
}

/** Adds the Coach's `[{title, startAt, durationMin, notes}]` as training events, and gives their ids. */
export async function addCoachEvents(db, ownerId, horseId, proposed) {
  const [calendar] = await lockCalendars(db, ownerId, [horseId]);
  found(calendar, 'horse');
  return saveEvents(
    db,
    proposed.map(({title, startAt, durationMin, notes}) =>
      newEvent(horseId, {
        kind: 'training',
        createdBy: 'coachAi',
        title,
        startAt,
        durationMin,
        notes,
      }),
    ),
  );
}

/** Locks the owner's event and gives it, followed by the rest of its visit if `allHorses`. */
async function openEvents(db, ownerId, id, allHorses) {
  const inVisit = sql`e.id = any(array(
    select id from horse_events where visit_id = (select visit_id from horse_events where id = ${id})
  ) || ${id}::bigint)`;
  // The others' calendars name this horse, so they change with it.
  const horses = await db.all(
    sql`select horse_id from horse_events e where ${inVisit}`,
  );
  const calendars = await lockCalendars(
    db,
    ownerId,
    horses.map(({horseId}) => horseId),
  );
  found(calendars[0], 'event');
  const events = await loadEvents(db, allHorses ? inVisit : sql`e.id = ${id}`, {
    companions: false,
  });
  const event = found(
    events.find(each => each.id === id),
    'event',
  );
  return [event, ...events.filter(each => each !== event)];
}

/** Those of the events that pass; the first, which was asked for, must. */
function thoseThat(events, test, refusal) {
  if (!test(events[0])) {
    throw refusal;
  }
  return events.filter(test);
}

const scheduledFor = (events, from) =>
  thoseThat(
    events,
    event => !from || isScheduledAt(event, from, offsetAt),
    outOfDate('from'),
  );

// The event keeps its id for what lies ahead, and its past becomes an event of
// its own. Horses that change together stay together, in a new visit.
function editFrom(events, changesFor) {
  const visitId = events.length > 1 ? randomUUID() : null;
  return events.flatMap(event => {
    const {from, done, ...changes} = changesFor(event);
    const {earlier, later = event} =
      from > event.startAt ? splitSeries(event, from) : {};
    const edited = withFirstDone(editEvent(later, changes, offsetAt), done);
    return [
      isRescheduled(event, edited) || earlier ? {...edited, visitId} : edited,
      ...(earlier ? [{...earlier, id: null}] : []),
    ];
  });
}

export async function updateEvent(db, ownerId, id, {allHorses, ...body}) {
  const changes = {
    ...body,
    timeZone: requireTimeZone(body.timeZone ?? undefined),
  };
  const events = scheduledFor(
    await openEvents(db, ownerId, id, allHorses),
    changes.from,
  );
  checkMayRepeat(
    changes,
    events.filter(({repeatWeeks}) => !repeatWeeks),
  );
  return saveAndAnswer(
    db,
    editFrom(events, () => changes),
  );
}

export async function shiftSeries(db, ownerId, id, {scheduledAt, allHorses}) {
  const shiftOf = event => shiftAfter(event, scheduledAt, offsetAt);
  const events = thoseThat(
    await openEvents(db, ownerId, id, allHorses),
    shiftOf,
    conflict(
      'A series shifts from its latest visit, when that was done on another day than planned.',
      {field: 'scheduledAt'},
    ),
  );
  return saveAndAnswer(db, editFrom(events, shiftOf));
}

export async function updateOccurrence(db, ownerId, id, scheduledAt, body) {
  const {allHorses, ...changes} = body;
  const occurrenceOf = event => occurrenceAt(event, scheduledAt, offsetAt);
  const [event, ...others] = thoseThat(
    await openEvents(db, ownerId, id, allHorses),
    occurrenceOf,
    outOfDate(),
  );
  // A horse that was seen, moved or skipped on its own keeps its own record.
  const stateOf = each => {
    const {done, skipped, startAt} = occurrenceOf(each);
    return [done, skipped, startAt].join();
  };
  return saveAndAnswer(
    db,
    [event, ...others.filter(each => stateOf(each) === stateOf(event))].map(
      each => changeOccurrence(each, scheduledAt, changes, offsetAt),
    ),
    scheduledAt,
  );
}

/** Without `from` the whole event goes. With it, what came before and what was done stay. */
export async function deleteEvent(db, ownerId, id, {from, allHorses}) {
  const events = scheduledFor(
    await openEvents(db, ownerId, id, allHorses),
    from,
  );
  const kept = events
    .filter(({repeatWeeks}) => from && repeatWeeks)
    .map(event => endSeries(event, from))
    .filter(({startAt, exceptions}) => startAt < from || exceptions.length > 0);
  const gone = events.filter(event => !kept.some(each => each.id === event.id));
  await saveEvents(db, kept);
  await db.run(
    sql`delete from horse_events where id = any(${gone.map(each => each.id)}::bigint[])`,
  );
}
