import {promisify} from 'node:util';
import zlib from 'node:zlib';
import {hashOfBody, parse} from '../../http/parse.js';
import {
  OUTLINE_POINTS,
  TRACE_POINTS,
  encodeTrace,
  isAccurate,
  measureRide,
  newRideSchema,
  sampleTrace,
  writePoint,
} from '../../rules.js';

const gzip = promisify(zlib.gzip);

export const linesOf = points => ({
  outline: encodeTrace(sampleTrace(points, OUTLINE_POINTS)),
  trace: encodeTrace(sampleTrace(points, TRACE_POINTS)),
});

/** The columns that follow from a ride's points, and their size as JSON. */
export async function digestPoints(sentPoints) {
  const points = sentPoints.filter(isAccurate);
  const {distanceM, movingSec} = measureRide(points);
  const json = JSON.stringify(points.map(writePoint));
  return {
    bytes: json.length,
    distanceM,
    movingSec: Math.round(movingSec),
    ...linesOf(points),
    points: await gzip(json, {level: zlib.constants.Z_BEST_SPEED}),
  };
}

/** A ride as sent, checked and made small: its own fields, what its points give, and its hash if wanted. */
export async function digestRide(sent, {withHash}) {
  const parsed = parse(newRideSchema, sent);
  const {points, ...ride} = parsed;
  return {
    ride,
    measured: await digestPoints(points),
    hash: withHash ? hashOfBody(parsed) : undefined,
  };
}
