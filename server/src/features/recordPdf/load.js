import {empty, sql} from '../../db/sql.js';
import {requireTimeZone} from '../calendar/zones.js';
import {loadHorse} from '../horses/read.js';
import {keyIn} from '../media/photos.js';
import {fileName} from '../media/store.js';
import {loadPedigree} from '../pedigree/pedigrees.js';
import {requireOwnHorse} from '../visibility/horses.js';

// About 150 pages: some thousands of visits. The document says how many older ones it leaves out.
const MOST_LINES = 7500;
const LINE_BYTES = 80;
const LINES_OF_A_VISIT = 2;
const MOST_DUE = 50;

function loadVisits(db, horseId, {withNotes}) {
  const linesOfNotes = sql`+ coalesce(
    octet_length(notes) / ${LINE_BYTES} + octet_length(notes) - octet_length(replace(notes, chr(10), '')), 0)`;
  return db.all(sql`
    select kind, title, done_at, total ${withNotes ? sql`, notes` : empty}
    from (
      select id, count(*) over ()::int as total,
        sum(${LINES_OF_A_VISIT}::int ${withNotes ? linesOfNotes : empty})
          over (order by done_at desc, id desc) as lines,
        row_number() over (order by done_at desc, id desc) as place
      from horse_records where horse_id = ${horseId} and kind <> 'training') counted
    join horse_records using (id)
    where lines <= ${MOST_LINES} or place = 1 order by place`);
}

const loadDue = (db, horseId) =>
  db.all(sql`
    select kind, title, due_at, repeat_weeks, count(*) over ()::int as total
    from horse_events join calendars using (horse_id)
    where horse_id = ${horseId} and due_at is not null and stopped_at is null
    order by due_at, id limit ${MOST_DUE}`);

/** All that the document shows. What the owner leaves out never reaches it. */
export async function loadRecord({db, storage}, ownerId, horseId, options) {
  const timeZone = requireTimeZone(options.timeZone);
  await requireOwnHorse(db, ownerId, horseId);
  const {passportNumber, microchipNumber, ...horse} = await loadHorse(
    db,
    ownerId,
    horseId,
  );
  return {
    horse,
    numbers: options.numbers ? {passportNumber, microchipNumber} : {},
    withNotes: options.notes,
    timeZone,
    now: new Date(),
    photo:
      horse.photo &&
      (await storage.get(fileName(keyIn(horse.photo.url), 'feed'))),
    pedigree: await loadPedigree(db, ownerId, horse.pedigreeId),
    due: await loadDue(db, horseId),
    visits: await loadVisits(db, horseId, {withNotes: options.notes}),
  };
}
