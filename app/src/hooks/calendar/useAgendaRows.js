import {occurrenceKey} from '@equestrian/rules';
import {useMemo, useRef} from 'react';
import {useOtherMaker, useSignedNotes} from '../sharers/useKeeper';
import {useSavedCalendars} from './useCalendar';
import {useCompanionsOf, useHorseNames} from './useCompanions';
import {useTicks} from './useTicks';

/**
 * What a list's rows need, worked out once for them all. Rows of the diary
 * `nameHorses`; those of one horse's calendar name its companions instead.
 */
export function useAgendaRows({overdue, nameHorses, showNotes, onOpen}) {
  const namesOf = useHorseNames();
  const companionsOf = useCompanionsOf();
  const calendars = useSavedCalendars();
  const otherMaker = useOtherMaker();
  const signedNotes = useSignedNotes();
  const ticks = useRef(null);
  ticks.current = useTicks();

  return useMemo(() => {
    const overdueKeys = new Set(overdue.map(occurrenceKey));
    const isOverdue = occurrence => overdueKeys.has(occurrenceKey(occurrence));
    return {
      nameHorses,
      showNotes,
      namesOf,
      companionsOf,
      isOverdue,
      otherRecorder: ({horseId, madeById}) =>
        otherMaker(calendars.get(horseId), madeById),
      notesOf: occurrence =>
        signedNotes(calendars.get(occurrence.horseId), occurrence),
      onOpen,
      // Care that was overdue has only now been done.
      onTick: occurrences =>
        ticks.current.tickRow(
          occurrences,
          isOverdue(occurrences[0]) ? new Date().toISOString() : undefined,
        ),
    };
  }, [
    overdue,
    nameHorses,
    showNotes,
    namesOf,
    companionsOf,
    calendars,
    otherMaker,
    signedNotes,
    onOpen,
  ]);
}
