import {lock} from '../../../db/sql.js';
import {checkStudbook} from './check.js';
import {createProblems} from './problems.js';
import {readRecords} from './records.js';
import {
  clearImpossibleLinks,
  differsFromStored,
  insertBaseEntries,
  loadStudbook,
  refreshStatistics,
  updateBaseEntries,
} from './store.js';
import {linkStudbook} from './studbook.js';

/** The row-less parents of several of the file's foals, most first: one may be a placeholder. */
function busiestWithoutRow(horses) {
  const foals = new Map();
  for (const {row, sire, dam} of horses) {
    for (const parent of [sire, dam]) {
      if (row && parent && !parent.row) {
        foals.set(parent, (foals.get(parent) ?? 0) + 1);
      }
    }
  }
  return [...foals]
    .filter(([, count]) => count > 1)
    .sort(([, a], [, b]) => b - a)
    .map(([{name}, count]) => ({name, foals: count}));
}

/**
 * Adds and updates the entries of `studbook` from a table (see `openTable`),
 * wholly or not at all, and says what it did.
 */
export async function importStudbook(
  database,
  table,
  {studbook, breed, unknown, onProgress},
) {
  const problems = createProblems();
  const {records, ...skipped} = await readRecords(
    table,
    {unknown, onProgress},
    problems,
  );

  const summary = await database.transaction(async db => {
    await lock(db, `studbook ${studbook}`);
    const entries = await loadStudbook(db, studbook);
    const {horses, absent} = linkStudbook(
      {records, columns: table.columns, entries, breed},
      problems,
    );
    checkStudbook(horses, problems);
    problems.throwIfAny();

    const added = horses
      .filter(({stored}) => !stored)
      .sort((a, b) => a.generations - b.generations);
    await insertBaseEntries(db, added, {studbook, onProgress});
    const updated = horses.filter(
      horse => horse.stored && differsFromStored(horse),
    );
    await updateBaseEntries(db, updated, onProgress);
    return {
      added: added.length,
      updated: updated.length,
      unchanged:
        horses.filter(horse => horse.stored && horse.row).length -
        updated.filter(({row}) => row).length,
      ...skipped,
      parentsWithoutRow: added.filter(({row}) => !row).length,
      busiestWithoutRow: busiestWithoutRow(horses),
      absent,
      clearedLinks:
        updated.length > 0 ? await clearImpossibleLinks(db, studbook) : 0,
    };
  });
  if (summary.added + summary.updated > 0) {
    await refreshStatistics(database);
  }
  return summary;
}
