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

/**
 * Adds and updates the entries of `studbook` from a table (see `openTable`),
 * wholly or not at all, and says what it did.
 */
export async function importStudbook(
  database,
  table,
  {studbook, breed, onProgress},
) {
  const problems = createProblems();
  const {records, repeats, captions} = await readRecords(
    table,
    problems,
    onProgress,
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
      repeats,
      captions,
      parentsWithoutRow: added.filter(({row}) => !row).length,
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
