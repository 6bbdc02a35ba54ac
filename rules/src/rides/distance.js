const EARTH_RADIUS_M = 6_371_000;
const MAX_ACCURACY_M = 30;
const MAX_SPEED_MPS = 70 / 3.6;
const HALT_SPEED_MPS = 0.5;
const HALT_RADIUS_M = 10;
const GOOD_ACCURACY_M = 5;
// One fix in three lies outside its stated accuracy, and a halt has thousands.
const WANDER_PER_METRE = 5;

// Points here are `{lat, lng, t, speed?, accuracy?, segment}`, with `t` in milliseconds.

const radians = degrees => (degrees * Math.PI) / 180;

export const metresBetween = (from, to) => {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** iOS marks a fix that it does not trust with a negative accuracy. */
export const isAccurate = ({accuracy = 0}) =>
  accuracy >= 0 && accuracy <= MAX_ACCURACY_M;

const haltRadius = (...fixes) => {
  const worst = Math.max(
    GOOD_ACCURACY_M,
    ...fixes.map(fix => fix.accuracy ?? 0),
  );
  return HALT_RADIUS_M + WANDER_PER_METRE * (worst - GOOD_ACCURACY_M);
};

/**
 * Whether a fix is only the position wandering at a halt. A low speed alone
 * does not tell: some phones report 0, or nothing, when they don't know it.
 */
export const isHaltJitter = (lastStored, fix) =>
  lastStored?.segment === fix.segment &&
  (fix.speed ?? 0) < HALT_SPEED_MPS &&
  metresBetween(lastStored, fix) <= haltRadius(lastStored, fix);

export const NO_PROGRESS = {distanceM: 0, movingSec: 0};

/** The totals after one more step. A pause, or a jump over 70 km/h, gives `totals` itself. */
export const addStep = (totals, from, to) => {
  if (!from || from.segment !== to.segment) {
    return totals;
  }
  const metres = metresBetween(from, to);
  const seconds = (to.t - from.t) / 1000;
  if (metres > seconds * MAX_SPEED_MPS) {
    return totals;
  }
  const moving = metres >= seconds * HALT_SPEED_MPS;
  return {
    distanceM: totals.distanceM + metres,
    movingSec: totals.movingSec + (moving ? seconds : 0),
  };
};

export const measureRide = points =>
  points.reduce(
    (totals, point, index) => addStep(totals, points[index - 1], point),
    NO_PROGRESS,
  );
