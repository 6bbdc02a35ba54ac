// What an adviser is told. It is kept small, since a local model may hold only
// 4,000 tokens and drops the rest without a word.
import {sql} from '../../db/sql.js';
import {ancestorSlots, isInbreedingKnown, openDays} from '../../rules.js';
import {loadHorse} from '../horses/read.js';
import {loadPedigree} from '../pedigree/pedigrees.js';
import {yearsLived} from './age.js';
import {loadCalendar} from './coachCalendar.js';
import {wantedDays, workLimitOf} from './plans.js';
import {BREEDING_AGE, rankStallions} from './stallions.js';

const MAX_CALENDAR_ENTRIES = 24;
const MAX_STORY_LENGTH = 500;
const MAX_EARLIER_QUESTIONS = 5;
const MAX_EARLIER_LENGTH = 600;

const percent = (share, isKnown) =>
  isKnown ? `${Number((share * 100).toFixed(2))}%` : 'unknown';

async function loadHistory(db, {id, threadId}) {
  const earlier = await db.all(sql`
    select left(q.text, ${MAX_EARLIER_LENGTH}) as question, left(r.text, ${MAX_EARLIER_LENGTH}) as reply
    from ai_messages q join ai_messages r on r.question_id = q.id
    where q.thread_id = ${threadId} and q.id < ${id}
    order by q.id desc limit ${MAX_EARLIER_QUESTIONS}`);
  return earlier.reverse();
}

// Another owner's Horse arrives without its condition score.
const horseRecord = horse => ({
  name: horse.name,
  breed: horse.breed,
  sex: horse.sex,
  age: yearsLived(horse),
  colour: horse.colour,
  heightCm: horse.heightCm,
  status: horse.status,
  conditionScore: horse.conditionScore,
  story: horse.story?.slice(0, MAX_STORY_LENGTH),
});

const nameAndFacts = ({name, breed, birthYear}) => {
  const facts = [breed, birthYear].filter(Boolean).join(', ');
  return facts ? `${name} (${facts})` : name;
};

function pedigreeRecord(tree, generations) {
  const slots = ancestorSlots(tree, generations);
  return {
    name: nameAndFacts(tree),
    ancestors: Object.fromEntries(
      slots.map(({entry, path}) => [path.join('’s '), nameAndFacts(entry)]),
    ),
    ancestorsKnown: `${tree.completeness.known} of ${tree.completeness.possible}`,
    repeatedAncestors: tree.repeatedAncestors.map(({name}) => name),
    inbreeding: percent(tree.inbreeding, isInbreedingKnown(tree)),
    generated: tree.generated || slots.some(({entry}) => entry.generated),
  };
}

const stallionRecord = stallion => ({
  name: nameAndFacts(stallion),
  sire: stallion.sireName,
  dam: stallion.damName,
  reasons: stallion.reasons,
  sharedAncestors: stallion.sharedAncestors.map(({name}) => name),
  foalInbreeding: percent(stallion.foalInbreeding, stallion.inbreedingKnown),
  generated: stallion.generated,
});

const nearestToday = calendar =>
  [...calendar]
    .sort((a, b) => Math.abs(a.day) - Math.abs(b.day))
    .slice(0, MAX_CALENDAR_ENTRIES)
    .sort((a, b) => a.day - b.day)
    .map(({day, kind, title, durationMin, done}) => ({
      day,
      kind,
      title,
      durationMin,
      done,
    }));

async function careBrief(db, question, horse) {
  const {adviser, clock, fitness} = question;
  const calendar = await loadCalendar(db, horse.id, clock);
  const records = {calendarByDaysFromToday: nearestToday(calendar)};
  if (adviser === 'vet') {
    return {records};
  }
  const {intensity: limit, reason} = workLimitOf(horse, fitness);
  const staying = calendar.filter(({replaceable}) => !replaceable);
  return {
    records: {...records, returningToWork: fitness === 'returning'},
    plan: {limit, reason, ...openDays(staying, limit, wantedDays(question))},
  };
}

async function lineageBrief(db, {adviser, userId, pedigreeId}, horse) {
  const tree = await loadPedigree(db, userId, pedigreeId ?? horse.pedigreeId);
  if (adviser === 'pedigree' || horse.sex !== 'mare') {
    return {records: {pedigree: pedigreeRecord(tree)}};
  }
  if ((yearsLived(horse) ?? yearsLived(tree) ?? Infinity) < BREEDING_AGE) {
    const noRanking = `${horse.name} is under three, too young to breed, so no stallions are ranked.`;
    return {records: {pedigree: pedigreeRecord(tree, 3), noRanking}};
  }
  const stallions = await rankStallions(db, horse, tree);
  return {
    stallions,
    records: {
      pedigree: pedigreeRecord(tree, 3),
      stallions: stallions.map(stallionRecord),
    },
  };
}

/** The brief of `adapters/advisers`, with the full cards of any `stallions`. */
export async function briefFor(db, question) {
  const {adviser, userId, horseId, pedigreeId, clock} = question;
  const horse = horseId && (await loadHorse(db, userId, horseId));
  const load = ['coach', 'vet'].includes(adviser) ? careBrief : lineageBrief;
  const about = horse || pedigreeId ? await load(db, question, horse) : {};
  return {
    ...about,
    adviser,
    question: question.text,
    history: await loadHistory(db, question),
    records: {
      today: new Date(clock.now).toLocaleDateString('en-GB', {
        dateStyle: 'full',
        timeZone: clock.timeZone,
      }),
      ...(horse && {horse: horseRecord(horse)}),
      ...about.records,
    },
  };
}
