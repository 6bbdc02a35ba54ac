// Conditions on a column that `search_terms` fills, given as `table.column`.
// Folding leaves no quote in a term.
import sql, {Sql, raw} from 'sql-template-tag';
import {termsIn} from '../rules.js';

/** A condition that `searchByRank` can tell from one on names. */
export class TermMatch extends Sql {
  constructor(tableAndColumn, query) {
    const [table, column] = tableAndColumn.split('.');
    super([`${column} @@ `, '::text::tsquery'], [query]);
    /** Every id that matches, through the index: the planner cannot see into the subquery, so takes it for rare. */
    this.allIds = sql`select id from ${raw(table)} where ${raw(column)} @@ (select ${query}::text::tsquery)`;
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
