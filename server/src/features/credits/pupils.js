import {z} from 'zod';
import {hasEveryWord} from '../../db/hasEveryWord.js';
import {sql} from '../../db/sql.js';
import {PAGE_ROWS, cursorOf, toPage} from '../../http/paging.js';
import {TEXT_LIMITS, idSchema, readSearch, text} from '../../rules.js';
import {visiblePersonJson} from '../accounts/person.js';
import {canSeeUser} from '../visibility/policy.js';
import {IS_UNSPENT} from './commitments.js';
import {requireSeller} from './trainers.js';
import {WALLET_CLUES, owedOf} from './wallets.js';

export const pupilsQuery = z.object({
  q: text(TEXT_LIMITS.name).optional().describe('Part of a name or handle'),
  cursor: cursorOf(
    z.boolean(),
    z.string().refine(name => !name.includes('\0')),
    idSchema,
  ),
});

function matches(typed) {
  const {words} = readSearch(typed);
  return words.length > 0 ? hasEveryWord('u.search_words', words) : sql`false`;
}

/** By name. Those out of reach come last, while they are owed something, and their names play no part. */
export async function listPupils(db, viewer, {q, cursor = [false, '', '0']}) {
  requireSeller(viewer);
  const [isAfterNames, name, id] = cursor;
  const rows = await db.all(sql`
    with page as (
      select * from (
        select w.*, u.id is null as nameless, coalesce(u.search_name, '') as sort_name
        from wallets w left join users u on u.id = w.user_id and ${canSeeUser(viewer.id, 'u')}
        where w.trainer_id = ${viewer.id} and ${q ? matches(q) : sql`(u.id is not null or w.balance > 0)`}) listed
      where (nameless, sort_name, id) > (${isAfterNames}, ${name}, ${id})
      order by nameless, sort_name, id limit ${PAGE_ROWS}),
    bookings as (
      select r.user_id, sum(credits_paid)::int as credits from registrations r join classes c on c.id = r.class_id
      where r.user_id in (select user_id from page) and c.trainer_id = ${viewer.id} and ${IS_UNSPENT}
      group by r.user_id)
    select w.id, w.user_id, w.balance, w.nameless, w.sort_name, coalesce(bookings.credits, 0) as booked,
      ${visiblePersonJson(viewer.id, 'w.user_id')} as "user", ${WALLET_CLUES}
    from page w left join bookings using (user_id)
    order by w.nameless, w.sort_name, w.id`);
  const page = toPage(rows, row => [row.nameless, row.sortName, row.id]);
  return {
    ...page,
    items: page.items.map(
      ({nameless: _nameless, sortName: _sortName, ...pupil}) => ({
        ...pupil,
        owed: owedOf(pupil.balance, pupil.user),
      }),
    ),
  };
}
