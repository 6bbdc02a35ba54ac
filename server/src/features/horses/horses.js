import {columnsAndValues, sql, updateRow} from '../../db/sql.js';
import {invalid, overLimit} from '../../errors.js';
import {MAX_HORSES, breedTerms, searchName, yearOfDate} from '../../rules.js';
import {recountReaders} from '../activity/write.js';
import {attachPicture, keyIn, mediaUrl} from '../media/photos.js';
import {
  lockRecordsOf,
  releaseEntries,
  updateEntry,
} from '../pedigree/entries.js';
import {lockParentage} from '../pedigree/links.js';
import {loadEntry, requireEditableEntry} from '../pedigree/pedigrees.js';
import {ownsHorse, requireOwnHorse} from '../visibility/horses.js';
import {applyToEntry, chooseEntry} from './entry.js';
import {breederClaim} from './owners.js';
import {loadHorse} from './read.js';

const CENTRE = 0.5;

const searchNameOf = ({name, registeredName}) =>
  searchName(name, registeredName);

const withYearOfBirth = fields =>
  fields.birthDate
    ? {...fields, birthYear: yearOfDate(fields.birthDate)}
    : fields;

/** A year that has been corrected takes away the date that it came from. */
const birthDateAfter = ({birthDate, birthYear}, before) =>
  birthYear === undefined || birthYear === before.birthYear
    ? birthDate
    : (birthDate ?? null);

/** The columns of `horses` for these fields. Parents and country are stored with its entry. */
async function columnsFor(db, ownerId, fields, before = {}) {
  const {
    photoUrl,
    focusX,
    focusY,
    sireId,
    damId,
    country,
    bredByOwner,
    ...columns
  } = fields;
  // The photo that it has may be a past owner's upload.
  const isSamePhoto =
    photoUrl && mediaUrl(keyIn(photoUrl)) === (before.photoUrl ?? null);
  const photoKey = isSamePhoto
    ? undefined
    : await attachPicture(db, ownerId, photoUrl, {field: 'photoUrl'});
  const focus = photoKey ? CENTRE : undefined;
  return {
    ...columns,
    birthDate: birthDateAfter(fields, before),
    bredByFirstOwner: breederClaim(bredByOwner, before),
    searchName: searchNameOf({...before, ...fields}),
    breedTerms: breedTerms({...before, ...fields}.breed),
    photoKey,
    photoFocusX: focusX ?? focus,
    photoFocusY: focusY ?? focus,
  };
}

/** The place for one more horse in an account's order, if it has room. The caller holds `lockRecordsOf`. */
export async function nextPositionFor(db, ownerId) {
  const {count, position} = await db.one(sql`
    select count(*)::int, coalesce(max(position), 0) + 1 as position
    from horses where owner_id = ${ownerId}`);
  if (count >= MAX_HORSES) {
    throw overLimit(
      `A profile holds ${MAX_HORSES} horses. Delete one to add another.`,
      {code: 'horse_limit'},
    );
  }
  return position;
}

async function insertHorse(db, ownerId, fields) {
  await lockRecordsOf(db, ownerId);
  const position = await nextPositionFor(db, ownerId);
  const pedigreeId = await chooseEntry(db, ownerId, fields);
  const {id} = await db.one(
    sql`insert into horses ${columnsAndValues({...(await columnsFor(db, ownerId, fields)), ownerId, position, pedigreeId})} returning id`,
  );
  return id;
}

export async function createHorse(
  db,
  ownerId,
  {borrowed = [], ownParents, ...sent},
) {
  const fields = withYearOfBirth(sent);
  if (!fields.pedigreeId || (borrowed.length === 0 && !ownParents)) {
    return loadHorse(db, ownerId, await insertHorse(db, ownerId, fields));
  }
  // Added with its own facts and then linked, it has those to return to.
  const linked = ['pedigreeId', 'sireId', 'damId', ...borrowed];
  const [own, link] = [false, true].map(isLinked =>
    Object.fromEntries(
      Object.entries(fields).filter(
        ([name]) => linked.includes(name) === isLinked,
      ),
    ),
  );
  const id = await insertHorse(
    db,
    ownerId,
    withYearOfBirth({...own, ...ownParents}),
  );
  return updateHorse(db, ownerId, id, link);
}

async function holdOwnHorse(db, ownerId, id) {
  await lockRecordsOf(db, ownerId);
  await requireOwnHorse(db, ownerId, id, {hold: 'change'});
}

export async function updateHorse(db, ownerId, id, sent) {
  await holdOwnHorse(db, ownerId, id);
  const before = await loadHorse(db, ownerId, id);
  const changes = await applyToEntry(db, before, withYearOfBirth(sent));
  await updateRow(
    db,
    'horses',
    id,
    await columnsFor(db, ownerId, changes, before),
  );
  if (changes.private === !before.private) {
    await recountReaders(db, {horseId: id});
  }
  return loadHorse(db, ownerId, id);
}

/** Edits a typed entry. A horse's own mirrors the horse, so that is edited instead. */
export async function editEntry(db, userId, id, changes) {
  await lockRecordsOf(db, userId);
  const entry = await requireEditableEntry(db, userId, id);
  if (entry.horseId) {
    const {registeredName} = await loadHorse(db, userId, entry.horseId);
    const {name, ...facts} = changes;
    await updateHorse(db, userId, entry.horseId, {
      ...facts,
      ...(name && {[registeredName ? 'registeredName' : 'name']: name}),
    });
  } else {
    await updateEntry(db, entry, changes);
  }
  return loadEntry(db, userId, id);
}

/** Their events, tags and threads go by their own foreign keys. */
async function deleteHorses(db, condition) {
  await lockParentage(db);
  const entries = await db.all(sql`
    select coalesce(aside.entry_id, h.pedigree_id) as id
    from horses h left join set_aside_entries aside on aside.horse_id = h.id where ${condition}`);
  await db.run(sql`delete from horses h where ${condition}`);
  await releaseEntries(
    db,
    entries.map(({id}) => id),
  );
}

export async function deleteHorse(db, ownerId, id) {
  await holdOwnHorse(db, ownerId, id);
  await recountReaders(db, {horseId: id});
  await deleteHorses(db, sql`h.id = ${id}`);
}

export const deleteHorsesOf = (db, ownerId) =>
  deleteHorses(db, ownsHorse(ownerId, 'h'));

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
