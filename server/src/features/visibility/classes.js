import {sql} from '../../db/sql.js';
import {canSeeUser} from './policy.js';

/**
 * The class `c` of the trainer `u`. Those who booked it still see it once the
 * trainer is deleted or hidden, though not after a block, nor with its title erased.
 */
export const canSeeClass = viewerId => sql`
  (${canSeeUser(viewerId, 'u')} or (u.deleted or u.hidden) and c.title <> ''
    and exists (select from registrations where user_id = ${viewerId} and class_id = c.id)
    and not exists (select from blocks
      where (blocker_id, blocked_id) in ((${viewerId}, u.id), (u.id, ${viewerId}))))`;
