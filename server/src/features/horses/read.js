// Every Horse that leaves the server is made here, so its private fields are
// withheld in one place.
import {raw, sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {findVisiblePerson, personColumns} from '../accounts/person.js';
import {followsHorse, horseFollowerCount} from '../horseFollows/conditions.js';
import {horsePhotoJson} from '../media/photos.js';
import {horseRights} from '../visibility/horses.js';
import {canSeeHorse, entryName, isPrivateEntry} from '../visibility/policy.js';
import {ownerColumns, ownersOf} from './owners.js';
import {unlinkedJson} from './setAside.js';

const parentIn = (row, role) =>
  row[`${role}Id`] && {
    id: row[`${role}Id`],
    name: row[`${role}Name`],
    generated: row[`${role}Generated`],
    private: row[`${role}Private`],
    withheld: row[`${role}Withheld`],
  };

function toHorse(row, owner) {
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    registeredName: row.registeredName,
    breed: row.breed,
    sex: row.sex,
    birthYear: row.birthYear,
    birthMonth: row.birthMonth,
    colour: row.colour,
    heightCm: row.heightCm,
    story: row.story,
    status: row.status,
    private: row.private,
    following: row.following,
    followerCount: row.followerCount,
    photoUrl: row.photo?.url ?? null,
    photo: row.photo,
    pedigreeId: row.pedigreeId,
    baseEntry: row.baseName && {
      id: row.pedigreeId,
      name: row.baseName,
      generated: row.generated,
      private: false,
      withheld: false,
    },
    sireId: row.sireId,
    damId: row.damId,
    sire: parentIn(row, 'sire'),
    dam: parentIn(row, 'dam'),
    ...ownersOf(row, owner),
    canEdit: row.canEdit,
    canKeep: row.canKeep,
    ...(row.canKeep && {birthDate: row.birthDate}),
    ...(row.canEdit && {
      conditionScore: row.conditionScore,
      passportNumber: row.passportNumber,
      microchipNumber: row.microchipNumber,
      unlinked: row.unlinked,
    }),
  };
}

const parentColumns = (viewerId, role) => sql`
  e.${raw(role)}_id, ${entryName(viewerId, role)} as ${raw(role)}_name,
  ${raw(role)}.generated as ${raw(role)}_generated, ${raw(role)}.private as ${raw(role)}_private,
  ${isPrivateEntry(viewerId, role)} as ${raw(role)}_withheld`;

/**
 * The rows of the horses `h` that meet `condition` and that the viewer may
 * see. Sorted before the joins, the rows stream out as they are made.
 */
const selectHorses = (db, viewerId, condition, order) =>
  db.all(sql`
    select h.id, h.owner_id, h.name, h.registered_name, h.breed, h.sex, h.birth_year, h.colour, h.height_cm,
      h.story, h.status, h.private, h.condition_score, h.passport_number, h.microchip_number,
      to_char(h.birth_date, 'YYYY-MM-DD') as birth_date, extract(month from h.birth_date)::int as birth_month,
      ${horsePhotoJson('h')} as photo,
      ${followsHorse(viewerId, 'h.id')} as following, ${horseFollowerCount(viewerId, 'h')} as follower_count,
      h.pedigree_id, case when e.source = 'base' then e.name end as base_name, e.generated,
      case when e.source = 'base' then ${unlinkedJson} end as unlinked,
      ${parentColumns(viewerId, 'sire')}, ${parentColumns(viewerId, 'dam')}, ${horseRights(viewerId, 'h')},
      ${ownerColumns(viewerId)}
    from (select * from horses h where ${condition} and ${canSeeHorse(viewerId, 'h')} order by ${order}) h
    join pedigree_entries e on e.id = h.pedigree_id
    left join pedigree_entries sire on sire.id = e.sire_id
    left join pedigree_entries dam on dam.id = e.dam_id
    order by ${order}`);

/** Those of these horses that the viewer may see, in the order given. */
export async function loadHorses(db, viewerId, ids) {
  const rows = await selectHorses(
    db,
    viewerId,
    sql`h.id = any(${ids}::bigint[])`,
    sql`array_position(${ids}::bigint[], h.id)`,
  );
  const owners = await db.all(
    sql`select ${personColumns('u')} from users u where id = any(${rows.map(({ownerId}) => ownerId)}::bigint[])`,
  );
  return rows.map(row => {
    const owner = owners.find(({id}) => id === row.ownerId);
    return {...toHorse(row, owner), owner};
  });
}

/** All of an account's horses, with their owner given once. */
export async function listHorsesOf(db, viewerId, ownerId) {
  const owner = found(
    await findVisiblePerson(db, viewerId, ownerId),
    'profile',
  );
  const rows = await selectHorses(
    db,
    viewerId,
    sql`h.owner_id = ${ownerId}`,
    sql`h.position, h.id`,
  );
  return {owner, items: rows.map(row => toHorse(row, owner)), nextCursor: null};
}

/** The Horse as the viewer sees it, or 404. */
export const loadHorse = async (db, viewerId, horseId) =>
  found((await loadHorses(db, viewerId, [horseId]))[0], 'horse');
