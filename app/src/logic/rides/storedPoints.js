// A ride's points on the phone. They are kept in chunks, so that storing one
// more rewrites a few kilobytes however long the ride is.
const CHUNK_POINTS = 100;

const prefixOf = rideId => `ride:${rideId}:`;

/** Stores `points` from the index `from` on. */
export async function storePoints(storage, rideId, points, from) {
  const first = Math.floor(from / CHUNK_POINTS) * CHUNK_POINTS;
  for (let start = first; start < points.length; start += CHUNK_POINTS) {
    await storage.kept.set(prefixOf(rideId) + start, {
      start,
      points: points.slice(start, start + CHUNK_POINTS),
    });
  }
}

export async function readPoints(storage, rideId) {
  const entries = await storage.kept.entries(prefixOf(rideId));
  return entries
    .map(([, chunk]) => chunk)
    .sort((a, b) => a.start - b.start)
    .flatMap(chunk => chunk.points);
}

export const removePoints = (storage, rideId) =>
  storage.kept.clear(prefixOf(rideId));
