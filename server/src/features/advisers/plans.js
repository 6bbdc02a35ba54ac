import {TZDate} from '@date-fns/tz';
import {sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {horseAge, fitPlan, isWithin, workLimit} from '../../rules.js';
import {addCoachEvents} from '../calendar/events.js';
import {loadHorse} from '../horses/read.js';
import {requireOwnHorse} from '../visibility/horses.js';
import {loadMessage, lockMessage} from './messages.js';

const SESSION_HOUR = 10;

export const workLimitOf = horse =>
  workLimit({...horse, age: horseAge(horse.birthYear)});

/** An hour of the day that is `day` days after `now`, on the zone's clocks. */
export function planTime({now, timeZone}, day, hour) {
  const time = new TZDate(now, timeZone);
  time.setDate(time.getDate() + day);
  time.setHours(hour, 0, 0, 0);
  return new Date(+time).toISOString();
}

export const proposeEvents = (sessions, {limit, days}, clock) =>
  fitPlan(sessions, limit, days).map(({day, ...event}) => ({
    ...event,
    startAt: planTime(clock, day, SESSION_HOUR),
  }));

const outOfDate = reason =>
  conflict(`${reason} Ask for a new plan.`, {code: 'plan_out_of_date'});

/** Saves the sessions that are still ahead, if the horse is still fit for them. */
export async function savePlan(db, userId, id) {
  const {advice, saved, horseId} = await lockMessage(db, userId, id);
  if (!advice?.proposedEvents) {
    throw conflict('This message holds no plan.');
  }
  if (!saved) {
    await requireOwnHorse(db, userId, horseId, {hold: 'use'});
    const limit = workLimitOf(await loadHorse(db, userId, horseId));
    const ahead = advice.proposedEvents.filter(
      ({startAt}) => new Date(startAt) > Date.now(),
    );
    if (ahead.length === 0) {
      throw outOfDate('This plan’s dates have passed.');
    }
    if (!isWithin(advice.workLimit.intensity, limit.intensity)) {
      throw outOfDate('This horse’s record now calls for lighter work.');
    }
    await addCoachEvents(db, userId, horseId, ahead);
    await db.run(sql`update ai_messages set saved = true where id = ${id}`);
  }
  return loadMessage(db, id);
}
