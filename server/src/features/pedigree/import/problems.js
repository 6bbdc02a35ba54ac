import {SetupError} from '../../../errors.js';

const MAX_SHOWN = 50;
const MAX_ROWS_NAMED = 10;

export const refusal = reason =>
  new SetupError(`nothing was imported. ${reason}`);

export const quoted = cell => `"${cell.slice(0, 60)}"`;

/** "Row 4" or "Rows 4, 9". Rows are numbered as a spreadsheet numbers them. */
function nameRows(rows) {
  const known = [...new Set(rows)].filter(Boolean).sort((a, b) => a - b);
  const more = known.length > MAX_ROWS_NAMED ? ', …' : '';
  return `${known.length > 1 ? 'Rows' : 'Row'} ${known.slice(0, MAX_ROWS_NAMED).join(', ')}${more}`;
}

/** Collects what is wrong with a file, so that one run reports it all. */
export function createProblems() {
  const shown = [];
  let count = 0;
  return {
    add(rows, message) {
      count += 1;
      if (count <= MAX_SHOWN) {
        shown.push(`  ${nameRows(rows)}: ${message}`);
      }
    },
    throwIfAny() {
      if (count > 0) {
        const more =
          count > MAX_SHOWN ? [`  …and ${count - MAX_SHOWN} more.`] : [];
        throw refusal(
          [
            'Correct the file and run the command again.',
            ...shown,
            ...more,
          ].join('\n'),
        );
      }
    },
  };
}
