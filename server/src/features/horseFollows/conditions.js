// What other features' queries ask about follows of horses. A follow of a horse
// that has gone private is kept, but shows and brings nothing meanwhile.
import {raw, sql} from '../../db/sql.js';
import {canSeeHorseId} from '../visibility/horses.js';
import {notBlocked} from '../visibility/policy.js';

export const followsHorse = (viewerId, column) => sql`
  exists (select from horse_follows where horse_id = ${raw(column)} and follower_id = ${viewerId})`;

export const horseFollowerCount = (viewerId, horse) => sql`
  (select count(*)::int from horse_follows
    where horse_id = ${raw(horse)}.id and ${notBlocked(viewerId, 'follower_id')})`;

/** For `from`: an account's follows of the horses that the viewer can see. */
export const visibleHorseFollows = (viewerId, userId) =>
  sql`horse_follows where follower_id = ${userId} and ${canSeeHorseId(viewerId, sql`horse_id`)}`;
