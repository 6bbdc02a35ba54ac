import {sql} from '../../db/sql.js';
import {worker} from './worker.js';

// Other chores, and a server that is stopping, wait for a round to end.
const ROUND_MS = 3000;

/** Draws the lines of rides anew from their points, where a migration has asked for it. */
export async function redrawRides({db}) {
  const endsAt = Date.now() + ROUND_MS;
  while (Date.now() < endsAt) {
    const ride = await db.one(
      sql`select id, points from rides where lines_outdated order by id desc limit 1`,
    );
    if (!ride) {
      return;
    }
    const {outline, trace} = await worker.run(ride.points, {
      name: 'drawStored',
    });
    await db.run(sql`
      update rides set outline = ${outline}, trace = ${trace}, lines_outdated = false
      where id = ${ride.id}`);
  }
}
