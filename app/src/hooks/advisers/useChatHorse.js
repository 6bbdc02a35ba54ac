import {isPastHorse} from '@equestrian/rules';
import {useState} from 'react';
import {useOwnHorses} from '../horses/useHorses';

/** The horse that a new chat is about, and the `choices`. `id` is null for none. */
export function useChatHorse(adviser, givenId) {
  const [chosenId, choose] = useState(givenId);
  const horses = useOwnHorses();
  if (adviser === 'pedigree') {
    return {id: givenId};
  }
  const choices = horses.data?.filter(
    horse =>
      !isPastHorse(horse) && (adviser !== 'breeding' || horse.sex === 'mare'),
  );
  return {
    id: chosenId === undefined ? choices?.[0]?.id ?? null : chosenId,
    loading: horses.isLoading,
    query: horses,
    choices,
    choose,
  };
}
