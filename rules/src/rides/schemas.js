import {z} from 'zod';
import {idSchema, instantSchema, wholeNumber} from '../common/fields.js';

export const MAX_RIDE_POINTS = 100_000;
export const MAX_RIDE_BYTES = 16 * 1024 * 1024;
export const TOO_MANY_POINTS = 'A ride can hold up to 100,000 points.';

// Points carry the satellites' time, and a ride's ends the phone's.
const CLOCK_SLACK_MS = 24 * 60 * 60 * 1000;

const between = (min, max, error) =>
  z.number({error}).min(min, error).max(max, error);

export const ridePointSchema = z.object(
  {
    lat: between(-90, 90, 'A latitude is a number from -90 to 90.'),
    lng: between(-180, 180, 'A longitude is a number from -180 to 180.'),
    t: z.iso.datetime({
      offset: true,
      error: 'Give the point’s time, such as 2027-03-02T09:00:00Z.',
    }),
    speed: between(-1, 1e6, 'Give a speed in metres a second.').nullish(),
    accuracy: between(0, 1e8, 'Give an accuracy in metres.').nullish(),
    segment: wholeNumber(0, MAX_RIDE_POINTS).nullish(),
  },
  {error: 'A point is an object with lat, lng and t.'},
);

export const readPoint = ({lat, lng, t, speed, accuracy, segment}) => ({
  lat,
  lng,
  t: Date.parse(t),
  // iOS gives -1 for a speed that it does not know.
  speed: speed === null || speed < 0 ? undefined : speed,
  accuracy: accuracy ?? undefined,
  segment: segment ?? 0,
});

const orderProblem = (point, previous, {start, end}) => {
  if (point.t < start - CLOCK_SLACK_MS || point.t > end + CLOCK_SLACK_MS) {
    return ['t', 'This point’s time is outside the ride.'];
  }
  if (point.t < previous?.t) {
    return ['t', 'Points must be in time order.'];
  }
  if (point.segment < previous?.segment) {
    return ['segment', 'A segment cannot be lower than the one before it.'];
  }
};

/** Stops at the first problem: a list of every one could outweigh the ride. */
const readRide = (ride, context) => {
  const refuse = (path, message) => {
    context.addIssue({code: 'custom', path, message});
    return z.NEVER;
  };
  const start = Date.parse(ride.startedAt);
  const end = Date.parse(ride.endedAt);
  if (end < start) {
    return refuse(['endedAt'], 'A ride cannot end before it starts.');
  }
  const spanSec = (end - start) / 1000;
  if (ride.durationSec > Math.ceil(spanSec)) {
    return refuse(['durationSec'], 'This is longer than the ride itself.');
  }

  const points = [];
  for (const [index, input] of ride.points.entries()) {
    const {data, error} = ridePointSchema.safeParse(input);
    if (error) {
      const [{path, message}] = error.issues;
      return refuse(['points', index, ...path], message);
    }
    const point = readPoint(data);
    const problem = orderProblem(point, points.at(-1), {start, end});
    if (problem) {
      return refuse(['points', index, problem[0]], problem[1]);
    }
    points.push(point);
  }
  return {
    ...ride,
    durationSec: Math.round(ride.durationSec ?? spanSec),
    points,
  };
};

/** A ride as sent; it comes out with its points' times in milliseconds. */
export const newRideSchema = z
  .object({
    horseId: idSchema.nullish(),
    startedAt: instantSchema,
    endedAt: instantSchema,
    durationSec: between(0, 1e10, 'Give a time in seconds.')
      .nullish()
      .describe('Time on the clock, without pauses. Default: start to end.'),
    points: z
      .array(z.unknown(), {
        error: 'Give the ride’s points as a list, which may be empty.',
      })
      .max(MAX_RIDE_POINTS, TOO_MANY_POINTS)
      .describe('RidePoint objects, in time order.'),
  })
  .transform(readRide);

export const rideChangesSchema = z.object({
  horseId: idSchema
    .nullable()
    .describe('One of your horses, or null for none.'),
});

/** The form in which a point travels. */
export const writePoint = point => ({
  ...point,
  t: new Date(point.t).toISOString(),
});
