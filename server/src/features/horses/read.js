// Every Horse that leaves the server is made here, so its private fields are
// withheld in one place.
import {raw, sql} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {personJson} from '../accounts/person.js';
import {mediaUrl} from '../media/photos.js';
import {canSeeHorse} from '../visibility/policy.js';

const COLUMNS = {
  id: 'h.id::text',
  ownerId: 'h.owner_id::text',
  name: 'h.name',
  registeredName: 'h.registered_name',
  breed: 'h.breed',
  sex: 'h.sex',
  birthYear: 'h.birth_year',
  colour: 'h.colour',
  heightCm: 'h.height_cm',
  story: 'h.story',
  status: 'h.status',
  conditionScore: 'h.condition_score',
  passportNumber: 'h.passport_number',
  microchipNumber: 'h.microchip_number',
  photoKey: 'h.photo_key',
  focusX: 'h.photo_focus_x',
  focusY: 'h.photo_focus_y',
  width: 'm.width',
  height: 'm.height',
  photoColour: 'm.colour',
  pedigreeId: 'e.id::text',
  entryName: 'e.name',
  source: 'e.source',
  generated: 'e.generated',
  sireId: 'sire.id::text',
  sireName: 'sire.name',
  sireGenerated: 'sire.generated',
  damId: 'dam.id::text',
  damName: 'dam.name',
  damGenerated: 'dam.generated',
};
const FIELDS = Object.keys(COLUMNS);
const eachField = toSql => raw(FIELDS.map(toSql).join());

// The embedded database hands over one JSON array a column far faster than 500 wide rows.
const AS_FIELDS = eachField(field => `${COLUMNS[field]} as "${field}"`);
const AS_ARRAYS = eachField(field => `json_agg("${field}") as "${field}"`);

const toRows = arrays =>
  (arrays.id ?? []).map((_, index) => {
    const row = {};
    FIELDS.forEach(field => (row[field] = arrays[field][index]));
    return row;
  });

const entryOf = (id, name, generated) => id && {id, name, generated};

function toHorse(row, owner, viewerId) {
  const photoUrl = mediaUrl(row.photoKey);
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner,
    name: row.name,
    registeredName: row.registeredName,
    breed: row.breed,
    sex: row.sex,
    birthYear: row.birthYear,
    colour: row.colour,
    heightCm: row.heightCm,
    story: row.story,
    status: row.status,
    photoUrl,
    photo: photoUrl && {
      url: photoUrl,
      width: row.width,
      height: row.height,
      colour: row.photoColour,
      focusX: row.focusX,
      focusY: row.focusY,
    },
    pedigreeId: row.pedigreeId,
    baseEntry:
      row.source === 'base'
        ? entryOf(row.pedigreeId, row.entryName, row.generated)
        : null,
    sireId: row.sireId,
    damId: row.damId,
    sire: entryOf(row.sireId, row.sireName, row.sireGenerated),
    dam: entryOf(row.damId, row.damName, row.damGenerated),
    ...(row.ownerId === viewerId && {
      conditionScore: row.conditionScore,
      passportNumber: row.passportNumber,
      microchipNumber: row.microchipNumber,
    }),
  };
}

// `offset 0` keeps this a lookup; as a join, the planner may read the whole base.
const entry = id =>
  raw(
    `lateral (select id, name, source, generated, sire_id, dam_id from pedigree_entries where id = ${id} offset 0)`,
  );

/** The Horses `h` that meet `condition` and that the viewer may see. A `distinct` aggregate would sort them anew. */
async function selectHorses(db, viewerId, condition, order) {
  const {owners, ...arrays} = await db.one(sql`
    select horse.*, (select json_agg(${personJson('u')}) from users u where u.id = any (owner_ids)) as owners
    from (
      select ${AS_ARRAYS}, array_agg(owner_id) as owner_ids from (
        select h.owner_id, ${AS_FIELDS}
        from (select * from horses h where ${condition} and ${canSeeHorse(viewerId, 'h')} order by ${order}) h
        cross join ${entry('h.pedigree_id')} e
        left join ${entry('e.sire_id')} sire on true
        left join ${entry('e.dam_id')} dam on true
        left join lateral (select * from media where key = h.photo_key offset 0) m on true
        order by ${order}) ordered) horse`);
  const ownerOf = new Map(owners?.map(owner => [owner.id, owner]));
  return toRows(arrays).map(row =>
    toHorse(row, ownerOf.get(row.ownerId), viewerId),
  );
}

/** Those of these horses that the viewer may see, in the order given. */
export const loadHorses = (db, viewerId, ids) =>
  selectHorses(
    db,
    viewerId,
    sql`h.id = any(${ids}::bigint[])`,
    sql`array_position(${ids}::bigint[], h.id)`,
  );

export const loadHorsesOf = (db, viewerId, ownerId) =>
  selectHorses(
    db,
    viewerId,
    sql`h.owner_id = ${ownerId}`,
    sql`h.position, h.id`,
  );

/** The Horse as the viewer sees it, or 404. */
export const requireVisibleHorse = async (db, viewerId, horseId) =>
  found((await loadHorses(db, viewerId, [horseId]))[0], 'horse');

/** The Horse with its private fields; 403 for another's, 404 for one that the viewer cannot see. */
export async function requireOwnHorse(db, viewerId, horseId) {
  const horse = await requireVisibleHorse(db, viewerId, horseId);
  if (horse.ownerId !== viewerId) {
    throw forbidden('Only the horse’s owner can do this.');
  }
  return horse;
}
