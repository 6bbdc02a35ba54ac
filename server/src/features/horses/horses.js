import {columnsAndValues, sql, updateRow} from '../../db/sql.js';
import {invalid, overLimit} from '../../errors.js';
import {MAX_HORSES, searchName} from '../../rules.js';
import {attachPicture, mediaUrl} from '../media/photos.js';
import {lockRecordsOf, releaseEntry} from '../pedigree/entries.js';
import {lockParentage} from '../pedigree/links.js';
import {ownsHorse, requireOwnHorse} from '../visibility/horses.js';
import {applyToEntry, chooseEntry} from './entry.js';
import {loadHorse} from './read.js';

const CENTRE = 0.5;

const searchNameOf = ({name, registeredName}) =>
  searchName(name, registeredName);

/** The columns of `horses` for these fields. Parents are stored with its entry. */
async function columnsFor(db, ownerId, fields, before = {}) {
  const {photoUrl, focusX, focusY, sireId, damId, ...columns} = fields;
  const photoKey = await attachPicture(db, ownerId, photoUrl, {
    field: 'photoUrl',
  });
  const isNewPhoto = photoKey && mediaUrl(photoKey) !== before.photoUrl;
  const focus = isNewPhoto ? CENTRE : undefined;
  return {
    ...columns,
    searchName: searchNameOf({...before, ...fields}),
    photoKey,
    photoFocusX: focusX ?? focus,
    photoFocusY: focusY ?? focus,
  };
}

export async function createHorse(db, ownerId, fields) {
  await lockRecordsOf(db, ownerId);
  const {count, position} = await db.one(sql`
    select count(*)::int, coalesce(max(position), 0) + 1 as position
    from horses where owner_id = ${ownerId}`);
  if (count >= MAX_HORSES) {
    throw overLimit(
      `A profile holds ${MAX_HORSES} horses. Delete one to add another.`,
      {code: 'horse_limit'},
    );
  }
  const pedigreeId = await chooseEntry(db, ownerId, fields);
  const {id} = await db.one(
    sql`insert into horses ${columnsAndValues({...(await columnsFor(db, ownerId, fields)), ownerId, position, pedigreeId})} returning id`,
  );
  return loadHorse(db, ownerId, id);
}

async function holdOwnHorse(db, ownerId, id) {
  await lockRecordsOf(db, ownerId);
  await requireOwnHorse(db, ownerId, id, {hold: 'change'});
  return loadHorse(db, ownerId, id);
}

export async function updateHorse(db, ownerId, id, changes) {
  const before = await holdOwnHorse(db, ownerId, id);
  const pedigreeId = await applyToEntry(db, before, changes);
  await updateRow(db, 'horses', id, {
    ...(await columnsFor(db, ownerId, changes, before)),
    pedigreeId,
  });
  if (pedigreeId !== before.pedigreeId) {
    await releaseEntry(db, before.pedigreeId);
  }
  return loadHorse(db, ownerId, id);
}

/** Carries an edit of a horse's own entry over to the horse, if the entry has one. */
export async function followEntry(db, entryId, {name, sex, breed, birthYear}) {
  const horse = await db.one(
    sql`select id, name, registered_name from horses where pedigree_id = ${entryId}`,
  );
  if (horse) {
    const names = name && {
      [horse.registeredName ? 'registeredName' : 'name']: name,
    };
    await updateRow(db, 'horses', horse.id, {
      ...names,
      searchName: searchNameOf({...horse, ...names}),
      sex,
      breed,
      birthYear,
    });
  }
}

/** Its events, tags and threads go by their own foreign keys. */
export async function deleteHorse(db, ownerId, id) {
  const {pedigreeId} = await holdOwnHorse(db, ownerId, id);
  await lockParentage(db);
  await db.run(sql`delete from horses where id = ${id}`);
  await releaseEntry(db, pedigreeId);
}

/** Horses that are left out, such as one just added on another phone, follow the rest. */
export async function reorderHorses(db, ownerId, horseIds) {
  await lockRecordsOf(db, ownerId);
  const horses = await db.all(
    sql`select id from horses h where ${ownsHorse(ownerId, 'h')} order by position, id`,
  );
  const order = [...new Set([...horseIds, ...horses.map(({id}) => id)])];
  if (order.length > horses.length) {
    throw invalid('horseIds', 'One of these horses is not on your profile.');
  }
  await db.run(sql`
    update horses h set position = place
    from unnest(${order}::bigint[]) with ordinality wanted (id, place)
    where h.id = wanted.id and h.position <> place`);
}

export async function deleteHorsesOf(db, ownerId) {
  await lockParentage(db);
  await db.run(sql`delete from horses where owner_id = ${ownerId}`);
}
