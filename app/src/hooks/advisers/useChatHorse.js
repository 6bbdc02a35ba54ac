import {isPastHorse} from '@equestrian/rules';
import {useState} from 'react';
import {useHorse, useOwnHorses} from '../horses/useHorses';
import {usePedigree} from '../pedigree/usePedigree';

/** The horse that a new chat is about, and the `choices`. `id` is null for none. */
export function useChatHorse({adviser, horseId, pedigreeId}) {
  const [chosenId, choose] = useState(horseId);
  const horses = useOwnHorses();
  const given = [useHorse(horseId), usePedigree(pedigreeId)].find(
    ({data}) => data,
  );
  if (adviser === 'pedigree') {
    return {id: horseId, name: given?.data.name};
  }
  const choices = horses.data?.filter(
    horse =>
      !isPastHorse(horse) && (adviser !== 'breeding' || horse.sex === 'mare'),
  );
  return {
    id: chosenId === undefined ? (choices?.[0]?.id ?? null) : chosenId,
    loading: horses.isLoading,
    query: horses,
    choices,
    choose,
  };
}
