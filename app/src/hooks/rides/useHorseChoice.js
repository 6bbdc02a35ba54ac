import {isPastHorse} from '@equestrian/rules';
import {useOwnHorses} from '../horses/useHorses';
import {useKeptHorses} from '../horses/useKeptHorses';

/** The `horses` that a ride can go to, and the one `chosen`. Null is no horse. */
export function useHorseChoice(chosenId) {
  const {data, refetch} = useOwnHorses();
  const horses = useKeptHorses().filter(
    horse => !isPastHorse(horse) || horse.id === chosenId,
  );
  return {
    horses,
    // Until the rider chooses, the first horse is the likeliest.
    chosen:
      chosenId === undefined
        ? horses[0]
        : horses.find(horse => horse.id === chosenId),
    isLoaded: Boolean(data),
    refetch,
  };
}
