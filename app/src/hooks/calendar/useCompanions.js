import {sharesOccurrence} from '@equestrian/rules';
import {useCallback, useMemo} from 'react';
import {offsetsOf} from '../../logic/calendar/agenda';
import {useKeptHorses} from '../horses/useKeptHorses';
import {useSavedCalendars} from './useCalendar';

/** A function from horse ids to those horses' names. */
export function useHorseNames() {
  const horses = useKeptHorses();
  return useMemo(() => {
    const names = new Map(horses.map(({id, name}) => [id, name]));
    return horseIds => horseIds.flatMap(id => names.get(id) ?? []);
  }, [horses]);
}

/**
 * A function giving the other horses of an occurrence's visit, each as
 * `{name, event}`: `inPlan` share its schedule, and `onTheDay` this very occurrence.
 */
export function useCompanionsOf() {
  const namesOf = useHorseNames();
  const calendars = useSavedCalendars();
  return useCallback(
    ({horseId, visitId, scheduledAt, withHorseIds} = {}) => {
      const [own, ...others] = (visitId ? [horseId, ...withHorseIds] : []).map(
        id =>
          calendars.get(id)?.events.find(event => event.visitId === visitId),
      );
      const inPlan = others
        .filter(event => own && event && !event.stoppedAt)
        .flatMap(event =>
          namesOf([event.horseId]).map(name => ({name, event})),
        );
      const onTheDay = inPlan.filter(({event}) =>
        sharesOccurrence(
          own,
          event,
          scheduledAt,
          offsetsOf(calendars.get(horseId)),
        ),
      );
      return {inPlan, onTheDay};
    },
    [calendars, namesOf],
  );
}

export const useCompanions = occurrence =>
  useCompanionsOf()(occurrence ?? undefined);
