import {sql} from '../../db/sql.js';
import {overLimit} from '../../errors.js';
import {MAX_TYPED_ENTRIES} from '../../rules.js';
import {ownsHorse} from '../visibility/horses.js';
import {countTypedEntries} from './entries.js';

// The base never descends from a user's entry, so a line ends where it reaches the base.
const usersEntriesOf = horses => sql`
  with recursive line as (
    select e.id, e.sire_id, e.dam_id from horses h
    left join set_aside_entries aside on aside.horse_id = h.id
    join pedigree_entries e on e.id = coalesce(aside.entry_id, h.pedigree_id)
    where ${horses} and e.source = 'user'
    union
    select parent.id, parent.sire_id, parent.dam_id
    from line join pedigree_entries parent on parent.id in (line.sire_id, line.dam_id)
    where parent.source = 'user')
  select id from line`;

/**
 * The buyer gets the horse's own entry, and the seller's typed ancestors that none
 * of her other horses uses. What is left of a private horse that she deleted stays hers.
 */
export async function handOverEntries(db, {horseId, sellerId, buyerId}) {
  await db.run(sql`
    update pedigree_entries set creator_id = ${buyerId}
    where id = (select pedigree_id from horses where id = ${horseId}) and source = 'user'`);
  const ancestors = await db.run(sql`
    update pedigree_entries set creator_id = ${buyerId}
    where creator_id = ${sellerId} and not private and id in (
      (${usersEntriesOf(sql`h.id = ${horseId}`)}) except (${usersEntriesOf(ownsHorse(sellerId, 'h'))}))`);
  if (ancestors && (await countTypedEntries(db, buyerId)) > MAX_TYPED_ENTRIES) {
    throw overLimit(
      `With this horse’s ancestors you would have more than ${MAX_TYPED_ENTRIES.toLocaleString('en')} typed pedigree entries. Delete some first.`,
      {code: 'entry_limit'},
    );
  }
}
