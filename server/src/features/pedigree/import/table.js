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
const OPENING_ROWS = 100;
const MAX_ROW_BYTES = 100_000;

// Two parents and a name or id.
const FEWEST_COLUMNS = 3;

const COMMENT = /^(#|\/\/|```)/;

// The parser keeps the quotes of a cell that has a stray space after them.
const QUOTED_THEN_SPACE = /^"(.*)"\s+$/;

const FILE_ERRORS = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder',
  EACCES: 'may not be read by this user',
};

/** Each row that is not blank, as `{row, cells}`. */
async function* readRows(file, delimiter, options) {
  const parser = parse({
    delimiter,
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
    ...options,
  });
  // A read error reaches the loop below through the parser.
  pipeline(createReadStream(file), parser, () => {});
  let row = 0;
  try {
    for await (const record of parser) {
      row += 1;
      const cells = record.map(cell =>
        tidy(cell.replace(QUOTED_THEN_SPACE, '$1')),
      );
      if (cells.some(Boolean)) {
        yield {row, cells};
      }
    }
  } catch (error) {
    throw refusal(
      error instanceof CsvError
        ? `Row ${error.records + 1} opens a quote that never closes, or ${file} is not a CSV file.`
        : `${file} ${FILE_ERRORS[error.code] ?? `could not be read: ${error.message}`}.`,
    );
  }
}

const isComment = ({cells}) => COMMENT.test(cells[0]);
const filledCells = ({cells}) => cells.filter(Boolean).length;

// R and pandas leave the heading of their first column empty.
const isFullRow = row =>
  filledCells(row) >= FEWEST_COLUMNS || Boolean(row.cells[1] && row.cells[2]);

const best = (candidates, score) =>
  candidates.reduce((leader, next) =>
    score(next) > score(leader) ? next : leader,
  );

async function readOpening(file, delimiter) {
  const rows = [];
  // Under the wrong delimiter, quotes need not pair up.
  const options = {to: OPENING_ROWS, skip_records_with_error: true};
  for await (const row of readRows(file, delimiter, options)) {
    rows.push(row);
  }
  return {delimiter, rows};
}

/** A comment can list the columns too, so the real header wins a tie with it. */
const headerScore = row =>
  Object.keys(findColumns(row.cells)).length +
  (isComment(row) ? 0 : 0.5) +
  Math.min(filledCells(row), FEWEST_COLUMNS) / 10;

function findLayout(rows, {columns, skipHeader}) {
  const header = best(rows, headerScore);
  if (!columns) {
    return {
      columns: requireColumns(header.cells, `the header (row ${header.row})`),
      width: header.cells.length,
      hasHeader: true,
      firstRow: header.row + 1,
    };
  }
  const headings = headingsFromOption(columns);
  const named = requireColumns(headings, '--columns');
  const table = rows.filter(
    row => !isComment(row) && row.cells.length >= headings.length,
  );
  if (table.length === 0) {
    throw refusal(
      `--columns names ${headings.length} columns, and the file has fewer.`,
    );
  }
  const top = table.find(isFullRow) ?? table[0];
  const hasPlainHeader =
    missingColumns(findColumns(header.cells)).length === 0 && header === top;
  const replaced = (skipHeader || hasPlainHeader) && top;
  return {
    columns: named,
    width: (replaced || table[0]).cells.length,
    hasHeader: Boolean(replaced),
    firstRow: replaced
      ? replaced.row + 1
      : rows.find(row => row.cells.length >= FEWEST_COLUMNS).row,
  };
}

/**
 * Gives the position of each known field in `columns`, the table's `width`,
 * whether it `hasHeader`, and its data `rows` as a stream.
 */
export async function openTable(file, options) {
  if (options.skipHeader && !options.columns) {
    throw refusal(
      '--skip-header needs --columns, to name the columns in the header’s place.',
    );
  }
  const openings = await Promise.all(
    DELIMITERS.map(each => readOpening(file, each)),
  );
  const {delimiter, rows} = best(openings, opening =>
    opening.rows.reduce(
      (sum, {cells}) =>
        sum + (cells.length >= FEWEST_COLUMNS ? cells.length : 0) + 0.001,
      0,
    ),
  );
  if (rows.length === 0) {
    throw refusal(`${file} is empty.`);
  }
  if (
    rows[0].cells[0].startsWith('PK') &&
    rows[0].cells.join().includes('\ufffd')
  ) {
    throw refusal(
      `${file} is a workbook or an archive. Save it as "CSV UTF-8".`,
    );
  }
  const {firstRow, ...layout} = findLayout(rows, options);
  const header = rows.find(({row}) => row === firstRow - 1)?.cells;

  async function* dataRows() {
    for await (const each of readRows(file, delimiter)) {
      // Files joined end to end repeat their header.
      const isHeader = header?.every(
        (cell, position) => cell === each.cells[position],
      );
      if (each.row >= firstRow && !isComment(each) && !isHeader) {
        yield each;
      }
    }
  }
  return {...layout, rows: dataRows()};
}
