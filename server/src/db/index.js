import {SetupError} from '../errors.js';
import {migrate} from './migrate.js';

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

const fieldNames = new Map();
function fieldFor({name}) {
  if (!fieldNames.has(name)) {
    fieldNames.set(
      name,
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
    );
  }
  return fieldNames.get(name);
}

function toRecords({fields, rows}) {
  const names = fields.map(fieldFor);
  // Copies of one blank share its shape; a wide record built up from `{}` is slow to fill and read.
  const blank = Object.fromEntries(names.map(name => [name, null]));
  return rows.map(row => {
    const record = {...blank};
    names.forEach((name, column) => {
      record[name] = row[column];
    });
    return record;
  });
}

function queries(query) {
  const all = async statement => toRecords(await query(statement));
  return {
    all,
    one: async statement => (await all(statement))[0],
    run: async statement => (await query(statement)).rowCount,
  };
}

async function transaction(engine, work, attempt = 1) {
  const callbacks = [];
  let result;
  try {
    result = await engine.transaction(query => {
      const tx = {
        ...queries(query),
        transaction: nested => nested(tx),
        afterCommit: callback => callbacks.push(callback),
      };
      return work(tx);
    });
  } catch (error) {
    if (error.code === DEADLOCK && attempt < ATTEMPTS) {
      return transaction(engine, work, attempt + 1);
    }
    throw error;
  }
  callbacks.forEach(callback => callback());
  return result;
}

async function openEngine({DATABASE_URL, DATA_DIR, inMemory}, log) {
  if (DATABASE_URL && !inMemory) {
    const {openPostgres} = await import('./postgres.js');
    return openPostgres(DATABASE_URL, log);
  }
  const {openEmbedded} = await import('./embedded.js');
  return openEmbedded(inMemory ? undefined : DATA_DIR);
}

/**
 * The migrated database. `all`, `one` and `run` take a `sql` template and give
 * the rows (fields in camelCase), the first row, or the number of rows changed.
 * `listen(channels, onGap)` calls `onGap` when notifications may have been lost.
 */
export async function openDatabase(settings, log) {
  const engine = await openEngine(settings, log);
  try {
    await migrate(engine, log);
  } catch (error) {
    await engine.close();
    const {message, code} = error.cause ?? error;
    throw new SetupError(
      `the database could not be opened: ${message || code}`,
      {cause: error},
    );
  }
  return {
    ...queries(engine.query),
    transaction: work => transaction(engine, work),
    listen: engine.listen,
    close: engine.close,
  };
}
