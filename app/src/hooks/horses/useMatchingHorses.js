import {foldForSearch, sexTerm} from '@equestrian/rules';
import {useMemo} from 'react';
import {i18n} from '../../i18n';

const searchTextOf = horse =>
  ' ' +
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

/** Those of `horses` in whose names, facts or parents every typed word begins a word. */
export function useMatchingHorses(horses, typed) {
  const isSearching = typed !== '';
  const texts = useMemo(
    () => isSearching && horses.map(searchTextOf),
    [isSearching, horses],
  );
  return useMemo(() => {
    const words = foldForSearch(typed).split(' ');
    return texts
      ? horses.filter((_, index) =>
          words.every(word => texts[index].includes(` ${word}`)),
        )
      : horses;
  }, [horses, texts, typed]);
}
