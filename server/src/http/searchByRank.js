import {join, plannedAnew, raw, sql} from '../db/sql.js';
import {TermMatch} from '../db/terms.js';
import {idSchema, wholeNumber} from '../rules.js';
import {PAGE_ROWS, PAGE_SIZE, cursorOf, idBelow, toPage} from './paging.js';

const MAX_RANK = 9;

export const searchCursor = cursorOf(wholeNumber(0, MAX_RANK), idSchema);

const NEWEST_ROWS = raw('1000');

// Common text is found soonest by reading back from the newest row, and rare text through an index.
const firstMatches = (rows, isMatch) =>
  sql`${rows} and ${isMatch} order by id desc limit ${PAGE_ROWS}`;

/**
 * The planner takes any rare term for a fairly common one, and reads back through
 * the whole table. So only the newest rows are read back, and `+ 0` leaves the rest
 * to the index. Its matches are sorted first, so that only a page of them is checked.
 */
function firstMatchesOfTerms(rows, isMatch, terms) {
  const newest = sql`${rows} and id > (${rows} order by id desc limit 1) - ${NEWEST_ROWS}`;
  return sql`
    with newest as materialized (${firstMatches(newest, isMatch)})
    select id from newest
    union (
      select found_id from (select id + 0 as found_id from (${terms.allIds}) ids order by 1 desc) found,
        lateral (${rows} and id = found_id and ${isMatch} limit 1) checked
      where (select count(*) from newest) < ${PAGE_ROWS}
      order by found_id desc limit ${PAGE_ROWS})
    order by id desc`;
}

/**
 * A page of the ids in `visible`, a `select id … where …`, that meet one of
 * `matches`: best match first, then newest. It stops at the match that fills
 * the page, so common text takes no longer than rare text.
 */
export async function searchByRank(db, visible, matches, cursor = [0]) {
  const [firstRank, ...lastId] = cursor;
  const rows = [];
  for (
    let rank = firstRank;
    rank < matches.length && rows.length <= PAGE_SIZE;
    rank += 1
  ) {
    const conditions = [
      sql`(${matches[rank]})`,
      ...matches.slice(0, rank).map(better => sql`not (${better})`),
    ];
    const select =
      matches[rank] instanceof TermMatch ? firstMatchesOfTerms : firstMatches;
    const found = await db.all(
      plannedAnew(
        select(
          sql`${visible} and ${idBelow(rank === firstRank ? lastId : [], 'id')}`,
          join(conditions, ' and '),
          matches[rank],
        ),
      ),
    );
    rows.push(...found.map(({id}) => ({id, rank})));
  }
  const {items, nextCursor} = toPage(rows, row => [row.rank, row.id]);
  return {ids: items.map(({id}) => id), nextCursor};
}
