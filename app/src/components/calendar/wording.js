import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {i18n} from '../../i18n';

/** The parts that are there, as "Farrier · 09:00". */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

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
