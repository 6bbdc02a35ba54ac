import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {
  CALENDAR_LIMITS,
  findTicked,
  occurrenceAt,
  untickChanges,
} from '../../rules.js';
import {newEvent} from './events.js';
import {keepLateTick, takeBackLateTick} from './keptRecords.js';
import {
  markOccurrences,
  markOf,
  newMarkId,
  saveMarks,
  withRecordsAt,
} from './marks.js';
import {signAddedNotes} from './noteAuthors.js';
import {deleteRecord} from './records.js';
import {
  MB,
  loadEvents,
  lockCalendars,
  mapInTurns,
  saveEvents,
} from './store.js';
import {changesByTick} from './tickChanges.js';
import {offsetAt} from './zones.js';

const holding = fields =>
  sql`e.exceptions @> ${JSON.stringify([fields])}::text::jsonb`;

const idsOf = (items, key) => sql`${items.map(each => each[key])}::bigint[]`;

/** For each `{horseId, eventId}`, where its visit is now, or nothing. */
async function findInPlans(db, tick, names) {
  const {scheduledAt, kind, title} = tick;
  const earlier = await db.all(sql`
    select id, horse_id from horse_records
    where scheduled_at = ${scheduledAt} and (event_id, horse_id) in (
      select * from unnest(${idsOf(names, 'eventId')}, ${idsOf(names, 'horseId')}))`);
  const pointers = Object.fromEntries(
    earlier.map(({id, horseId}) => [horseId, [{recordId: id}]]),
  );
  const events = await loadEvents(
    db,
    sql`e.horse_id = any(${idsOf(names, 'horseId')}) and (e.id = any(${idsOf(names, 'eventId')})
      or (e.start_at <= ${scheduledAt} and e.repeat_until > ${scheduledAt} and e.kind = ${kind} and e.title = ${title})
      or e.exceptions @> (${JSON.stringify(pointers)}::text::jsonb -> e.horse_id::text))`,
    {plansOnly: true},
  );
  return mapInTurns(names, ({horseId, eventId}) => {
    const isIts = each => each.horseId === horseId;
    const recordId = earlier.find(isIts)?.id;
    return findTicked(
      events.filter(isIts),
      {...tick, eventId, recordId},
      offsetAt,
    );
  });
}

/** A visit that has left the plan is recorded as an event of its own. */
async function addToPlans(db, userId, tick, names) {
  const {kind, title, durationMin, doneAt} = tick;
  const events = names.map(({horseId}) =>
    newEvent(userId, horseId, {kind, title, durationMin, startAt: doneAt}),
  );
  const ids = events.length > 0 ? await saveEvents(db, events) : [];
  return events.map((event, index) => ({
    event: {...event, id: ids[index]},
    scheduledAt: doneAt,
  }));
}

async function tickHorses(db, userId, tick, names) {
  const inPlans = await findInPlans(db, tick, names);
  const unplanned = names.filter((_name, index) => !inPlans[index]);
  const visits = await withRecordsAt(db, [
    ...inPlans.filter(Boolean),
    ...(await addToPlans(db, userId, tick, unplanned)),
  ]);
  const marks = await mapInTurns(visits, ({event, scheduledAt}) =>
    markOf(event, scheduledAt, {
      ...changesByTick(occurrenceAt(event, scheduledAt, offsetAt), tick),
      markId: tick.markId,
    }),
  );
  const recordIds = await saveMarks(db, userId, marks, tick.attachmentUrls);

  const joined = marks
    .map(({before}) => before)
    .filter(({done, madeById}) => done && madeById !== userId);
  if (joined.length > 0) {
    await db.run(
      sql`update horse_records set seconded = true where id = any(${idsOf(joined, 'recordId')})`,
    );
    await signAddedNotes(db, userId, joined);
  }

  // Another phone knows the visit by the same old name.
  const made = marks
    .filter(({before}) => !before.done)
    .map(({after}) => ({
      ...names.find(({horseId}) => horseId === after.horseId),
      id: recordIds.get(after.horseId),
    }));
  await db.run(sql`
    update horse_records r set event_id = old.event_id, scheduled_at = ${tick.scheduledAt}
    from unnest(${idsOf(made, 'id')}, ${idsOf(made, 'eventId')}) old (id, event_id)
    where r.id = old.id and (r.event_id, r.scheduled_at) <> (old.event_id, ${tick.scheduledAt}::timestamptz)`);
}

/** As many calendars together as one change may hold in memory. */
function* inBatches(calendars) {
  let [batch, bytes] = [[], 0];
  for (const calendar of calendars) {
    batch.push(calendar);
    bytes += calendar.bytes;
    if (
      bytes > CALENDAR_LIMITS.sharedChangeMb * MB ||
      calendar === calendars.at(-1)
    ) {
      yield batch;
      [batch, bytes] = [[], 0];
    }
  }
}

/** Ticks the visit for those of its horses that the user keeps, or has since handed over. */
export async function tickVisit(db, userId, {events, ...visit}) {
  // A phone whose clock is ahead must not lose its tick.
  const doneAt = [visit.doneAt, new Date().toISOString()].sort()[0];
  const tick = {...visit, doneAt, markId: newMarkId()};
  const names = new Map(events.map(each => [each.horseId, each]));
  const calendars = await lockCalendars(db, userId, [...names.keys()]);
  // The phone may not have heard that a companion was sold or had died by then.
  const tookPart = ({horseId, stoppedAt}) =>
    horseId === events[0].horseId ||
    !stoppedAt ||
    new Date(doneAt) < new Date(stoppedAt);
  for (const batch of inBatches(calendars.filter(tookPart))) {
    const named = batch.map(({horseId}) => names.get(horseId));
    await tickHorses(db, userId, tick, named);
  }
  calendars.forEach(({horseId}) => names.delete(horseId));
  const late = await keepLateTick(db, userId, tick, [...names.values()]);
  found(calendars.length + late > 0, 'horse');
  return {id: tick.markId};
}

/** Removes the records that a tick made, unless another keeper ticked them too. Their notes go back to the plan. */
export async function takeBackTick(db, userId, markId, horseIds) {
  for (const {horseId} of await lockCalendars(db, userId, horseIds)) {
    const [event] = await loadEvents(
      db,
      sql`e.horse_id = ${horseId} and ${holding({markId})}`,
      {plansOnly: true},
    );
    const visit = event?.exceptions.find(each => each.markId === markId);
    const record =
      visit &&
      (await db.one(
        sql`select event_id from horse_records where id = ${visit.recordId ?? null} and not seconded`,
      ));
    if (!record) {
      continue;
    }
    const isItsOwnEvent =
      !event.repeatWeeks && !visit.earlierSkip && record.eventId !== event.id;
    await (isItsOwnEvent
      ? deleteRecord(db, userId, visit.recordId)
      : markOccurrences(
          db,
          userId,
          [event],
          visit.scheduledAt,
          untickChanges(event, visit.scheduledAt),
        ));
  }
  await takeBackLateTick(db, userId, markId);
}
