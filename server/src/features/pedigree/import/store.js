import {raw, sql} from '../../../db/sql.js';
import {PARENT_ROLES, searchName} from '../../../rules.js';
import {lockParentage} from '../links.js';

const BATCH_SIZE = 10_000;

const COLUMNS = raw(
  'name, search_name, sex, breed, birth_year, country, sire_id, dam_id',
);

function* batchesOf(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

const fieldsOf = horse => ({
  name: horse.name,
  sex: horse.sex,
  breed: horse.breed,
  birthYear: horse.birthYear,
  country: horse.country,
  sireId: horse.sire?.id ?? null,
  damId: horse.dam?.id ?? null,
});

function tableOf(horses) {
  const rows = horses.map(horse => ({
    id: horse.id,
    key: horse.key,
    name: horse.name,
    search_name: searchName(horse.name),
    sex: horse.sex,
    breed: horse.breed,
    birth_year: horse.birthYear,
    country: horse.country,
    sire_id: horse.sire?.id,
    dam_id: horse.dam?.id,
  }));
  return sql`
    json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
      id bigint, key text, name text, search_name text, sex text, breed text,
      birth_year smallint, country text, sire_id bigint, dam_id bigint)`;
}

export const listStudbooks = async db =>
  (
    await db.all(sql`
      select distinct studbook from pedigree_entries where studbook is not null order by 1`)
  ).map(({studbook}) => studbook);

export async function loadStudbook(db, studbook) {
  const entries = [];
  let batch;
  do {
    const {rows} = await db.one(sql`
      select json_agg(batch order by key) as rows from (
        select id::text, studbook_key as key, name, sex, breed, birth_year as "birthYear", country,
          sire_id::text as "sireId", dam_id::text as "damId"
        from pedigree_entries
        where studbook = ${studbook} and studbook_key > ${entries.at(-1)?.key ?? ''}
        order by studbook_key limit ${raw(BATCH_SIZE)}) batch`);
    batch = rows ?? [];
    entries.push(...batch);
  } while (batch.length === BATCH_SIZE);
  return entries;
}

async function insertInBatches(
  db,
  horses,
  {studbook = null, generated = false, onProgress},
) {
  const {ids} = await db.one(sql`
    select json_agg(nextval('pedigree_entries_id_seq')::text) as ids
    from generate_series(1, ${horses.length}::int)`);
  horses.forEach((horse, index) => (horse.id = ids[index]));
  let done = 0;
  let storing;
  // Each batch is written out while the database stores the one before.
  for (const batch of batchesOf(horses)) {
    const given = tableOf(batch);
    await storing;
    storing = db.run(sql`
      insert into pedigree_entries (id, studbook_key, ${COLUMNS}, source, studbook, generated)
      overriding system value
      select id, key, ${COLUMNS}, 'base', ${studbook}::text, ${generated}::boolean from ${given}`);
    onProgress?.('Horses added', (done += batch.length));
  }
  await storing;
}

/** Drops the table's foreign keys and other indexes, and gives the statements that restore them. */
async function dropIndexes(db) {
  const parts = await db.all(sql`
    select format('drop index %s', indexrelid::regclass) as drop, pg_get_indexdef(indexrelid) as restore
    from pg_index where indrelid = 'pedigree_entries'::regclass and not indisprimary
    union all
    select format('alter table pedigree_entries drop constraint %I', conname),
      format('alter table pedigree_entries add constraint %I %s', conname, pg_get_constraintdef(oid))
    from pg_constraint where conrelid = 'pedigree_entries'::regclass and contype = 'f'`);
  for (const {drop} of parts) {
    await db.run(raw(drop));
  }
  return parts.map(({restore}) => raw(restore));
}

/** Adds horses, parents before their foals, and gives each its `id`. Call it in a transaction. */
export async function insertBaseEntries(db, horses, options) {
  // Indexing afterwards is twice as fast but locks the table, which only an empty one can afford.
  const isFirstLoad =
    horses.length > BATCH_SIZE &&
    !(await db.one(sql`select from pedigree_entries limit 1`));
  const restores = isFirstLoad ? await dropIndexes(db) : [];
  await insertInBatches(db, horses, options);
  for (const restore of restores) {
    await db.run(restore);
  }
}

export const differsFromStored = horse =>
  Object.entries(fieldsOf(horse)).some(
    ([field, value]) => value !== horse.stored[field],
  );

export async function updateBaseEntries(db, horses, onProgress) {
  let done = 0;
  for (const batch of batchesOf(horses)) {
    done += await db.run(sql`
      update pedigree_entries e set (${COLUMNS}) = (select ${COLUMNS} from (select given.*) fields)
      from ${tableOf(batch)} where e.id = given.id`);
    onProgress('Horses updated', done);
  }
}

/** As with an owner's correction, a user's link that a new sex or year rules out becomes Unknown. */
export async function clearImpossibleLinks(db, studbook) {
  await lockParentage(db);
  let cleared = 0;
  for (const role of PARENT_ROLES) {
    cleared += await db.run(sql`
      update pedigree_entries foal set ${raw(role)}_id = null
      from pedigree_entries parent
      where foal.source = 'user' and parent.id = foal.${raw(role)}_id and parent.studbook = ${studbook}
        and ((parent.sex = 'mare') <> ${role === 'dam'} or parent.birth_year >= foal.birth_year)`);
  }
  return cleared;
}

/** Until this runs, new entries are searched by a plan made for the table as it was. */
export const refreshStatistics = db =>
  db.run(sql`vacuum analyze pedigree_entries`);
