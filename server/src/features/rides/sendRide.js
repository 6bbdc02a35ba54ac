import {createGunzip} from 'node:zlib';
import {takeHeavyTurn} from '../../http/heavyTurn.js';
import {jsonObject} from '../../http/JsonText.js';
import {sendJsonChunks} from '../../http/sendJson.js';
import {routeOf} from './rides.js';

// The points are megabytes of JSON already, and are never whole in memory.
async function* jsonWithPoints({points, ...ride}) {
  yield Buffer.from(`${JSON.stringify(ride).slice(0, -1)},"points":`);
  yield* points
    ? createGunzip({chunkSize: 256 * 1024}).end(points)
    : [Buffer.from('[]')];
  yield Buffer.from('}');
}

/** A route's `send`: the ride, with where it went. */
export async function sendRide(response, figures, {db, query}) {
  const withPoints = query.points === 'all';
  if (withPoints) {
    await takeHeavyTurn(response);
  }
  const ride = {...figures, ...(await routeOf(db, figures.id, {withPoints}))};
  await (withPoints
    ? sendJsonChunks(response, jsonWithPoints(ride))
    : jsonObject(ride).send(response));
}
