// From a table's rows to one record for each horse.
import {isCaption, reportDoubtfulEnds} from './captions.js';
import {keyOf, readSex, readText, readYear} from './cells.js';
import {dropPlaceholders} from './placeholders.js';
import {refusal} from './problems.js';
import {settleM} from './sexMarks.js';

const MAX_ROWS = 2_000_000;
const PROGRESS_EVERY = 25_000;

// Longer than an account's names may be: old studbooks describe a mare in place of naming her.
const MAX_CELL_LENGTH = 200;

const READERS = {
  birthYear: [
    readYear,
    'is not a year of birth. Write it in full, such as 1998, or leave it empty.',
  ],
  sex: [
    readSex,
    'is not a sex. Use m or f, 1 or 2, or stallion, mare or gelding.',
  ],
};

function shapeProblem(cells, width) {
  if (cells.length === 1) {
    return `"${cells[0].slice(0, 60)}" is not a row of the table. Remove it, or start it with #.`;
  }
  if (cells.slice(width).some(Boolean)) {
    return `it has more than the table’s ${width} cells. Put quotes around a name that holds the separator.`;
  }
  return null;
}

function readRecord({row, cells}, fields, problems) {
  const record = {row};
  for (const [field, position] of fields) {
    const cell = cells[position] ?? '';
    if (cell.includes('\ufffd')) {
      throw refusal(
        `Row ${row} is not UTF-8 text: "${cell.slice(0, 60)}". Save the file as "CSV UTF-8".`,
      );
    }
    const [read, complaint] = READERS[field] ?? [readText];
    record[field] = cell.length > MAX_CELL_LENGTH ? undefined : read(cell);
    if (record[field] === undefined) {
      problems.add(
        [row],
        `"${cell.slice(0, 60)}" ${complaint ?? `is longer than ${MAX_CELL_LENGTH} characters.`}`,
      );
    }
  }
  return record;
}

/** A repeated row may fill in the first one's gaps, but not contradict it. */
function merge(first, repeat, fields, keyField, problems) {
  fields.forEach(([field]) => (first[field] ??= repeat[field]));
  const [field] =
    fields.find(
      ([each]) =>
        repeat[each] && keyOf(`${first[each]}`) !== keyOf(`${repeat[each]}`),
    ) ?? [];
  if (field) {
    problems.add(
      [first.row, repeat.row],
      `conflicting rows for ${first.name ?? first.id}: the ${field.replace(/Id|Name|birth/, '').toLowerCase()} is both "${first[field]}" and "${repeat[field]}".` +
        (keyField === 'name'
          ? ' Namesakes need different names, or an id column.'
          : ''),
    );
  }
}

/**
 * Gives `records`, by the key of their id or else their name, how many rows
 * were `repeats`, and the rows that were skipped as `captions` or `placeholders`.
 */
export async function readRecords(table, {unknown, onProgress}, problems) {
  const {columns, width, hasHeader} = table;
  const fields = Object.entries(columns);
  const keyField = 'id' in columns ? 'id' : 'name';
  const records = new Map();
  const captions = [];
  let count = 0;
  let repeats = 0;
  let last;

  for await (const each of table.rows) {
    const {row, cells} = each;
    if (isCaption(each)) {
      captions.push({row, text: cells.find(Boolean)});
      continue;
    }
    count += 1;
    if (count > MAX_ROWS) {
      throw refusal(
        `A file can hold ${MAX_ROWS.toLocaleString('en')} rows. Split it, and import the parts under one --source.`,
      );
    }
    if (count % PROGRESS_EVERY === 0) {
      onProgress('Rows read', count);
    }
    const problem = shapeProblem(cells, width);
    const record = problem ? {} : readRecord(each, fields, problems);
    if (!record[keyField]) {
      const cell = cells[columns[keyField]];
      // Some studbooks give "unknown" an empty row of its own.
      if (fields.some(([field]) => record[field] !== null)) {
        problems.add(
          [row],
          problem ??
            (cell
              ? `"${cell.slice(0, 60)}" cannot be a horse’s ${keyField}, since it stands for an unknown parent.`
              : `the ${keyField} is empty.`),
        );
      }
      continue;
    }
    record.label = cells[columns.name];
    record.isMarkedM = /^m\.?$/i.test(cells[columns.sex]);
    record.isBare = cells.filter(Boolean).length === 1;
    record.isSetApart =
      record.isBare && (last?.isSetApart || row > last?.row + 1);
    last = record;
    const key = keyOf(record[keyField]);
    if (records.has(key)) {
      repeats += 1;
      merge(records.get(key), record, fields, keyField, problems);
    } else {
      records.set(key, record);
    }
  }
  if (count === 0) {
    throw refusal('The file has a header but no horses.');
  }
  onProgress('Rows read', count);
  reportDoubtfulEnds(records, {hasHeader, keyField, last}, problems);
  const placeholders = dropPlaceholders(records, {keyField, unknown}, problems);
  settleM(records, problems);
  return {records, repeats, captions, placeholders};
}
