// Putting a plan into the horse's calendar, and taking it out again.
import {sql} from '../../db/sql.js';
import {conflict, found, invalid} from '../../errors.js';
import {isWithin} from '../../rules.js';
import {addCoachEvents, deleteEvent} from '../calendar/events.js';
import {lockCalendars} from '../calendar/store.js';
import {loadHorse} from '../horses/read.js';
import {requireOwnHorse} from '../visibility/horses.js';
import {dayOf, loadCalendar} from './coachCalendar.js';
import {loadMessage} from './messages.js';
import {workLimitOf} from './plans.js';

const outOfDate = reason =>
  conflict(`${reason} Ask for a new plan.`, {code: 'plan_out_of_date'});

async function loadPlan(db, userId, id) {
  const {advice, timeZone, ...plan} = found(
    await db.one(sql`
      select m.id, m.advice, m.saved, q.time_zone, t.horse_id, t.user_id
      from ai_messages m join ai_threads t on t.id = m.thread_id
      left join ai_messages q on q.id = m.question_id
      where m.id = ${id} and t.user_id = ${userId}`),
    'message',
  );
  if (!advice?.proposedEvents) {
    throw conflict('This message holds no plan.');
  }
  return {...advice, ...plan, clock: {now: new Date().toISOString(), timeZone}};
}

/** A horse's plans take turns on its calendar, and are read once it is theirs. */
async function lockPlan(db, userId, id) {
  const {horseId} = await loadPlan(db, userId, id);
  await requireOwnHorse(db, userId, horseId, {hold: 'use'});
  await lockCalendars(db, userId, [horseId]);
  return loadPlan(db, userId, id);
}

async function requireStillFit(db, {id, userId, horseId, workLimit}) {
  const {fitness} =
    (await db.one(sql`
      select m.advice ->> 'fitness' as fitness
      from ai_threads t join ai_messages m on m.thread_id = t.id
      where t.horse_id = ${horseId} and t.adviser = 'coach' and m.role = 'assistant' and m.id > ${id}
      order by m.id desc limit 1`)) ?? {};
  if (fitness === 'unwell') {
    throw outOfDate('You have since said that this horse is lame or unwell.');
  }
  const limit = workLimitOf(await loadHorse(db, userId, horseId), fitness);
  if (!isWithin(workLimit.intensity, limit.intensity)) {
    throw outOfDate('This horse’s record now calls for lighter work.');
  }
}

/** The plan's `sessions` that can be added, with their `clashes`, and what they replace. */
async function compareWithCalendar(db, plan) {
  const {id, horseId, clock, proposedEvents} = plan;
  const ahead = proposedEvents.filter(({startAt}) => startAt > clock.now);
  if (ahead.length === 0) {
    throw outOfDate('This plan’s dates have passed.');
  }
  await requireStillFit(db, plan);
  const calendar = await loadCalendar(db, horseId, clock);
  // A session that was moved or written on outlasts the removal of its plan.
  const kept = await db.all(sql`
    select proposed ->> 'startAt' as start_at from coach_sessions where message_id = ${id}`);
  return {
    replaced: calendar.filter(
      ({replaceable, planId}) => replaceable && planId !== id,
    ),
    sessions: ahead
      .filter(({startAt}) => !kept.some(each => each.startAt === startAt))
      .map(proposed => {
        const day = dayOf(proposed.startAt, clock);
        const clashes = calendar.filter(
          each => !each.replaceable && each.day === day,
        );
        return {proposed, clashes};
      }),
  };
}

/** What saving the plan would do, as the calendar stands now. */
export async function previewPlan(db, userId, id) {
  const {replaced, sessions} = await compareWithCalendar(
    db,
    await loadPlan(db, userId, id),
  );
  return {
    replaces: replaced.length,
    sessions: sessions.map(({proposed, clashes}) => ({
      startAt: proposed.startAt,
      clashes: clashes.map(({kind, title, startAt}) => ({
        kind,
        title,
        startAt,
      })),
    })),
  };
}

async function removeSessions(db, userId, sessions) {
  for (const {id} of sessions) {
    await deleteEvent(db, userId, id, {});
  }
}

const markSaved = (db, ids, saved) =>
  db.run(
    sql`update ai_messages set saved = ${saved} where id = any(${ids}::bigint[])`,
  );

function requireOwnSessions({proposedEvents}, choice) {
  for (const [field, starts] of Object.entries(choice)) {
    if (
      !starts.every(start =>
        proposedEvents.some(({startAt}) => startAt === start),
      )
    ) {
      throw invalid(field, 'Choose from this plan’s sessions.');
    }
  }
}

async function addSessions(db, {id, userId, horseId}, sessions) {
  const eventIds = await addCoachEvents(db, userId, horseId, sessions);
  await db.run(sql`
    insert into coach_sessions (event_id, proposed, message_id)
    select event_id, proposed::json, ${id}
    from unnest(${eventIds}::bigint[], ${sessions.map(each => JSON.stringify(each))}::text[]) added (event_id, proposed)`);
  await markSaved(db, [id], true);
}

/** With no session left to add, it replaces nothing and the plan stays unsaved. */
export async function savePlan(db, userId, id, choice) {
  const plan = await lockPlan(db, userId, id);
  requireOwnSessions(plan, choice);
  if (plan.saved) {
    return loadMessage(db, id);
  }
  const {replaced, sessions} = await compareWithCalendar(db, plan);
  const chosen = sessions
    .filter(
      ({proposed: {startAt}, clashes}) =>
        (choice.sessions?.includes(startAt) ?? true) &&
        (clashes.length === 0 || choice.despiteClash?.includes(startAt)),
    )
    .map(({proposed}) => proposed);
  if (chosen.length > 0) {
    await removeSessions(db, userId, replaced);
    await markSaved(
      db,
      replaced.map(({planId}) => planId),
      false,
    );
    await addSessions(db, plan, chosen);
  }
  return loadMessage(db, id);
}

export async function removePlan(db, userId, id) {
  const {horseId, clock} = await lockPlan(db, userId, id);
  const calendar = await loadCalendar(db, horseId, clock);
  await removeSessions(
    db,
    userId,
    calendar.filter(({replaceable, planId}) => replaceable && planId === id),
  );
  await markSaved(db, [id], false);
  return loadMessage(db, id);
}
