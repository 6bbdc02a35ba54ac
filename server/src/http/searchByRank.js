import {join, plannedAnew, sql} from '../db/sql.js';
import {idSchema, wholeNumber} from '../rules.js';
import {PAGE_ROWS, PAGE_SIZE, cursorOf, idBelow, toPage} from './paging.js';

const MAX_RANK = 9;

export const searchCursor = cursorOf(wholeNumber(0, MAX_RANK), idSchema);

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
      idBelow(rank === firstRank ? lastId : [], 'id'),
    ];
    // Common text is found soonest by reading back from the newest row, and rare text through an index.
    const found = await db.all(
      plannedAnew(
        sql`${visible} and ${join(conditions, ' and ')} order by id desc limit ${PAGE_ROWS}`,
      ),
    );
    rows.push(...found.map(({id}) => ({id, rank})));
  }
  const {items, nextCursor} = toPage(rows, row => [row.rank, row.id]);
  return {ids: items.map(({id}) => id), nextCursor};
}
