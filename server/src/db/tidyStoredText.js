import {
  bioTerms,
  breedTerms,
  regionTerms,
  searchName,
  tidyLine,
  tidyParagraphs,
} from '../rules.js';
import {join, raw, sql} from './sql.js';

const BATCH_SIZE = 5000;

/** `names` are lines too, and make the table's `search_name`. `terms` fill a column's `…_terms`. */
const STORED_TEXT = {
  users: {
    names: ['display_name'],
    lines: ['region'],
    paragraphs: ['bio'],
    terms: {region: regionTerms, bio: bioTerms},
  },
  horses: {
    names: ['name', 'registered_name'],
    lines: ['breed', 'colour'],
    paragraphs: ['story'],
    terms: {breed: breedTerms},
  },
  pedigree_entries: {names: ['name'], lines: ['breed', 'country']},
  groups: {lines: ['name'], paragraphs: ['description']},
  classes: {lines: ['title', 'location']},
  horse_events: {lines: ['title']},
  posts: {paragraphs: ['text']},
  comments: {paragraphs: ['text']},
};

function tidied(row, {names, lines, paragraphs, terms}) {
  const apply = (columns, tidy) =>
    columns.map(column => [column, row[column] && tidy(row[column])]);
  return Object.fromEntries([
    ['id', row.id],
    ...apply([...names, ...lines], tidyLine),
    ...apply(paragraphs, tidyParagraphs),
    ['search_name', searchName(...names.map(column => row[column]))],
    ...Object.entries(terms).map(([column, termsOf]) => [
      `${column}_terms`,
      termsOf(row[column]),
    ]),
  ]);
}

async function tidyTable(
  db,
  table,
  {names = [], lines = [], paragraphs = [], terms = {}},
) {
  const columns = [...names, ...lines, ...paragraphs];
  const written = [
    ...columns,
    ...(names.length > 0 ? ['search_name'] : []),
    ...Object.keys(terms).map(each => `${each}_terms`),
  ];
  const from = alias => raw(written.map(each => `${alias}.${each}`).join());
  // Spares most rows the journey: plain ASCII, and paragraphs with no run of blank lines.
  const mayChange = [
    ...[...names, ...lines].map(each => sql`${raw(each)} ~ '[^ -~]|  '`),
    ...paragraphs.map(
      each => sql`${raw(each)} ~ '\\n[^[:alnum:]]*\\n[^[:alnum:]]*\\n'`,
    ),
    ...Object.keys(terms).map(each => sql`${raw(each)} <> ''`),
  ];
  for (let lastId = '0'; lastId;) {
    const rows = await db.all(sql`
      select id, json_build_object('id', id::text, ${raw(columns.map(each => `'${each}', ${each}`).join())}) as texts
      from ${raw(table)} where id > ${lastId} and (${join(mayChange, ' or ')})
      order by id limit ${BATCH_SIZE}`);
    const changes = rows.map(({texts}) =>
      tidied(texts, {names, lines, paragraphs, terms}),
    );
    await db.run(sql`
      update ${raw(table)} stored set (${raw(written.join())}) = row(${from('tidy')})
      from json_to_recordset(${JSON.stringify(changes)}::text::json)
        as tidy (id bigint, ${raw(written.map(each => `${each} text collate "C"`).join())})
      where stored.id = tidy.id and row(${from('stored')}) is distinct from row(${from('tidy')})`);
    lastId = rows.at(-1)?.id;
  }
}

/** Holds stored text to today's rules, once, after a migration has asked for it. */
export const tidyStoredText = database =>
  database.transaction(async db => {
    // Servers that start together wait on this row for the first.
    const isOutdated = await db.run(
      sql`update installation set text_outdated = false where text_outdated`,
    );
    if (isOutdated) {
      for (const [table, columns] of Object.entries(STORED_TEXT)) {
        await tidyTable(db, table, columns);
      }
    }
  });
