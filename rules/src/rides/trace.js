import polyline from '@mapbox/polyline';

/** Points enough for a map, and for a thumbnail in a list. */
export const TRACE_POINTS = 1500;
export const OUTLINE_POINTS = 80;

/**
 * A ride's lines for drawing: one list of `[lat, lng]` a segment, from at most
 * `limit` evenly spread points. Its cost does not grow with the ride.
 */
export const sampleTrace = (points, limit) => {
  const count = Math.min(points.length, limit);
  const stride = count > 1 ? (points.length - 1) / (count - 1) : 0;
  const lines = [];
  let previous;
  for (let index = 0; index < count; index += 1) {
    const point = points[Math.round(index * stride)];
    if (!previous || previous.segment !== point.segment) {
      lines.push([]);
    }
    lines.at(-1).push([point.lat, point.lng]);
    previous = point;
  }
  return lines;
};

/** Lines travel and are stored as encoded polylines. */
export const encodeTrace = lines => lines.map(line => polyline.encode(line));
export const decodeTrace = lines => lines.map(line => polyline.decode(line));
