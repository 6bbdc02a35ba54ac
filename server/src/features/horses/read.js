// Every Horse that leaves the server is made here, so its private fields are
// withheld in one place.
import {sql} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {personColumns} from '../accounts/person.js';
import {mediaUrl} from '../media/photos.js';
import {canSeeHorse} from '../visibility/policy.js';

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

/** The Horses `h` that meet `condition` and that the viewer may see. */
async function selectHorses(db, viewerId, condition, order) {
  // As one JSON value, which the embedded database hands over far faster than 500 wide rows.
  const {rows} = await db.one(sql`
    select coalesce(json_agg(horse), '[]') as rows from (
      select h.id::text, h.owner_id::text as "ownerId", h.name, h.registered_name as "registeredName",
        h.breed, h.sex, h.birth_year as "birthYear", h.colour, h.height_cm as "heightCm", h.story, h.status,
        h.condition_score as "conditionScore", h.passport_number as "passportNumber",
        h.microchip_number as "microchipNumber", h.photo_key as "photoKey", h.photo_focus_x as "focusX",
        h.photo_focus_y as "focusY", m.width, m.height, m.colour as "photoColour",
        e.id::text as "pedigreeId", e.name as "entryName", e.source, e.generated,
        sire.id::text as "sireId", sire.name as "sireName", sire.generated as "sireGenerated",
        dam.id::text as "damId", dam.name as "damName", dam.generated as "damGenerated"
      from horses h
      join pedigree_entries e on e.id = h.pedigree_id
      left join pedigree_entries sire on sire.id = e.sire_id
      left join pedigree_entries dam on dam.id = e.dam_id
      left join media m on m.key = h.photo_key
      where ${condition} and ${canSeeHorse(viewerId, 'h')}
      order by ${order}) horse`);
  const owners = await db.all(sql`
    select ${personColumns('u')} from users u
    where u.id = any(${[...new Set(rows.map(row => row.ownerId))]}::bigint[])`);
  return rows.map(row =>
    toHorse(
      row,
      owners.find(({id}) => id === row.ownerId),
      viewerId,
    ),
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
