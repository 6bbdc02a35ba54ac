import {sql} from '../../db/sql.js';
import {batchesOf, jsonFile} from '../export/parts.js';
import {writeGpx} from './gpx.js';
import {FIGURES, routeOf} from './rides.js';

const ridesOf = userId => sql`
  select ${FIGURES}, 'rides/' || to_char(started_at at time zone 'UTC', 'YYYY-MM-DD') || '-' || id || '.gpx' as file
  from rides where user_id = ${userId}`;

async function* gpxFiles({db, userId}) {
  for await (const rides of batchesOf(db, ridesOf(userId))) {
    for (const {id, file, horseName, startedAt} of rides) {
      const {points} = await routeOf(db, id, {withPoints: true});
      const name = horseName ? `Ride on ${horseName}` : 'Ride';
      yield {name: file, content: writeGpx({name, startedAt, points})};
    }
  }
}

export const inExport = [
  jsonFile({name: 'rides.json', about: 'Your rides’ figures', rows: ridesOf}),
  {name: 'rides/', about: 'Each ride’s route, as GPX', files: gpxFiles},
];
