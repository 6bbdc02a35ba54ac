import {hasEveryWord} from '../../db/hasEveryWord.js';
import {raw, sql} from '../../db/sql.js';
import {hasEveryTerm} from '../../db/terms.js';
import {searchByRank} from '../../http/searchByRank.js';
import {
  PAST_STATUSES,
  handleSchema,
  readSearch,
  tagsMeantBy,
} from '../../rules.js';
import {horsePhotoJson} from '../media/photos.js';
import {isPublicHorse} from '../visibility/horses.js';
import {canSeeUser} from '../visibility/policy.js';
import {rowColumns} from './lists.js';

/** The ways to match, best first. Folding leaves no wildcard in what was typed. */
export function matchesFor(typed) {
  const handle = sql`handle = ${handleSchema.safeParse(typed).data ?? ''}`;
  const {phrase: name, words} = readSearch(typed);
  if (!name) {
    return [handle];
  }
  return [
    handle,
    sql`search_name = ${name}`,
    sql`search_name like ${`${name}%`}`,
    sql`search_words like ${`% ${name}%`}`,
    hasEveryWord('search_words', words),
  ];
}

/** What follows the names: region, disciplines and type, then the bio too. */
function detailMatchesFor(typed) {
  const {words} = readSearch(typed);
  return words.length > 0
    ? ['users.search_facts', 'users.search_profile'].map(column =>
        hasEveryTerm(column, words, tagsMeantBy),
      )
    : [];
}

const HORSES_SHOWN = raw('3');

/** The columns of the account `u` as a row of a search: enough to tell whether to follow. */
export const foundColumns = viewerId => sql`
  ${rowColumns(viewerId)}, u.region, u.disciplines,
  (select coalesce(json_agg(json_build_object('id', h.id::text, 'name', h.name, 'photo', ${horsePhotoJson('h')})
      order by h.photo_key is null, h.position, h.id), '[]')
    from (
      select id, name, position, private, photo_key, photo_focus_x, photo_focus_y from horses h
      where h.owner_id = u.id and ${isPublicHorse('h')} and h.status <> all (${PAST_STATUSES}::text[])
      order by h.photo_key is null, h.position, h.id limit ${HORSES_SHOWN}) h) as horses`;

/** The best matches first; with nothing typed, the newest other accounts. */
export async function searchPeople(db, viewerId, {q, cursor}) {
  const {ids, nextCursor} = await searchByRank(
    db,
    sql`select id from users u where ${canSeeUser(viewerId, 'u')}`,
    q ? [...matchesFor(q), ...detailMatchesFor(q)] : [sql`id <> ${viewerId}`],
    cursor,
  );
  const items = await db.all(sql`
    select ${foundColumns(viewerId)} from users u where u.id = any(${ids}::bigint[])
    order by array_position(${ids}::bigint[], u.id)`);
  return {items, nextCursor};
}
