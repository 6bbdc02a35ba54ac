// From a table's rows to one record for each horse.
import {isCaption, reportDoubtfulEnds} from './captions.js';
import {keyOf, readSex, readText, readYear} from './cells.js';
import {dropPlaceholders} from './placeholders.js';
import {quoted, refusal} from './problems.js';
import {settleM} from './sexMarks.js';

const MAX_ROWS = 2_000_000;
const PROGRESS_EVERY = 25_000;

// Longer than an account's names may be: old studbooks describe a mare in place of naming her.
const MAX_CELL_LENGTH = 200;

const READERS = {birthYear: readYear, sex: readSex};
const COMPLAINTS = {
  birthYear:
    'is not a year of birth. Write it in full, such as 1998, or leave it empty.',
  sex: 'is not a sex. Use m or f, 1 or 2, or stallion, mare or gelding.',
};

/** The row's record. It has none when it is faulty, or is a studbook's empty row for "unknown". */
function readRecord({row, cells}, {columns, width, keyField}, problems) {
  const report = message => problems.add([row], message);
  if (cells.length === 1) {
    return report(
      `${quoted(cells[0])} is not a row of the table. Remove it, or start it with #.`,
    );
  }
  if (cells.slice(width).some(Boolean)) {
    return report(
      `it has more than the table’s ${width} cells. Put quotes around a name that holds the separator.`,
    );
  }
  const record = {
    row,
    label: cells[columns.name],
    isMarkedM: /^m\.?$/i.test(cells[columns.sex]),
  };
  for (const field in columns) {
    const cell = cells[columns[field]] ?? '';
    if (cell.includes('\ufffd')) {
      throw refusal(
        `Row ${row} is not UTF-8 text: ${quoted(cell)}. Save the file as "CSV UTF-8".`,
      );
    }
    record[field] =
      cell.length > MAX_CELL_LENGTH
        ? undefined
        : (READERS[field] ?? readText)(cell);
    if (record[field] === undefined) {
      report(
        `${quoted(cell)} ${COMPLAINTS[field] ?? `is longer than ${MAX_CELL_LENGTH} characters.`}`,
      );
    }
  }
  if (record[keyField]) {
    return record;
  }
  if (Object.keys(columns).some(field => record[field] !== null)) {
    const key = cells[columns[keyField]];
    report(
      key
        ? `${quoted(key)} cannot be a horse’s ${keyField}, since it stands for an unknown parent.`
        : `the ${keyField} is empty.`,
    );
  }
}

/** A repeated row may fill in the first one's gaps, but not contradict it. */
function merge(first, repeat, {columns, keyField}, problems) {
  const fields = Object.keys(columns);
  fields.forEach(field => (first[field] ??= repeat[field]));
  const field = fields.find(
    each =>
      repeat[each] && keyOf(`${first[each]}`) !== keyOf(`${repeat[each]}`),
  );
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
  const {keyField} = table;
  const records = new Map();
  const captions = [];
  let count = 0;
  let repeats = 0;
  let first, last;

  for await (const each of table.rows) {
    const {row} = each;
    const filled = each.cells.filter(Boolean);
    if (isCaption(filled)) {
      captions.push({row, text: filled[0]});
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
    const record = readRecord(each, table, problems);
    if (!record) {
      continue;
    }
    const text = filled.length === 1 && filled[0];
    const isSetApart = text && (last?.isSetApart || row > last?.row + 1);
    last = {row, text, isSetApart};
    first ??= last;
    const key = keyOf(record[keyField]);
    if (records.has(key)) {
      repeats += 1;
      merge(records.get(key), record, table, problems);
    } else {
      records.set(key, record);
    }
  }
  if (count === 0) {
    throw refusal('The file has a header but no horses.');
  }
  onProgress('Rows read', count);
  reportDoubtfulEnds([first, last], table, records, problems);
  const placeholders = dropPlaceholders(records, {keyField, unknown}, problems);
  settleM(records, problems);
  return {records, repeats, captions, placeholders};
}
