// Whose a horse is. Who may see it, and every right to it, is built on these.
import {raw, sql} from '../../db/sql.js';

/** Edit, delete, tag and reorder it, read its private fields, and ask about its health. */
export const ownsHorse = (viewerId, horse) =>
  sql`${raw(horse)}.owner_id = ${viewerId}`;

// An array, so that the database reads it once and can still use its indexes on `horses`.
const hasShare = status => (viewerId, horse) => sql`
  ${raw(horse)}.id = any (array(
    select share.horse_id from horse_sharers share
    where share.user_id = ${viewerId} and share.status = '${raw(status)}'))`;

export const sharesHorse = hasShare('accepted');

/** The viewer may then see the horse's name and photo, even if it is private. */
export const isInvitedTo = hasShare('invited');

export const onceSharedHorse = hasShare('ended');

/** Look after it: read and write its calendar, save rides to it, and see it while it is private. */
export const keepsHorse = (viewerId, horse) =>
  sql`(${ownsHorse(viewerId, horse)} or ${sharesHorse(viewerId, horse)})`;

export const onceOwnedHorse = (viewerId, horseId) => sql`
  exists (select from past_owners where user_id = ${viewerId} and horse_id = ${horseId})`;
