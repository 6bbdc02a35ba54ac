import {useOwnHorses} from '../horses/useHorses';

/** The names of the other horses of an occurrence's visit. */
export function useCompanions(occurrence) {
  const horses = useOwnHorses().data ?? [];
  return (occurrence?.withHorseIds ?? []).flatMap(
    horseId => horses.find(({id}) => id === horseId)?.name ?? [],
  );
}
