// Whose a horse is. Who may see it, and every right to it, is built on these.
import {raw, sql} from '../../db/sql.js';

/** Edit, delete, tag and reorder it, read its private fields, and ask about its health. */
export const ownsHorse = (viewerId, horse) =>
  sql`${raw(horse)}.owner_id = ${viewerId}`;

/** Look after it: read and write its calendar, save rides to it, and see it while it is private. */
export const keepsHorse = ownsHorse;
