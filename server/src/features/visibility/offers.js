import {raw, sql} from '../../db/sql.js';

export const isOpenOffer = offer => raw(`${offer}.expires_at > now()`);

/** The viewer may then see the horse's name and photo, even if it is private. */
export const isOfferedTo = (viewerId, horse) => sql`
  exists (select from horse_offers o
    where o.horse_id = ${raw(horse)}.id and o.buyer_id = ${viewerId} and ${isOpenOffer('o')})`;
