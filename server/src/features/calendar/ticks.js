import {sql} from '../../db/sql.js';
import {conflict, found} from '../../errors.js';
import {
  CALENDAR_LIMITS,
  findTicked,
  fitsLimit,
  occurrenceAt,
  tickChanges,
} from '../../rules.js';
import {newEvent} from './events.js';
import {markOccurrences, newMarkId} from './marks.js';
import {deleteRecord, loadRecords} from './records.js';
import {loadEvents, lockCalendars, saveEvents} from './store.js';
import {offsetAt} from './zones.js';

const holding = fields =>
  sql`e.exceptions @> ${JSON.stringify([fields])}::text::jsonb`;

async function findInPlan(db, tick) {
  const {horseId, eventId, scheduledAt} = tick;
  const earlier = await db.one(sql`
    select id from horse_records
    where event_id = ${eventId} and scheduled_at = ${scheduledAt} and horse_id = ${horseId}`);
  const recordId = earlier?.id;
  const events = await loadEvents(
    db,
    sql`e.horse_id = ${horseId} and (e.id = ${eventId}
      or (e.start_at <= ${scheduledAt} and e.repeat_until > ${scheduledAt})
      or ${recordId ? holding({recordId}) : sql`false`})`,
    {plansOnly: true},
  );
  return findTicked(events, {...tick, recordId}, offsetAt);
}

/** A visit that has left the plan is recorded as an event of its own. */
async function addToPlan(
  db,
  userId,
  {horseId, kind, title, durationMin, doneAt},
) {
  const event = newEvent(userId, horseId, {
    kind,
    title,
    durationMin,
    startAt: doneAt,
  });
  const [id] = await saveEvents(db, [event]);
  return {event: {...event, id}, scheduledAt: doneAt};
}

async function tickHorse(db, userId, tick) {
  const {event, scheduledAt} =
    (await findInPlan(db, tick)) ?? (await addToPlan(db, userId, tick));
  const planned = occurrenceAt(event, scheduledAt, offsetAt);
  const [record] = await loadRecords(
    db,
    planned.done ? [planned.recordId] : [],
  );
  const changes = tickChanges({...planned, ...record}, tick);
  if (!fitsLimit(changes.notes, CALENDAR_LIMITS.joinedNotes)) {
    throw conflict('This visit holds all the notes it can.', {field: 'note'});
  }
  await markOccurrences(db, userId, [event], scheduledAt, {
    ...changes,
    markId: tick.markId,
    attachmentUrls: tick.attachmentUrls,
  });
  if (!planned.done) {
    // Another phone knows the visit by the same old name.
    await db.run(sql`
      update horse_records set event_id = ${tick.eventId}, scheduled_at = ${tick.scheduledAt}
      where event_id = ${event.id} and scheduled_at = ${scheduledAt}`);
  }
}

/** Ticks the visit for those of its horses that the user still keeps. */
export async function tickVisit(db, userId, {events, ...visit}) {
  const calendars = await lockCalendars(
    db,
    userId,
    events.map(({horseId}) => horseId),
  );
  found(calendars[0], 'horse');
  // A phone whose clock is ahead must not lose its tick.
  const doneAt = [visit.doneAt, new Date().toISOString()].sort()[0];
  const markId = newMarkId();
  for (const {horseId} of calendars) {
    const names = events.find(each => each.horseId === horseId);
    await tickHorse(db, userId, {...visit, ...names, doneAt, markId});
  }
  return {id: markId};
}

/** Removes the records that a tick made. Their notes go back to the plan. */
export async function takeBackTick(db, userId, markId, horseIds) {
  for (const {horseId} of await lockCalendars(db, userId, horseIds)) {
    const [event] = await loadEvents(
      db,
      sql`e.horse_id = ${horseId} and ${holding({markId})}`,
      {plansOnly: true},
    );
    const visit = event?.exceptions.find(each => each.markId === markId);
    if (!visit) {
      continue;
    }
    const isItsOwnEvent =
      !event.repeatWeeks &&
      (await db.run(sql`
        select from horse_records where id = ${visit.recordId} and event_id <> ${event.id}`));
    await (isItsOwnEvent
      ? deleteRecord(db, userId, visit.recordId)
      : markOccurrences(db, userId, [event], visit.scheduledAt, {done: false}));
  }
}
