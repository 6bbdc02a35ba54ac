import {basename} from 'node:path';
import {importStudbook} from '../features/pedigree/import/index.js';
import {refusal} from '../features/pedigree/import/problems.js';
import {openTable} from '../features/pedigree/import/table.js';
import {TEXT_LIMITS, optionalLine} from '../rules.js';
import {withDatabase} from './withDatabase.js';

const MAX_SOURCE_LENGTH = 255;
const EXAMPLES = 5;

const format = count => count.toLocaleString('en');

// On stderr, so that a script which keeps the output gets only the summary.
const onProgress = (stage, count) =>
  console.error(`${stage}: ${format(count)}`);

function readOption(name, value, limit) {
  const {data, error} = optionalLine(limit).safeParse(value);
  if (error) {
    throw refusal(`--${name}: ${error.issues[0].message}`);
  }
  return data?.normalize('NFC');
}

function printSummary(
  studbook,
  {added, updated, unchanged, absent, captions, ...counts},
) {
  console.log(
    `Imported "${studbook}": ${format(added)} added, ${format(updated)} updated, ${format(unchanged)} unchanged.`,
  );
  const skipped = captions
    .slice(0, EXAMPLES)
    .map(({row, text}) => `row ${row} "${text.slice(0, 60)}"`);
  const notes = [
    [
      `Rows skipped as titles or totals (such as ${skipped.join(', ')})`,
      captions.length,
    ],
    ['Repeated rows merged', counts.repeats],
    ['Parents added without a row of their own', counts.parentsWithoutRow],
    [
      `Parent ids with no row, left unknown (such as ${absent.slice(0, EXAMPLES).join(', ')})`,
      absent.length,
    ],
    [
      'Users’ links that a corrected sex or year ruled out, now Unknown',
      counts.clearedLinks,
    ],
  ];
  for (const [note, count] of notes.filter(([, each]) => each > 0)) {
    console.log(`${note}: ${format(count)}`);
  }
}

export async function importPedigree(file, options) {
  const studbook =
    readOption('source', options.source, MAX_SOURCE_LENGTH) ??
    basename(file).normalize('NFC');
  const breed = readOption('breed', options.breed, TEXT_LIMITS.name);
  // Before the database opens, so that a wrong file or header is refused at once.
  const table = await openTable(file, options);
  printSummary(
    studbook,
    await withDatabase(
      db => importStudbook(db, table, {studbook, breed, onProgress}),
      {mayCreate: true},
    ),
  );
}
