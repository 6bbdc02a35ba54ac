import {sql} from '../../db/sql.js';
import {ancestorSlots, foldForSearch} from '../../rules.js';

// "Galileo (IRE)" and "Galileo" are one name.
const COUNTRY_SUFFIX = /\s*\(\p{L}{2,3}\)$/u;
const FOLDED_COUNTRY = '^ [a-z]{2,3}$';

/**
 * The base entries that may be the mare's ancestors although nothing links
 * them: those named like one that was typed by hand, unless the sex or a year
 * says otherwise, and their own ancestors, as far as her `generations` reach.
 */
export function findNamesakes(db, tree, generations) {
  const typed = ancestorSlots(tree, generations)
    .filter(({entry}) => entry.source === 'user' && !entry.withheld)
    .map(({entry, path}) => ({
      name: foldForSearch(entry.name.replace(COUNTRY_SUFFIX, '')),
      born: entry.birthYear,
      // The nearest year on the way down to the mare.
      before: path
        .map((_, step) =>
          path.slice(0, step).reduce((foal, role) => foal[role], tree),
        )
        .findLast(({birthYear}) => birthYear)?.birthYear,
      dam: path.at(-1) === 'dam',
      up: path.length,
    }));
  return db.all(sql`
    with recursive namesakes (id, name, sire_id, dam_id, up) as (
      select e.id, e.name, e.sire_id, e.dam_id, typed.up
      from json_to_recordset(${JSON.stringify(typed)}::text::json)
        typed (name text, born int, before int, dam boolean, up int)
      join pedigree_entries e on e.search_name between typed.name and typed.name || ' zzz'
      where e.source = 'base'
        and (e.search_name = typed.name
          or e.name like '%)' and substr(e.search_name, length(typed.name) + 1) ~ ${FOLDED_COUNTRY})
        and ((e.sex = 'mare') = typed.dam) is not false
        and coalesce(e.birth_year = typed.born, e.birth_year < typed.before, true)
      union
      select e.id, e.name, e.sire_id, e.dam_id, up + 1 from namesakes
      join pedigree_entries e on e.id in (namesakes.sire_id, namesakes.dam_id)
      where up < ${generations})
    select distinct id, name from namesakes order by id`);
}
