import {lock, sql} from '../../../db/sql.js';
import {lockParentage} from '../links.js';
import {refreshStatistics} from './store.js';

/** Deletes a studbook's entries, but for those that users' horses, entries or chats rest on. */
export async function removeStudbook(database, studbook) {
  const counts = await database.transaction(async db => {
    await lock(db, `studbook ${studbook}`);
    await lockParentage(db);
    const removed = await db.run(sql`
      with recursive needed (id) as (
        select pedigree_id from horses
        union select pedigree_id from ai_threads
        union select id from pedigree_entries where source = 'user'
        union select unnest(array[sire_id, dam_id]) from needed join pedigree_entries using (id))
      delete from pedigree_entries e
      where studbook = ${studbook} and not exists (select from needed where id = e.id)`);
    const {kept} = await db.one(
      sql`select count(*)::int as kept from pedigree_entries where studbook = ${studbook}`,
    );
    return {removed, kept};
  });
  await refreshStatistics(database);
  return counts;
}
