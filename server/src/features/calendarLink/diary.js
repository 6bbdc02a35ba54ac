// The diary as a subscribed calendar shows it: titles, horses and times only.
import {sql} from '../../db/sql.js';
import {
  addMs,
  isPastHorse,
  occurrencesBetween,
  visitEntries,
} from '../../rules.js';
import {givingWay} from '../../turns.js';
import {loadEvents} from '../calendar/store.js';
import {offsetAt} from '../calendar/zones.js';
import {listDiaryClasses} from '../classes/read.js';
import {keepsHorse} from '../visibility/horses.js';

const MINUTE_MS = 60_000;
const AHEAD_MS = 730 * 24 * 60 * MINUTE_MS;
const TIMES_FURTHER_AHEAD_THAN_BACK = 4;
const MOST_NAMES = 4;
export const MOST_DATES = 10_000;

/** Collects the `MOST_DATES` nearest to `now`. Its `range` narrows once it is full. */
function nearestTo(now) {
  const kept = [];
  const rangeOf = reach => ({
    from: addMs(now, -Math.floor(reach / TIMES_FURTHER_AHEAD_THAN_BACK)),
    to: addMs(now, reach),
  });
  const nearest = {
    range: rangeOf(AHEAD_MS),
    add(date) {
      const ahead = Date.parse(date.startAt) - Date.parse(now);
      const distance = Math.max(ahead, -ahead * TIMES_FURTHER_AHEAD_THAN_BACK);
      if (kept.push({date, distance}) === 2 * MOST_DATES) {
        trim();
      }
    },
    all() {
      trim();
      return kept.map(({date}) => date);
    },
  };
  function trim() {
    kept.sort((a, b) => a.distance - b.distance);
    const [dropped] = kept.splice(MOST_DATES);
    if (dropped) {
      nearest.range = rangeOf(dropped.distance);
    }
  }
  return nearest;
}

// A horse at a time, so that memory holds one calendar however large the yard.
async function addOccurrences(db, userId, horses, nearest) {
  const giveWay = givingWay();
  for (const horse of horses) {
    const events = await loadEvents(
      db,
      sql`e.horse_id = ${horse.id} and e.first_at < ${nearest.range.to}
        and (e.last_at is null or e.last_at >= ${nearest.range.from})`,
      {viewerId: userId},
    );
    for (const event of events) {
      const {from, to} = nearest.range;
      for (const each of occurrencesBetween(event, from, to, offsetAt)) {
        const {id, visitId, title, scheduledAt, startAt, durationMin} = each;
        if (!each.skipped) {
          const visit = {id, visitId, title, scheduledAt, startAt, durationMin};
          nearest.add({...visit, horse: horse.name});
        }
      }
      await giveWay();
    }
  }
}

async function addClasses(db, userId, nearest) {
  let cursor;
  for (;;) {
    const {items, nextCursor} = await listDiaryClasses(db, userId, cursor);
    for (const {id, title, status, durationMin, ...lesson} of items) {
      const startAt = lesson.startAt.toISOString();
      if (startAt >= nearest.range.to) {
        return;
      }
      if (status !== 'cancelled') {
        const endAt = endOf({startAt, durationMin});
        nearest.add({id: `class-${id}`, title, startAt, endAt});
      }
      cursor = [startAt, id];
    }
    if (!nextCursor) {
      return;
    }
  }
}

async function addRides(db, userId, nearest) {
  const rides = await db.all(sql`
    select r.id, r.started_at, r.ended_at, h.name as horse
    from rides r left join horses h on h.id = r.horse_id and ${keepsHorse(userId, 'h')}
    where r.user_id = ${userId} and r.started_at >= ${nearest.range.from}
    order by r.started_at desc limit ${MOST_DATES}`);
  for (const {id, horse, startedAt, endedAt} of rides) {
    nearest.add({
      id: `ride-${id}`,
      title: horse ? titled('Ride', [horse]) : 'Ride',
      startAt: startedAt.toISOString(),
      endAt: endedAt,
    });
  }
}

const endOf = ({startAt, durationMin}) =>
  addMs(startAt, durationMin * MINUTE_MS);

function titled(title, horses) {
  const more = horses.length - MOST_NAMES;
  const names = horses.slice(0, MOST_NAMES).join(', ');
  return `${title}: ${names}${more > 0 ? ` and ${more} more` : ''}`;
}

function* calendarEvents(dates) {
  yield* dates.filter(date => !date.scheduledAt);
  const visits = visitEntries(dates.filter(date => date.scheduledAt));
  for (const {occurrences} of visits) {
    const [first] = occurrences;
    const horses = occurrences.map(({horse}) => horse);
    yield {
      id: `event-${first.id}-${Date.parse(first.scheduledAt)}`,
      title: titled(first.title, horses),
      description: horses.length > MOST_NAMES ? horses.join(', ') : undefined,
      startAt: first.startAt,
      endAt: endOf(first),
    };
  }
}

/** Events for `writeICalendar`, from half a year ago until two years ahead. */
export async function loadDiary(db, userId) {
  const nearest = nearestTo(new Date().toISOString());
  await addClasses(db, userId, nearest);
  await addRides(db, userId, nearest);
  const horses = await db.all(
    sql`select h.id, h.name, h.status from horses h where ${keepsHorse(userId, 'h')} order by h.id`,
  );
  await addOccurrences(
    db,
    userId,
    horses.filter(horse => !isPastHorse(horse)),
    nearest,
  );
  return calendarEvents(nearest.all());
}
