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

  const allSpellings = terms.flatMap(({spellings}) => spellings);
  const spelledAs = folded =>
    terms.find(({spellings}) => spellings.includes(folded));
  const matching = test =>
    terms.filter(({spellings}) => spellings.some(test)).map(({name}) => name);

  return {
    synonyms(typed) {
      const term = spelledAs(foldForSearch(typed));
      return term ? [...term.written, ...term.spellings] : [];
    },
    /** Every spelling of each term that `text` names. "Half-Arabian" does not name "Arabian" too. */
    spellingsWithin(text) {
      const holds = (whole, part) => ` ${whole} `.includes(` ${part} `);
      const folded = foldForSearch(text);
      const named = allSpellings.filter(spelling => holds(folded, spelling));
      return named
        .filter(
          part => !named.some(whole => whole !== part && holds(whole, part)),
        )
        .flatMap(spelling => spelledAs(spelling).spellings);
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
