// Finds the table in a file, under whatever a spreadsheet or a person put around it.
import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {CsvError, parse} from 'csv-parse';
import {tidy} from './cells.js';
import {
  findColumns,
  headingsFromOption,
  missingColumns,
  requireColumns,
} from './columns.js';
import {refusal} from './problems.js';

const DELIMITERS = [',', ';', '\t'];
// Under the wrong delimiter, quotes need not pair up.
const OPENING = {to: 100, skip_records_with_error: true};
const CSV = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: 100_000,
};

/** Each row that is not blank, as `{row, cells}`. */
async function* readRows(file, options) {
  let row = 0;
  try {
    const parser = parse({...CSV, ...options});
    // A read error reaches the loop through the parser.
    for await (const record of pipeline(
      createReadStream(file),
      parser,
      () => {},
    )) {
      row += 1;
      const cells = record.map(tidy);
      if (cells.some(Boolean)) {
        yield {row, cells};
      }
    }
  } catch (error) {
    throw refusal(
      error instanceof CsvError
        ? `Row ${error.records + 1} opens a quote that never closes, or ${file} is not a CSV file.`
        : `${file} ${error.code === 'ENOENT' ? 'does not exist' : `could not be read (${error.message})`}.`,
    );
  }
}

const isComment = ({cells}) => /^(#|\/\/|```)/.test(cells[0]);
// Two parents and a name or id.
const isWide = ({cells}) => cells.length >= 3;
// R and pandas leave the heading of their first column empty.
const isFull = ({cells}) =>
  cells.filter(Boolean).length >= 3 || Boolean(cells[1] && cells[2]);

/** The opening rows, under the delimiter that puts most cells in a table. */
async function readOpening(file) {
  const openings = [];
  for (const delimiter of DELIMITERS) {
    const rows = [];
    for await (const row of readRows(file, {delimiter, ...OPENING})) {
      rows.push(row);
    }
    const size = rows.filter(isWide).flatMap(({cells}) => cells).length;
    openings.push({delimiter, rows, size});
  }
  return openings.sort(
    (a, b) => b.size - a.size || b.rows.length - a.rows.length,
  )[0];
}

// A comment can list the columns too, so the real header wins a tie with it.
const headerScore = row =>
  Object.keys(findColumns(row.cells)).length * 4 -
  isComment(row) * 2 +
  isFull(row);

/** The `columns`, the `header` if there is one, and a row that has the table's width. */
function findLayout(rows, {columns: option, skipHeader}) {
  const [likeliest] = rows.toSorted((a, b) => headerScore(b) - headerScore(a));
  if (!option) {
    const where = `the header (row ${likeliest.row})`;
    return {columns: requireColumns(likeliest.cells, where), header: likeliest};
  }
  const headings = headingsFromOption(option);
  const columns = requireColumns(headings, '--columns');
  const table = rows.filter(
    row => !isComment(row) && row.cells.length >= headings.length,
  );
  if (table.length === 0) {
    throw refusal(
      `--columns names ${headings.length} columns, and the file has fewer.`,
    );
  }
  const top = table.find(isFull) ?? table[0];
  return skipHeader ||
    (top === likeliest && missingColumns(findColumns(top.cells)).length === 0)
    ? {columns, header: top}
    : {columns, sample: table[0]};
}

/**
 * Gives the position of each known field in `columns`, the `keyField` that tells
 * horses apart, the table's `width`, whether it `hasHeader`, and a stream of its `rows`.
 */
export async function openTable(file, options) {
  if (options.skipHeader && !options.columns) {
    throw refusal(
      '--skip-header needs --columns, to name the columns in the header’s place.',
    );
  }
  const {delimiter, rows} = await readOpening(file);
  if (rows.length === 0) {
    throw refusal(`${file} is empty.`);
  }
  if (/^PK.*\ufffd/.test(rows[0].cells.join())) {
    throw refusal(
      `${file} is a workbook or an archive. Save it as "CSV UTF-8".`,
    );
  }
  const {columns, header, sample = header} = findLayout(rows, options);
  const firstRow = header ? header.row + 1 : rows.find(isWide).row;
  // Files joined end to end repeat the row above their table.
  const above = rows.find(({row}) => row === firstRow - 1)?.cells;
  const isRepeat = ({cells}) => above?.every((cell, at) => cell === cells[at]);

  async function* dataRows() {
    for await (const each of readRows(file, {delimiter})) {
      if (each.row >= firstRow && !isComment(each) && !isRepeat(each)) {
        yield each;
      }
    }
  }
  return {
    columns,
    keyField: 'id' in columns ? 'id' : 'name',
    width: sample.cells.length,
    hasHeader: Boolean(header),
    rows: dataRows(),
  };
}
