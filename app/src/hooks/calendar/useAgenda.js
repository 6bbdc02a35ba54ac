import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {useMemo, useState} from 'react';
import {
  occurrenceKey,
  occurrencesIn,
  overdueCare,
  upcoming,
} from '../../logic/calendar/agenda';
import {useToday} from './useToday';

// Enough to show a yearly booster's next date.
const MONTHS_SHOWN = 13;

export const weekOf = day => startOfWeek(day, {weekStartsOn: 1});

/** List items for occurrences: a row each, and a heading wherever the month changes. */
export const withMonths = (occurrences, monthAbove) =>
  occurrences.flatMap((occurrence, index) => {
    const key = occurrenceKey(occurrence);
    const previous = occurrences[index - 1]?.startAt;
    const month = previous ?? monthAbove;
    const row = {key, occurrence, previous};
    return month && isSameMonth(month, occurrence.startAt)
      ? row
      : [{key: `month ${key}`, month: occurrence.startAt}, row];
  });

/** The chosen day, and the list's items from its week on, or from the day once tapped. */
export function useAgenda(calendar) {
  const today = useToday();
  const [choice, setChoice] = useState({});
  const {day = today, from = +weekOf(day), months = MONTHS_SHOWN} = choice;

  const listed = useMemo(() => {
    if (!calendar) {
      return {items: [], overdue: []};
    }
    const to = addMonths(startOfMonth(day), months);
    const overdue = overdueCare(calendar, today);
    const isThisWeek = today >= weekOf(day) && today < addDays(weekOf(day), 7);
    const earlier = overdue
      .filter(({startAt}) => isThisWeek && Date.parse(startAt) < from)
      .map(occurrence => ({key: occurrenceKey(occurrence), occurrence}));
    const occurrences = occurrencesIn(calendar, from, to);
    return {
      overdue,
      next: overdue[0] ?? upcoming(calendar, today)[0],
      hasLater: upcoming(calendar, to).length > 0,
      items:
        earlier.length > 0
          ? [{key: 'overdue'}, ...earlier, ...withMonths(occurrences)]
          : withMonths(occurrences, day),
    };
  }, [calendar, today, day, from, months]);

  return {
    ...listed,
    day,
    showWeekOf: date => setChoice({day: date && +date}),
    showDay: date => setChoice({day: +date, from: +date}),
    showLater: () => setChoice({...choice, months: months + MONTHS_SHOWN}),
  };
}
