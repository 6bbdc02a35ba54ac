import {
  foldForSearch,
  hasEveryWord,
  readSearch,
  sexTerm,
} from '@equestrian/rules';
import {useMemo} from 'react';
import {i18n} from '../../i18n';

const searchTextOf = horse =>
  foldForSearch(
    [
      horse.name,
      horse.registeredName,
      horse.breed,
      horse.colour,
      horse.birthYear,
      i18n.t(`horses.sex.${sexTerm(horse)}`),
      horse.sire?.name,
      horse.dam?.name,
    ].join(' '),
  );

/** Those of `horses` whose names, facts or parents hold every typed word. */
export function useMatchingHorses(horses, typed) {
  const isSearching = typed !== '';
  const texts = useMemo(
    () => isSearching && horses.map(searchTextOf),
    [isSearching, horses],
  );
  return useMemo(() => {
    const {words} = readSearch(typed);
    return texts
      ? horses.filter((_, index) => hasEveryWord(texts[index], words))
      : horses;
  }, [horses, texts, typed]);
}
