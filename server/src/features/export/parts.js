// What a feature lists under `inExport`. A part is `{name, about, files, pictures}`: its line
// in the index, `files({db, services, userId})` that yields `{name, content}`, and perhaps
// `pictures(userId)`, SQL for the keys of the pictures that it names.
import {empty, join, plannedAnew, raw, sql} from '../../db/sql.js';

const BATCH_ROWS = 200;

export const PICTURES = 'pictures/';

/** SQL for the file of the picture whose key is in `column`; null for null. */
export const pictureFile = column =>
  raw(`('${PICTURES}' || ${column} || '.jpg')`);

/** The query's rows in batches, ordered by the columns `by`, which together are unique. No connection is held between them. */
export async function* batchesOf(db, query, by = ['id']) {
  const columns = raw(by.join());
  const place = raw(by.map(column => `${column}::text`).join());
  let after = empty;
  for (;;) {
    const rows = await db.all(
      plannedAnew(sql`
        select listed.*, array[${place}] as place_in_list from (${query}) listed
        ${after} order by ${columns} limit ${BATCH_ROWS}`),
    );
    yield rows.map(({placeInList, ...row}) => row);
    if (rows.length < BATCH_ROWS) {
      return;
    }
    after = sql`where (${columns}) > (${join(rows.at(-1).placeInList)})`;
  }
}

/** Yields a JSON list with a record on each line, less the fields in `omit`. */
export async function* jsonList(batches, omit = []) {
  let separator = '';
  yield '[';
  for await (const records of batches) {
    let text = '';
    for (const record of records) {
      omit.forEach(field => (record[field] = undefined));
      text += `${separator}\n${JSON.stringify(record)}`;
      separator = ',';
    }
    yield text;
  }
  yield '\n]\n';
}

/** A part that is one JSON file, of the rows of the SQL `rows(userId)`. */
export const jsonFile = ({rows, by, omit, ...part}) => ({
  ...part,
  files: ({db, userId}) => [
    {
      name: part.name,
      content: jsonList(batchesOf(db, rows(userId), by), omit),
    },
  ],
});
