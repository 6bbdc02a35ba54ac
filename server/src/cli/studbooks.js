import {basename} from 'node:path';
import {SetupError} from '../errors.js';
import {tidy} from '../features/pedigree/import/cells.js';
import {importStudbook} from '../features/pedigree/import/index.js';
import {refusal} from '../features/pedigree/import/problems.js';
import {removeStudbook} from '../features/pedigree/import/remove.js';
import {listStudbooks} from '../features/pedigree/import/store.js';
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

const examples = (items, describe) =>
  items.slice(0, EXAMPLES).map(describe).join(', ');

const describeRow = ({row, text}) => `row ${row} "${text.slice(0, 60)}"`;

function printSummary(studbook, summary) {
  const {added, updated, unchanged, absent, captions, placeholders} = summary;
  console.log(
    `Imported "${studbook}": ${format(added)} added, ${format(updated)} updated, ${format(unchanged)} unchanged.`,
  );
  const notes = [
    [
      `Rows skipped as titles or totals (such as ${examples(captions, describeRow)})`,
      captions.length,
    ],
    [
      `Rows skipped as placeholders (such as ${examples(placeholders, describeRow)})`,
      placeholders.length,
    ],
    ['Repeated rows merged', summary.repeats],
    ['Parents added without a row of their own', summary.parentsWithoutRow],
    [
      `Parent ids with no row, left unknown (such as ${examples(absent, String)})`,
      absent.length,
    ],
    [
      'Users’ links that a corrected sex or year ruled out, now Unknown',
      summary.clearedLinks,
    ],
  ];
  for (const [note, count] of notes.filter(([, each]) => each > 0)) {
    console.log(`${note}: ${format(count)}`);
  }
  if (summary.busiestWithoutRow.length > 0) {
    const parents = examples(
      summary.busiestWithoutRow,
      ({name, foals}) => `"${name}" (${format(foals)})`,
    );
    console.log(
      `Parents without a row that have most foals: ${parents}. If one means "unknown", import again with --unknown and that word.`,
    );
  }
}

const knownAs = (known, source) =>
  known.find(each => each === source) ??
  known.find(each => each.toLowerCase() === source?.toLowerCase());

const listOf = known =>
  `The base holds: ${known.map(each => `"${each}"`).join(', ') || 'no studbook'}.`;

// A file's name says little: two studbooks are both export.csv, and one is also "export (1).csv".
async function chooseStudbook(db, source, file) {
  const known = await listStudbooks(db);
  if (!source && known.length > 0) {
    throw refusal(
      `Give --source: a known studbook's name to update it, or a new name to add one. ${listOf(known)}`,
    );
  }
  return knownAs(known, source) ?? source ?? basename(file).normalize('NFC');
}

export async function importPedigree(file, options) {
  const source = readOption('source', options.source, MAX_SOURCE_LENGTH);
  const breed = readOption('breed', options.breed, TEXT_LIMITS.name);
  const unknown = options.unknown?.map(tidy);
  // Before the database opens, so that a wrong file or header is refused at once.
  const table = await openTable(file, options);
  await withDatabase(
    async db => {
      const studbook = await chooseStudbook(db, source, file);
      printSummary(
        studbook,
        await importStudbook(db, table, {studbook, breed, unknown, onProgress}),
      );
    },
    {mayCreate: true},
  );
}

export const removePedigree = source =>
  withDatabase(async db => {
    const known = await listStudbooks(db);
    const studbook = knownAs(known, source.normalize('NFC'));
    if (!studbook) {
      throw new SetupError(
        `no studbook is called "${source}". ${listOf(known)}`,
      );
    }
    const {removed, kept} = await removeStudbook(db, studbook);
    console.log(
      `Removed "${studbook}": ${format(removed)} removed, ${format(kept)} kept for users’ horses and chats.`,
    );
  });
