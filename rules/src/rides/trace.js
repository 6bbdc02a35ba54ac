import polyline from '@mapbox/polyline';
import {NO_PROGRESS, addStep, metresBetween} from './distance.js';

/** Points enough for a map, and for a thumbnail in a list. */
export const TRACE_POINTS = 1500;
export const OUTLINE_POINTS = 80;

/** The ends of the steps that count, each with the distance measured up to it. */
function measuredPoints(points) {
  if (points.length === 1) {
    return [{point: points[0], distanceM: 0}];
  }
  const stretches = [];
  let totals = NO_PROGRESS;
  points.forEach((point, index) => {
    const from = points[index - 1];
    const next = addStep(totals, from, point);
    if (next !== totals) {
      if (stretches.at(-1)?.at(-1).point !== from) {
        stretches.push([{point: from, distanceM: totals.distanceM}]);
      }
      stretches.at(-1).push({point, distanceM: next.distanceM});
      totals = next;
    }
  });
  // A stray fix that is given twice makes a stretch of no length.
  const ridden = stretches.filter(
    stretch => stretch.at(-1).distanceM > stretch[0].distanceM,
  );
  return (ridden.length > 0 ? ridden : stretches).flat();
}

// A stroke that stands for many steps may pass over a few that were left out.
const isMostlyMeasured = (from, to) =>
  from.point.segment === to.point.segment &&
  to.distanceM - from.distanceM >= metresBetween(from.point, to.point) / 2;

/**
 * A ride's lines for drawing, each a list of `[lat, lng]`, from at most `limit`
 * evenly spread points. What the distance leaves out is not drawn.
 */
export const sampleTrace = (points, limit) => {
  const measured = measuredPoints(points);
  const count = Math.min(measured.length, limit);
  const stride = count > 1 ? (measured.length - 1) / (count - 1) : 0;
  const lines = [];
  let previous;
  for (let index = 0; index < count; index += 1) {
    const current = measured[Math.round(index * stride)];
    if (!previous || !isMostlyMeasured(previous, current)) {
      lines.push([]);
    }
    lines.at(-1).push([current.point.lat, current.point.lng]);
    previous = current;
  }
  return lines;
};

/** Lines travel and are stored as encoded polylines. */
export const encodeTrace = lines => lines.map(line => polyline.encode(line));
export const decodeTrace = lines => lines.map(line => polyline.decode(line));
