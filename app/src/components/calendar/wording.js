import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {i18n} from '../../i18n';

export const kindName = kind => i18n.t(`calendar.kinds.${kind}`);

/** How far off a time is: `days`, negative when past, and a rounded `count` of a `unit`. */
export function countdown(time, today) {
  const days = differenceInCalendarDays(time, today);
  const distance = Math.abs(days);
  const [unit, size] =
    distance < 14 ? ['day', 1] : distance < 84 ? ['week', 7] : ['month', 30.4];
  return {days, unit, count: Math.round(distance / size)};
}

/** "today", "in 3 days" or "2 weeks overdue". */
export function dueWhen({days, unit, count}) {
  if (days === 0 || days === 1) {
    return i18n.t(days === 0 ? 'calendar.due.today' : 'calendar.due.tomorrow');
  }
  return i18n.t(days < 0 ? 'calendar.due.overdue' : 'calendar.due.ahead', {
    count,
    unit: i18n.t(`calendar.units.${unit}`, {count}),
  });
}

export const durationText = minutes =>
  minutes < 120 || minutes % 60 > 0
    ? i18n.t('common.time.minutes', {count: minutes})
    : i18n.t('common.time.hours', {count: minutes / 60});

const WEEKS_IN_YEAR = 52;

/** "Every 6 weeks"; or as a `choice` among chips, "6 weeks". */
export const repeatText = (weeks, style = 'every') =>
  i18n.t(`calendar.repeat.${style}`, {
    count: weeks,
    context: weeks === WEEKS_IN_YEAR ? 'year' : undefined,
  });
