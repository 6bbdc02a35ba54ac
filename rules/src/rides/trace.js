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
