import {sharesOccurrence} from '@equestrian/rules';
import {useQueries} from '@tanstack/react-query';
import {useOwnHorses} from '../horses/useHorses';
import {offsetsOf} from './agenda';
import {calendarQuery} from './useCalendar';

/** A function from horse ids to those horses' names. */
export function useHorseNames() {
  const horses = useOwnHorses().data ?? [];
  return horseIds =>
    horseIds.flatMap(
      horseId => horses.find(({id}) => id === horseId)?.name ?? [],
    );
}

/**
 * The other horses of an occurrence's visit, each as `{name, event}`: `inPlan`
 * share its schedule, and `onTheDay` this very occurrence.
 */
export function useCompanions(occurrence) {
  const namesOf = useHorseNames();
  const {horseId, visitId, scheduledAt, withHorseIds = []} = occurrence ?? {};
  const calendars = useQueries({
    // The sync keeps them all fresh.
    queries: (visitId ? [horseId, ...withHorseIds] : []).map(id => ({
      ...calendarQuery(id),
      enabled: false,
    })),
  }).map(({data}) => data);
  const [own, ...others] = calendars.map(calendar =>
    calendar?.events.find(event => event.visitId === visitId),
  );

  const inPlan = others
    .filter(event => own && event && !event.stoppedAt)
    .flatMap(event => namesOf([event.horseId]).map(name => ({name, event})));
  const onTheDay = inPlan.filter(({event}) =>
    sharesOccurrence(own, event, scheduledAt, offsetsOf(calendars[0])),
  );
  return {inPlan, onTheDay};
}
