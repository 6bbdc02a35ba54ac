// Who may do what with a horse. Seeing it is in `policy.js`; each right here
// is a condition on the horse's row. Arguments after the viewer are SQL names.
import {empty, raw, sql} from '../../db/sql.js';
import {forbidden, found} from '../../errors.js';
import {keepsHorse, ownsHorse} from './keepers.js';
import {canSeeHorse} from './policy.js';

export {keepsHorse, ownsHorse};

/** A horse's own entry is its owner's, a typed one its typist's, and the base nobody's. */
export const canEditEntry = (viewerId, entry) => sql`
  (${raw(entry)}.source = 'user' and coalesce(
    (select ${ownsHorse(viewerId, 'h')} from horses h where h.pedigree_id = ${raw(entry)}.id),
    ${raw(entry)}.creator_id = ${viewerId}, false))`;

/** Someone who is not signed in could see it, so its photo needs no more than its address. */
export const isPublicHorse = horse => canSeeHorse(null, horse);

/** `canSeeHorse` by one lookup, for an id or the SQL of one. */
export const canSeeHorseId = (viewerId, id) =>
  sql`(select ${canSeeHorse(viewerId, 'h')} from horses h where h.id = ${id})`;

/** What a Horse tells the viewer of their rights. */
export const horseRights = (viewerId, horse) => sql`
  ${ownsHorse(viewerId, horse)} as can_edit, ${keepsHorse(viewerId, horse)} as can_keep`;

// A write that relies on a right holds the row for `use`, so that the horse
// stays as it was found. One that alters the horse holds it for `change`.
const HOLDS = {use: sql`for key share`, change: sql`for update`};

/** `{id, ownerId, canEdit, canKeep}` of those of these horses that the viewer may see. */
export const findHorseRights = (db, viewerId, horseIds, {hold} = {}) =>
  db.all(sql`
    select id, owner_id, ${horseRights(viewerId, 'h')} from horses h
    where id = any(${horseIds}::bigint[]) and ${canSeeHorse(viewerId, 'h')}
    order by id ${HOLDS[hold] ?? empty}`);

/** The viewer's rights to one horse, or 404. */
export const requireVisibleHorse = async (db, viewerId, horseId, options) =>
  found((await findHorseRights(db, viewerId, [horseId], options))[0], 'horse');

const requireRight = right => async (db, viewerId, horseId, options) => {
  const horse = await requireVisibleHorse(db, viewerId, horseId, options);
  if (!horse[right]) {
    throw forbidden('Only the horse’s owner can do this.');
  }
  return horse;
};

/** As `requireVisibleHorse`, and 403 unless `ownsHorse`. */
export const requireOwnHorse = requireRight('canEdit');

/** As `requireVisibleHorse`, and 403 unless `keepsHorse`. */
export const requireKeptHorse = requireRight('canKeep');
