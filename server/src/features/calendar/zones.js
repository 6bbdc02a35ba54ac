// Asking `Intl` for an offset takes microseconds, and a calendar asks thousands
// of times. So each zone's year is scanned once for its clock changes.
import {tzOffset} from '@date-fns/tz';
import {invalid} from '../../errors.js';
import {UNKNOWN_TIME_ZONE, offsetFrom} from '../../rules.js';

const MINUTE_MS = 60_000;
const SCAN_STEP_MS = 7 * 24 * 60 * MINUTE_MS;
const YEARS_SENT_AHEAD = 10;

const scanned = new Map();
const yearOf = time => new Date(time).getUTCFullYear();

// The library's `tzScan` finds only the hour, which is wrong in Adelaide, and
// misses two changes in one month, as in Cairo in 2010.
function scanYear(zone, year) {
  const read = ms => Math.round(tzOffset(zone, new Date(ms)) * MINUTE_MS);
  const end = Date.UTC(year + 1, 0);
  let at = Date.UTC(year, 0);
  const changes = [[at, read(at)]];
  while (at < end) {
    const [, offset] = changes.at(-1);
    let ahead = Math.min(at + SCAN_STEP_MS, end);
    if (read(ahead) !== offset) {
      while (ahead - at > MINUTE_MS) {
        const middle =
          at + Math.floor((ahead - at) / 2 / MINUTE_MS) * MINUTE_MS;
        [at, ahead] = read(middle) === offset ? [middle, ahead] : [at, middle];
      }
      changes.push([ahead, read(ahead)]);
    }
    at = ahead;
  }
  return changes;
}

function changesIn(timeZone, year) {
  const zone = timeZone.toLowerCase();
  const key = `${zone} ${year}`;
  if (!scanned.has(key)) {
    scanned.set(key, scanYear(zone, year));
  }
  return scanned.get(key);
}

export const offsetAt = (timeZone, ms) =>
  offsetFrom(changesIn(timeZone, yearOf(ms)), ms);

export function requireTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}) && timeZone;
  } catch {
    throw invalid('timeZone', UNKNOWN_TIME_ZONE);
  }
}

/** The clock changes that a phone needs to work out repeats from `firstYear` on. */
export async function clockChanges(timeZone, firstYear, giveWay) {
  const lastYear = Math.max(firstYear, yearOf(Date.now())) + YEARS_SENT_AHEAD;
  const changes = [];
  for (let year = firstYear; year <= lastYear; year += 1) {
    changes.push(...changesIn(timeZone, year));
    // A first scan of many years must not hold up other requests.
    await giveWay();
  }
  return changes.filter(
    ([, offset], index) => offset !== changes[index - 1]?.[1],
  );
}
