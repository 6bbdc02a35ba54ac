import {sql} from '../../db/sql.js';
import {jsonFile} from '../export/parts.js';
import {ownsHorse} from '../visibility/keepers.js';
import {entryName, isPrivateEntry} from '../visibility/policy.js';

export const inExport = [
  jsonFile({
    name: 'pedigrees.json',
    about: 'Your horses’ pedigree entries, and the ancestors that you typed',
    rows: userId => sql`
      select e.id, e.name, e.sex, e.breed, e.birth_year, e.country, e.sire_id, e.dam_id,
        (select ${entryName(userId, 'sire')} from pedigree_entries sire where id = e.sire_id) as sire_name,
        (select ${entryName(userId, 'dam')} from pedigree_entries dam where id = e.dam_id) as dam_name
      from pedigree_entries e
      where not ${isPrivateEntry(userId, 'e')} and e.id in (
        select id from pedigree_entries where creator_id = ${userId}
        union select unnest(array[h.pedigree_id, aside.entry_id])
        from horses h left join set_aside_entries aside on aside.horse_id = h.id where ${ownsHorse(userId, 'h')})`,
  }),
];
