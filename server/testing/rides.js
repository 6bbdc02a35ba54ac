const DEGREES_A_METRE = 180 / (Math.PI * 6_371_000);
const TROT_MPS = 4;

/** The latitude so many metres north of where test rides begin. */
export const latitudeAt = metres => 51 + metres * DEGREES_A_METRE;

/** Points as a phone sends them: one a second, 4 m apart. */
export const trotNorth = (count, start = Date.UTC(2026, 2, 2, 9)) =>
  Array.from({length: count}, (_, second) => ({
    lat: Number(latitudeAt(second * TROT_MPS).toFixed(7)),
    lng: -1.2345678,
    t: new Date(start + second * 1000).toISOString(),
    speed: TROT_MPS,
    accuracy: 4.7,
    segment: 0,
  }));

export const rideOf = (points, changes) => ({
  startedAt: points[0].t,
  endedAt: points.at(-1).t,
  points,
  ...changes,
});
