// A plan's days, as times on the owner's clock.
import {TZDate} from '@date-fns/tz';
import {
  USUAL_SESSION_TIME,
  WEEKDAYS,
  fitPlan,
  planDaysOn,
  workLimit,
} from '../../rules.js';
import {yearsLived} from './age.js';

export const workLimitOf = (horse, fitness) =>
  workLimit({...horse, fitness, age: yearsLived(horse)});

/** A time of the day that is `day` days after `now`, on the zone's clocks. */
export function planTime({now, timeZone}, day, clockTime = '00:00') {
  const time = new TZDate(now, timeZone);
  time.setDate(time.getDate() + day);
  time.setHours(...clockTime.split(':').map(Number), 0, 0);
  return new Date(+time).toISOString();
}

export const wantedDays = ({clock, weekdays}) =>
  planDaysOn(
    weekdays ?? WEEKDAYS,
    new TZDate(clock.now, clock.timeZone).getDay(),
  );

export function proposeEvents(sessions, {limit, days}, {clock, time}) {
  const plan = fitPlan(sessions, limit, days);
  if (plan.length === 0) {
    throw new Error('No session of the plan kept to the rules.');
  }
  return plan.map(({day, ...event}) => ({
    ...event,
    startAt: planTime(clock, day, time ?? USUAL_SESSION_TIME),
  }));
}
