// Conditions on a column that `search_terms` fills. Folding leaves no quote in a term.
import {Sql} from 'sql-template-tag';
import {termsIn} from '../rules.js';

/** A condition that `searchByRank` can tell from one on names. */
export class TermMatch extends Sql {
  constructor(column, query) {
    super([`${column} @@ `, '::text::tsquery'], [query]);
  }
}

const anyOf = terms => `(${terms.join(' | ')})`;

export const tagTerm = tag => `#${tag}`;

/** The column holds one of the terms in each list, whole. */
export const hasOneOfEach = (column, ...lists) =>
  new TermMatch(
    column,
    lists.map(terms => anyOf(terms.map(term => `'${term}'`))).join(' & '),
  );

/** Each of `words` starts a term of the column, or means one of its tags. */
export const hasEveryTerm = (column, words, tagsMeantBy = () => []) =>
  new TermMatch(
    column,
    termsIn(words.join(' '))
      .map(term =>
        anyOf([
          `'${term}':*`,
          ...tagsMeantBy(term).map(tag => `'${tagTerm(tag)}'`),
        ]),
      )
      .join(' & '),
  );
