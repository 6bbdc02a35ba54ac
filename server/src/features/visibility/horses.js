// Who may do what with a horse. Seeing it is in `policy.js`; each right here
// is a condition on the horse's row. Arguments after the viewer are SQL names.
import {raw, sql} from '../../db/sql.js';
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

/** Read the rights again afterwards: a statement that waited for a row still sees the sharers as they were. */
export const holdHorses = (db, horseIds, condition, hold) =>
  db.run(
    sql`select from horses h where id = any(${horseIds}::bigint[]) and ${condition} order by id ${HOLDS[hold]}`,
  );

/** `{id, ownerId, canEdit, canKeep}` of those of these horses that the viewer may see. */
export async function findHorseRights(db, viewerId, horseIds, {hold} = {}) {
  if (hold) {
    await holdHorses(db, horseIds, canSeeHorse(viewerId, 'h'), hold);
  }
  return db.all(sql`
    select id, owner_id, ${horseRights(viewerId, 'h')} from horses h
    where id = any(${horseIds}::bigint[]) and ${canSeeHorse(viewerId, 'h')}
    order by id`);
}

/** The viewer's rights to one horse, or 404. */
export const requireVisibleHorse = async (db, viewerId, horseId, options) =>
  found((await findHorseRights(db, viewerId, [horseId], options))[0], 'horse');

const requireRight =
  (right, refusal) => async (db, viewerId, horseId, options) => {
    const horse = await requireVisibleHorse(db, viewerId, horseId, options);
    if (!horse[right]) {
      throw forbidden(refusal);
    }
    return horse;
  };

/** As `requireVisibleHorse`, and 403 unless `ownsHorse`. */
export const requireOwnHorse = requireRight(
  'canEdit',
  'Only the horse’s owner can do this.',
);

/** As `requireVisibleHorse`, and 403 unless `keepsHorse`. */
export const requireKeptHorse = requireRight(
  'canKeep',
  'Only the horse’s owner and sharers can do this.',
);
