// Writing users' entries: those they type, and those that mirror their horses.
import {columnsAndValues, lock, sql, updateRow} from '../../db/sql.js';
import {conflict, found, overLimit} from '../../errors.js';
import {MAX_TYPED_ENTRIES, searchName} from '../../rules.js';
import {checkLinks, lockParentage} from './links.js';
import {requireEditableEntry} from './pedigrees.js';

export const LINK_FACTS = ['sex', 'birthYear', 'sireId', 'damId'];

/** One account's writes to its horses and entries take turns. Take it before `lockParentage`. */
export const lockRecordsOf = (db, userId) => lock(db, `records of ${userId}`);

export const findEntry = (db, id) =>
  db.one(sql`
    select id, name, sex, breed, birth_year, country, sire_id, dam_id, source, creator_id
    from pedigree_entries where id = ${id}`);

/** Returns the new entry's id. */
export async function insertEntry(db, creatorId, fields) {
  if (fields.sireId || fields.damId) {
    await lockParentage(db);
    await checkLinks(db, creatorId, fields);
  }
  const {id} = await db.one(
    sql`insert into pedigree_entries ${columnsAndValues({...fields, searchName: searchName(fields.name), source: 'user', creatorId})} returning id`,
  );
  return id;
}

export async function countTypedEntries(db, creatorId) {
  const {typed} = await db.one(sql`
    select (select count(*)::int from pedigree_entries where creator_id = ${creatorId})
      - (select count(*)::int from horses h join pedigree_entries e on e.id = h.pedigree_id
          where h.owner_id = ${creatorId} and e.source = 'user') as typed`);
  return typed;
}

export async function typeEntry(db, creatorId, fields) {
  await lockRecordsOf(db, creatorId);
  if ((await countTypedEntries(db, creatorId)) >= MAX_TYPED_ENTRIES) {
    throw overLimit(
      `An account can type ${MAX_TYPED_ENTRIES.toLocaleString('en')} pedigree entries, and yours has.`,
      {code: 'entry_limit'},
    );
  }
  return insertEntry(db, creatorId, fields);
}

const changedLinkFacts = (entry, changes) =>
  LINK_FACTS.filter(
    fact => changes[fact] !== undefined && changes[fact] !== entry[fact],
  );

async function updateLinkFacts(db, id, changes) {
  await lockParentage(db);
  const before = found(await findEntry(db, id), 'pedigree');
  const changed = Object.fromEntries(
    changedLinkFacts(before, changes).map(fact => [fact, changes[fact]]),
  );
  await checkLinks(db, before.creatorId, {...before, ...changed}, before);
  await updateRow(db, 'pedigree_entries', id, changed);
  await sweep(db, [before.sireId, before.damId]);
}

/** Only a new sex, year or parent waits for other accounts. The caller holds `lockRecordsOf`. */
export async function updateEntry(db, entry, changes) {
  if (changedLinkFacts(entry, changes).length > 0) {
    await updateLinkFacts(db, entry.id, changes);
  }
  const {name, breed, country} = changes;
  await updateRow(db, 'pedigree_entries', entry.id, {
    name,
    breed,
    country,
    private: changes.private,
    searchName: name && searchName(name),
  });
}

/** Deletes those of these released entries that have no offspring, and so on upwards. */
async function sweep(db, ids) {
  const gone = await db.all(sql`
    delete from pedigree_entries e
    where id = any(${ids}::bigint[]) and released
      and not exists (select from pedigree_entries where sire_id = e.id)
      and not exists (select from pedigree_entries where dam_id = e.id)
    returning sire_id, dam_id`);
  if (gone.length > 0) {
    await sweep(
      db,
      gone.flatMap(({sireId, damId}) => [sireId, damId]),
    );
  }
}

/** Deletes users' entries as soon as no descendant uses them. A base entry stays. */
export async function releaseEntries(db, ids) {
  await lockParentage(db);
  await db.run(
    sql`update pedigree_entries set released = true where id = any(${ids}::bigint[]) and source = 'user'`,
  );
  await sweep(db, ids);
}

export async function deleteTypedEntry(db, userId, id) {
  await lockRecordsOf(db, userId);
  const {horseId, deleted} = await requireEditableEntry(db, userId, id);
  if (horseId) {
    throw conflict('This entry belongs to your horse, and goes with it.');
  }
  if (deleted) {
    throw conflict(
      'This entry is already deleted. It stays only while a horse descends from it.',
    );
  }
  await releaseEntries(db, [id]);
}

export async function releaseEntriesOf(db, userId) {
  await lockParentage(db);
  const entries = await db.all(sql`
    update pedigree_entries set released = true, creator_id = null
    where creator_id = ${userId} returning id`);
  await sweep(
    db,
    entries.map(({id}) => id),
  );
}
