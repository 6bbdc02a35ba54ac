import {suitsRole} from '@equestrian/rules';
import {useMemo} from 'react';
import {useOwnHorses} from '../horses/useHorses';
import {useMatchingHorses} from '../horses/useMatchingHorses';

const namesOf = ({name, registeredName}) => [name, registeredName];

const asEntry = horse => ({
  id: horse.pedigreeId,
  name: horse.registeredName ?? horse.name,
  sex: horse.sex,
  breed: horse.breed,
  birthYear: horse.birthYear,
  sireName: horse.sire?.name,
  damName: horse.dam?.name,
  source: 'user',
  horseId: horse.id,
  editable: true,
});

/** The entries of your horses that suit `role` and match the text. Geldings, which seldom have foals, come last. */
export function useOwnParents(role, text) {
  const {data} = useOwnHorses();
  const suitable = useMemo(() => {
    const horses = (data ?? []).filter(({sex}) => suitsRole(sex, role));
    const isGelding = ({sex}) => sex === 'gelding';
    return horses.sort((a, b) => isGelding(a) - isGelding(b));
  }, [data, role]);
  return useMatchingHorses(suitable, text.trim(), namesOf).map(asEntry);
}
