import {randomUUID} from 'node:crypto';
import {sql} from '../../db/sql.js';
import {conflict, found, invalid, notFound} from '../../errors.js';
import {
  CALENDAR_LIMITS,
  doneVisitsOf,
  editFrom,
  endSeries,
  exceptionAt,
  isEmptyEvent,
  isRescheduled,
  isScheduledAt,
  occurrenceAt,
  sharesOccurrence,
  shiftAfter,
  withoutException,
} from '../../rules.js';
import {markAsKeeper} from './marks.js';
import {deleteRecords, loadRecords} from './records.js';
import {touchCalendarsOf} from './revisions.js';
import {plannable, requireCorrectable} from './rights.js';
import {
  MB,
  checkRoom,
  deleteEvents,
  findEvent,
  loadEvents,
  lockCalendars,
  mapInTurns,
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

export const newEvent = (addedById, horseId, {timeZone, ...fields}) => ({
  createdBy: 'user',
  addedById,
  exceptions: [],
  ...fields,
  horseId,
  notes: fields.notes ?? '',
  timeZone: timeZone ?? 'UTC',
});

/** An occurrence of the event: by default its first. */
export async function findOccurrence(db, userId, id, scheduledAt) {
  const event = await findEvent(db, userId, id);
  return (
    event &&
    (occurrenceAt(event, scheduledAt ?? event.startAt, offsetAt) ??
      // All that is left of a series ended at its start is what was done.
      occurrenceAt(event, event.exceptions[0].scheduledAt, offsetAt))
  );
}

export async function addEvent(db, userId, horseId, body) {
  const {withHorseIds = [], done, ...fields} = body;
  requireTimeZone(fields.timeZone ?? undefined);
  const horseIds = [...new Set([horseId, ...withHorseIds])];
  const calendars = await lockCalendars(db, userId, horseIds);
  if (calendars.length < horseIds.length) {
    throw horseIds.length > 1
      ? invalid(
          'withHorseIds',
          'Choose from your own horses and those shared with you.',
        )
      : notFound('horse');
  }
  checkMayRepeat(fields, calendars);
  const visitId = horseIds.length > 1 ? randomUUID() : null;
  const events = horseIds.map(id => newEvent(userId, id, {...fields, visitId}));
  const ids = await saveEvents(db, events);
  if (done) {
    const saved = events.map((event, index) => ({...event, id: ids[index]}));
    await markAsKeeper(db, userId, saved, fields.startAt, {done});
  }
  return findOccurrence(db, userId, ids[0]);
}

/** Adds the Coach's `[{title, startAt, durationMin, notes}]` as training events, and gives their ids. */
export async function addCoachEvents(db, userId, horseId, proposed) {
  const [calendar] = await lockCalendars(db, userId, [horseId]);
  found(calendar, 'horse');
  return saveEvents(
    db,
    proposed.map(({title, startAt, durationMin, notes}) =>
      newEvent(userId, horseId, {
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

/** Locks the event and gives it, followed if `allHorses` by those of its visit whose horses the user keeps. */
async function openEvents(db, userId, id, allHorses) {
  const inVisit = sql`(e.id = ${id} or e.visit_id = (select visit_id from horse_events where id = ${id}))`;
  const everyone = await db.all(
    sql`select id, horse_id, bytes from horse_events e where ${inVisit}`,
  );
  const horsesOf = rows => rows.map(({horseId}) => horseId);
  const kept = horsesOf(await lockCalendars(db, userId, horsesOf(everyone)));
  const members = everyone.filter(({horseId}) => kept.includes(horseId));
  found(
    members.some(each => each.id === id),
    'event',
  );
  if (members.length < everyone.length) {
    // The others' calendars name this horse, so they change with it.
    await touchCalendarsOf(db, horsesOf(everyone));
  }
  const bytes = members.reduce((sum, each) => sum + each.bytes, 0);
  const isShared = allHorses && members.length > 1;
  if (isShared && bytes > CALENDAR_LIMITS.sharedChangeMb * MB) {
    throw invalid(
      'allHorses',
      'These events hold too many notes to change together. Change one horse at a time.',
    );
  }
  const reached = isShared
    ? sql`${inVisit} and e.horse_id = any(${kept}::bigint[])`
    : sql`e.id = ${id}`;
  const events = await loadEvents(db, reached, {
    plansOnly: true,
  });
  const event = found(
    events.find(each => each.id === id),
    'event',
  );
  return [event, ...events.filter(each => each !== event && !each.stoppedAt)];
}

/** `openEvents`, for a change of plan. */
const openPlans = async (db, userId, id, allHorses) =>
  plannable(db, userId, await openEvents(db, userId, id, allHorses));

/** The record of an event that happens once, and is done. */
const onlyRecordOf = event =>
  !event.repeatWeeks && exceptionAt(event, event.startAt)?.recordId;

/** The event, and those of the others that a change of plan from `from` reaches. */
function plannedFor([event, ...others], from) {
  const isPlanned = each => !from || isScheduledAt(each, from, offsetAt);
  if (!isPlanned(event)) {
    throw outOfDate('from');
  }
  return [
    event,
    ...others.filter(each => isPlanned(each) && !onlyRecordOf(each)),
  ];
}

const sharing = ([event, ...others], scheduledAt) => [
  event,
  ...others.filter(each =>
    sharesOccurrence(event, each, scheduledAt, offsetAt),
  ),
];

// The event keeps its id for what lies ahead, and its past becomes an event of
// its own. Horses that change together stay together, in a new visit.
async function editPlans(db, events, changesFor) {
  const visitId = events.length > 1 ? randomUUID() : null;
  const parts = await mapInTurns(events, event => {
    const {earlier, edited} = editFrom(event, changesFor(event), offsetAt);
    return [
      isRescheduled(event, edited) || earlier ? {...edited, visitId} : edited,
      ...(earlier ? [{...earlier, id: null}] : []),
    ];
  });
  await saveEvents(db, parts.flat());
  return parts.map(([edited]) => edited);
}

export async function updateEvent(db, userId, id, body) {
  const {allHorses, done, ...fields} = body;
  const changes = {
    ...fields,
    timeZone: requireTimeZone(fields.timeZone ?? undefined),
  };
  const events = plannedFor(
    await openPlans(db, userId, id, allHorses),
    changes.from,
  );
  checkMayRepeat(
    changes,
    events.filter(({repeatWeeks}) => !repeatWeeks),
  );
  const edited = await editPlans(db, events, () => changes);

  const [first] = edited;
  const mark = (those, marks) =>
    markAsKeeper(db, userId, those, first.startAt, marks);
  const hasFirst = isScheduledAt(first, first.startAt, offsetAt);
  if (done !== undefined && hasFirst) {
    await mark(sharing(edited, first.startAt), {done});
  }
  // An event that happens once is its own occurrence, so editing it corrects that too.
  if (!events[0].repeatWeeks) {
    await mark([await findEvent(db, userId, id)], fields);
  }
  return findOccurrence(db, userId, id);
}

export async function shiftSeries(db, userId, id, {scheduledAt, allHorses}) {
  const shiftOf = event => shiftAfter(event, scheduledAt, offsetAt);
  const events = await openPlans(db, userId, id, allHorses);
  if (!shiftOf(events[0])) {
    throw conflict(
      'A series shifts from its latest visit, when that was done on another day than planned.',
      {field: 'scheduledAt'},
    );
  }
  await editPlans(db, sharing(events, scheduledAt).filter(shiftOf), shiftOf);
  return findOccurrence(db, userId, id);
}

export async function updateOccurrence(db, userId, id, scheduledAt, body) {
  const {allHorses, ...changes} = body;
  const events = await openEvents(db, userId, id, allHorses);
  if (!occurrenceAt(events[0], scheduledAt, offsetAt)) {
    throw outOfDate();
  }
  const undo = await markAsKeeper(
    db,
    userId,
    sharing(events, scheduledAt),
    scheduledAt,
    changes,
  );
  return {...(await findOccurrence(db, userId, id, scheduledAt)), undo};
}

function leftAfterDeleting(event, from) {
  if (from && event.repeatWeeks) {
    return endSeries(event, from);
  }
  const rest = event.repeatWeeks
    ? event
    : withoutException(event, event.startAt);
  return {...doneVisitsOf(rest), id: null, visitId: null};
}

/** Deletes what is planned, or with `from` what is planned from there on. A series' done visits stay. */
export async function deleteEvent(db, userId, id, {from, allHorses}) {
  const opened = await openPlans(db, userId, id, allHorses);
  const [event] = opened;
  const stray =
    from && !isScheduledAt(event, from, offsetAt) && exceptionAt(event, from);
  const isStray = stray && !stray.doneAt;
  const events = isStray ? [event] : plannedFor(opened, from);
  const kept = events
    .map(each =>
      isStray ? withoutException(each, from) : leftAfterDeleting(each, from),
    )
    .filter(each => !isEmptyEvent(each));

  if (!isStray && onlyRecordOf(event)) {
    const [record] = await loadRecords(db, [onlyRecordOf(event)]);
    await requireCorrectable(db, userId, record);
    await deleteRecords(db, [record.id]);
  }
  const gone = events.filter(each => !kept.some(left => left.id === each.id));
  await deleteEvents(db, gone);
  await saveEvents(db, kept);
  await checkRoom(
    db,
    gone.map(({horseId}) => horseId),
  );
}
