import {occurrenceKey, soonestFirst, visitEntries} from '@equestrian/rules';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {useMemo, useState} from 'react';
import {entriesIn, overdueCare, upcoming} from '../../logic/calendar/agenda';
import {useDiaryRides} from './useDiaryRides';
import {useToday} from './useToday';

export const weekOf = day => startOfWeek(day, {weekStartsOn: 1});

/** A whole yard's list is long, so it opens on today and reaches four weeks. */
export const DIARY_SPAN = {
  start: (day, today) => (day === today ? today : +weekOf(day)),
  end: (day, pages) => addDays(weekOf(day), 28 * pages),
};

/** Thirteen months are enough to show a yearly booster's next date. */
export const HORSE_SPAN = {
  start: day => +weekOf(day),
  end: (day, pages) => addMonths(startOfMonth(day), 13 * pages),
};

const hasLaterThan = ({calendars, classes = []}, to) =>
  classes.some(({startAt}) => Date.parse(startAt) >= to) ||
  calendars.some(calendar => upcoming(calendar, to).length > 0);

/** List items for entries: a row each, and a heading wherever the month changes. */
export const withMonths = (entries, monthAbove) =>
  entries.flatMap((entry, index) => {
    const previous = entries[index - 1]?.startAt;
    const month = previous ?? monthAbove;
    const row = {key: entry.key, entry, previous};
    return month && isSameMonth(month, entry.startAt)
      ? row
      : [{key: `month ${entry.key}`, month: entry.startAt}, row];
  });

function underOverdue(overdue, entries) {
  const listed = new Set(overdue.map(occurrenceKey));
  const rest = entries.flatMap(entry => {
    const left = entry.occurrences?.filter(
      each => !listed.has(occurrenceKey(each)),
    );
    return left?.length === entry.occurrences?.length
      ? entry
      : visitEntries(left);
  });
  const first = visitEntries(overdue).map((entry, index, all) => ({
    key: entry.key,
    entry,
    previous: all[index - 1]?.startAt,
  }));
  return [{key: 'overdue'}, ...first, ...withMonths(rest)];
}

/**
 * The chosen day, and the list's items around it, or from it once tapped.
 * Overdue care comes first. `diary` is `{calendars, classes}`, and `rides` are
 * the options of `useDiaryRides`.
 */
export function useAgenda(diary, span, rides) {
  const today = useToday();
  const [choice, setChoice] = useState({});
  const {day = today, from = span.start(day, today), pages = 1} = choice;
  const ridden = useDiaryRides({...rides, since: +startOfMonth(weekOf(day))});
  const sources = useMemo(() => ({...diary, rides: ridden}), [diary, ridden]);

  const overdue = useMemo(
    () =>
      diary.calendars
        .flatMap(calendar => overdueCare(calendar, today))
        .sort(soonestFirst),
    [diary, today],
  );

  const listed = useMemo(() => {
    const to = +span.end(day, pages);
    const fromMonday = entriesIn(sources, weekOf(day), to);
    const entries = fromMonday.filter(
      ({startAt}) => Date.parse(startAt) >= from,
    );
    return {
      hasLater: hasLaterThan(sources, to),
      hasEarlier: day === today && entries.length < fromMonday.length,
      items:
        day === today && overdue.length > 0
          ? underOverdue(overdue, entries)
          : withMonths(entries, day),
    };
  }, [sources, overdue, span, today, day, from, pages]);

  return {
    ...listed,
    overdue,
    sources,
    day,
    showWeekOf: date => setChoice({day: date && +date}),
    showDay: date => setChoice({day: +date, from: +date}),
    showEarlier: () => setChoice({...choice, from: +weekOf(day)}),
    showLater: () => setChoice({...choice, pages: pages + 1}),
  };
}
