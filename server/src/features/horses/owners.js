// Who has owned a horse, and whether the first of them bred it.
import {sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {canSeeUser} from '../visibility/policy.js';

const NAMELESS = {id: null, handle: null, displayName: null};

const named = sql`json_build_object('id', u.id::text, 'handle', u.handle, 'displayName', u.display_name)`;

const yearOf = time => sql`extract(year from ${time} at time zone 'UTC')::int`;

const pastOwners = viewerId => sql`(
  select json_agg(json_build_object(
    'name', (select ${named} from users u
      where u.id = past.user_id and not past.name_hidden and ${canSeeUser(viewerId, 'u')}),
    'isOwnerAgain', past.user_id = h.owner_id,
    'fromYear', ${yearOf(sql`past.owned_from`)}, 'toYear', ${yearOf(sql`past.owned_until`)}) order by past.id)
  from past_owners past where past.horse_id = h.id)`;

/** Of the horse `h`, for `ownersOf`. */
export const ownerColumns = viewerId => sql`
  h.bred_by_first_owner,  ${yearOf(sql`coalesce(h.owned_since, h.created_at)`)} as owner_year,
  case when h.owned_since is not null then ${pastOwners(viewerId)} end as past_owners`;

/** A Horse's `owners`, `bredBy` and `bredByOwner`. */
export function ownersOf(row, {id, handle, displayName}) {
  const past = row.pastOwners ?? [];
  const owners = [
    ...past.map(({name, fromYear, toYear}) => ({
      ...(name ?? NAMELESS),
      fromYear,
      toYear,
    })),
    {id, handle, displayName, fromYear: row.ownerYear, toYear: null},
  ];
  const [first] = owners;
  if (!row.bredByFirstOwner) {
    return {owners, bredBy: null, bredByOwner: false};
  }
  first.fromYear = Math.min(first.fromYear, row.birthYear ?? Infinity);
  const bredByOwner = past.length === 0 || Boolean(past[0].isOwnerAgain);
  return {owners, bredBy: first, bredByOwner};
}

/** What to store for a `bredByOwner` sent for the horse `before`. A handover settles it for good. */
export function breederClaim(bredByOwner, before) {
  if (!before.owners || before.owners.length === 1) {
    return bredByOwner;
  }
  if (bredByOwner !== undefined && bredByOwner !== before.bredByOwner) {
    throw conflict(
      'Who bred a horse cannot be changed once it has been handed over.',
      {field: 'bredByOwner'},
    );
  }
  return undefined;
}
