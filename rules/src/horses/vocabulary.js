import {foldForSearch} from '../common/search.js';

const MAX_SUGGESTIONS = 6;

/** From lines of "Name | alias | alias", commonest first, which is also the order of equal suggestions. */
export function createVocabulary(lines) {
  const terms = lines
    .trim()
    .split('\n')
    .map(line => line.split('|').map(spelling => spelling.trim()))
    .map(spellings => ({
      name: spellings[0],
      written: spellings,
      spellings: spellings.map(foldForSearch),
    }));

  const matching = test =>
    terms.filter(({spellings}) => spellings.some(test)).map(({name}) => name);

  return {
    synonyms(typed) {
      const folded = foldForSearch(typed);
      const term = terms.find(({spellings}) => spellings.includes(folded));
      return term ? [...term.written, ...term.spellings] : [];
    },
    suggest(typed) {
      const folded = foldForSearch(typed ?? '');
      const names = new Set([
        ...matching(spelling => spelling === folded),
        ...terms
          .filter(({spellings: [name]}) => name.startsWith(folded))
          .map(({name}) => name),
        ...matching(spelling => ` ${spelling}`.includes(` ${folded}`)),
      ]);
      return [...names].slice(0, MAX_SUGGESTIONS);
    },
  };
}
