import {foldForSearch, sexTerm} from '@equestrian/rules';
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

/** Those of `horses` that have every typed word in their names, facts or parents. */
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
          words.every(word => texts[index].includes(word)),
        )
      : horses;
  }, [horses, texts, typed]);
}
