import {
  foldForSearch,
  hasEveryWord,
  readSearch,
  sexTerm,
} from '@equestrian/rules';
import {useMemo} from 'react';
import {i18n} from '../../i18n';

// Translating it for every horse was a third of the first keystroke.
const sexWords = {};
const sexWord = term => (sexWords[term] ??= i18n.t(`horses.sex.${term}`));

const factsOf = horse => [
  horse.name,
  horse.registeredName,
  horse.breed,
  horse.colour,
  horse.birthYear,
  sexWord(sexTerm(horse)),
  horse.sire?.name,
  horse.dam?.name,
];

/** Those of `horses` whose names, facts or parents hold every typed word. `textsOf` narrows where to look. */
export function useMatchingHorses(horses, typed, textsOf = factsOf) {
  const isSearching = typed !== '';
  const texts = useMemo(
    () =>
      isSearching &&
      horses.map(horse => foldForSearch(textsOf(horse).join(' '))),
    [isSearching, horses, textsOf],
  );
  return useMemo(() => {
    const {words} = readSearch(typed);
    return texts
      ? horses.filter((_, index) => hasEveryWord(texts[index], words))
      : horses;
  }, [horses, texts, typed]);
}
