import {isPastHorse} from '@equestrian/rules';
import {useMemo} from 'react';
import {classKeys} from '../../cache/classes';
import {readAllIfChanged} from '../../cache/readIfChanged';
import {useHasKeptHorses, useKeptHorses} from '../horses/useKeptHorses';
import {useSaved} from '../useSaved';
import {useSavedCalendars} from './useCalendar';

/** The classes that you teach or have booked. A class's screen starts from these offline. */
export const diaryClassesQuery = {
  queryKey: classKeys.diary,
  queryFn: context => readAllIfChanged(context, '/diary/classes'),
  meta: {persist: true},
};

/**
 * What the diary is made of, from the phone's copy and with no request: the
 * current `horses` that you keep, their `calendars` with queued ticks applied,
 * and your `classes`. Pass it to `entriesIn`. It changes only when they do.
 */
export function useDiary() {
  const kept = useKeptHorses();
  const hasHorses = useHasKeptHorses();
  const saved = useSavedCalendars();
  const [classes] = useSaved(classKeys.diary);
  return useMemo(() => {
    const horses = kept.filter(horse => !isPastHorse(horse));
    const calendars = horses.flatMap(({id}) => saved.get(id) ?? []);
    const isWhole =
      hasHorses && Boolean(classes) && calendars.length === horses.length;
    return {horses, calendars, classes, isWhole};
  }, [kept, hasHorses, saved, classes]);
}
