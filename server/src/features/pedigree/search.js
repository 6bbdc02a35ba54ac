import {z} from 'zod';
import {hasEveryWord} from '../../db/hasEveryWord.js';
import {empty, plannedAnew, sql} from '../../db/sql.js';
import {PAGE_SIZE, cursorOf, encodeCursor} from '../../http/paging.js';
import {SEXES, line, mustStartWord, oneOf, readSearch} from '../../rules.js';
import {canSeeHorse} from '../visibility/policy.js';
import {loadEntries} from './pedigrees.js';

const MAX_MATCHES = 200;
const MIN_LENGTH_FOR_TYPOS = 4;
// Corrections grow with the square of the length, so longer text is cut for them.
const MAX_LENGTH_FOR_TYPOS = 30;

const lettersBetween = ([first, last]) =>
  Array.from({length: last - first + 1}, (_, place) =>
    String.fromCodePoint(first + place),
  );

// Digits, and folded Latin, Greek, Cyrillic, Hebrew, Arabic and Katakana.
const ALPHABETS = [
  [0x30, 0x39],
  [0x61, 0x7a],
  [0x3b1, 0x3c9],
  [0x430, 0x45f],
  [0x5d0, 0x5ea],
  [0x621, 0x64a],
  [0x30a1, 0x30fc],
].map(lettersBetween);

export const searchTextSchema = line(100, 'Type part of a name.').default('');

export const entrySearchQuery = z.object({
  q: searchTextSchema,
  sex: z
    .preprocess(
      value => value || undefined,
      oneOf([...SEXES, 'male']).optional(),
    )
    .describe('`male` finds whatever can be a sire: stallions and geldings'),
  source: z
    .preprocess(value => value || undefined, oneOf(['base', 'user']).optional())
    .describe('`base` leaves out the network’s horses and typed entries'),
  cursor: cursorOf(z.int().min(0).max(MAX_MATCHES)),
});

/** A range of the name index, which unlike `like` also serves a prepared statement. */
const startsWith = (column, prefix) =>
  sql`(${column} >= ${prefix} and ${column} < ${prefix} || chr(1114111))`;

/** Folded text holds no quote or backslash, so it is safe in a `tsquery`. */
const hasLaterWord = (column, prefix) =>
  sql`later_words(${column}) @@ ('''' || ${prefix} || ''':*')::tsquery`;

/** Every spelling that one dropped, added, wrong or swapped letter turns into `typed`. */
function corrections(typed) {
  const letters = [...typed];
  // Just one alphabet, since each more would multiply the spellings.
  const script = ALPHABETS.findLast(each =>
    letters.some(letter => each.includes(letter)),
  );
  const alphabet = [...new Set([' ', ...letters, ...(script ?? [])])];
  const spellings = letters.flatMap((letter, place) => {
    const head = letters.slice(0, place).join('');
    const [next = '', ...rest] = letters.slice(place + 1);
    const tail = rest.join('');
    return [
      head + next + tail,
      head + next + letter + tail,
      ...alphabet.flatMap(other => [
        head + other + next + tail,
        head + other + letter + next + tail,
      ]),
    ];
  });
  return [...new Set(spellings)];
}

const NAME = sql`e.search_name`;

// Each gives `(id, closeness)`, and runs only when those before it found too few.
function matchesAsTyped(viewerId, typed, isWanted) {
  const closeness = name => sql`
    case when ${name} = ${typed} then 0 when ${startsWith(name, typed)} then 1 else 2 end`;
  const hasWord = name => sql`strpos(' ' || ${name}, ' ' || ${typed}) > 0`;
  const horseName = sql`h.search_name`;
  // The viewer's own are looked up apart, so that no crowd of namesakes hides them.
  return sql`
    (select id, ${closeness(NAME)} as closeness from pedigree_entries e
      where ${startsWith(NAME, typed)} and ${isWanted} order by ${NAME} limit ${MAX_MATCHES})
    union all
    (select id, ${closeness(NAME)} from pedigree_entries e
      where creator_id = ${viewerId} and ${hasWord(NAME)} and ${isWanted} limit ${MAX_MATCHES})
    union all
    (select e.id, ${closeness(horseName)} from horses h join pedigree_entries e on e.id = h.pedigree_id
      where ${startsWith(horseName, typed)} and ${canSeeHorse(viewerId, 'h')} and ${isWanted}
      order by ${horseName} limit ${MAX_MATCHES})`;
}

const matchesInLaterWord = (typed, isWanted) => sql`
  select id, 2 as closeness from pedigree_entries e
  where ${hasLaterWord(NAME, typed)} and ${isWanted} limit ${MAX_MATCHES}`;

const matchesEveryWord = (viewerId, words, isWanted) => sql`
  (select id, 2 as closeness from pedigree_entries e
    where ${hasEveryWord('e.search_name', words)} and ${isWanted} limit ${MAX_MATCHES})
  union all
  (select e.id, 2 from horses h join pedigree_entries e on e.id = h.pedigree_id
    where ${hasEveryWord('h.search_name', words)} and ${canSeeHorse(viewerId, 'h')} and ${isWanted}
    limit ${MAX_MATCHES})`;

// Trigrams miss a typo in a short name; trying each correction in the index misses none.
const matchesWithTypo = (typed, isWanted) => sql`
  select id, case when ${NAME} = spelling then 3 else 4 end as closeness
  from unnest(${corrections(typed)}::text[]) spelling, lateral (
    select id, search_name from pedigree_entries e
    where ${startsWith(NAME, sql`spelling`)} and ${isWanted} order by ${NAME} limit 50) e`;

const matchesWithLaterTypo = (typed, isWanted) => sql`
  select id, case when strpos(${NAME} || ' ', ' ' || spelling || ' ') > 0 then 5 else 6 end as closeness
  from unnest(${corrections(typed)}::text[]) spelling, lateral (
    select id, search_name from pedigree_entries e
    where ${hasLaterWord(NAME, sql`spelling`)} and ${isWanted} limit 50) e`;

const ranked = (viewerId, matches) => sql`
    select e.id
    from (select id, min(closeness) as closeness from (${matches}) found group by id) best
    join pedigree_entries e using (id)
    order by closeness, coalesce(birth_year, sire_id, dam_id) is null,
      creator_id is distinct from ${viewerId}, coalesce(sire_id, dam_id) is null, ${NAME}, id
    limit ${MAX_MATCHES}`;

/** The best matches among the base, the network's horses and the viewer's typed entries. */
export async function searchEntries(
  db,
  viewerId,
  {q, sex, source, cursor: [start] = [0]},
) {
  const {phrase: typed, words} = readSearch(q);
  const sexes = sex === 'male' ? ['stallion', 'gelding'] : [sex];
  const isWanted = sql`
    (e.source = 'base' or e.creator_id = ${viewerId} or exists (
      select from horses h where h.pedigree_id = e.id and ${canSeeHorse(viewerId, 'h')}))
    ${sex ? sql`and e.sex = any(${sexes}::text[])` : empty}
    ${source ? sql`and e.source = ${source}` : empty}`;

  const opening = [...typed].slice(0, MAX_LENGTH_FOR_TYPOS).join('');
  const best = matches => ranked(viewerId, matches);
  const stages = [
    typed && (() => best(matchesAsTyped(viewerId, typed, isWanted))),
    // For one or two Latin letters, the next stage finds the same sooner.
    typed.length > 1 &&
      !mustStartWord(typed) &&
      (() => best(matchesInLaterWord(typed, isWanted))),
    typed &&
      (() => plannedAnew(best(matchesEveryWord(viewerId, words, isWanted)))),
    ...(typed.length < MIN_LENGTH_FOR_TYPOS
      ? []
      : [matchesWithTypo, matchesWithLaterTypo].map(
          matches => () => best(matches(opening, isWanted)),
        )),
  ].filter(Boolean);

  const end = start + PAGE_SIZE;
  const found = new Set();
  for (const statement of stages) {
    if (found.size <= end) {
      (await db.all(statement())).forEach(({id}) => found.add(id));
    }
  }

  const ids = [...found].slice(0, MAX_MATCHES);
  return {
    items: await loadEntries(db, viewerId, ids.slice(start, end)),
    nextCursor: ids.length > end ? encodeCursor([end]) : null,
  };
}
