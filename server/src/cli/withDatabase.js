import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {openDatabase} from '../db/index.js';
import {SetupError} from '../errors.js';
import {createLog} from '../log.js';
import {readSettings} from '../settings.js';

// An operator of `serve` who forgets DATABASE_URL must not think that it worked.
function explainEmbedded({DATA_DIR}, mayCreate) {
  if (!mayCreate && !existsSync(join(DATA_DIR, 'database'))) {
    throw new SetupError(
      `DATABASE_URL is not set, and ${DATA_DIR} holds no embedded database. Set DATABASE_URL or DATA_DIR as your server has it.`,
    );
  }
  console.error(
    `DATABASE_URL is not set: using the embedded database in ${DATA_DIR}.`,
  );
}

/** For commands that work on the database of either `local` or `serve`. */
export async function withDatabase(work, {mayCreate = false} = {}) {
  const {DATABASE_URL, DATA_DIR} = process.env;
  const settings = readSettings('local', {DATABASE_URL, DATA_DIR});
  if (!settings.DATABASE_URL) {
    explainEmbedded(settings, mayCreate);
  }
  const db = await openDatabase(settings, createLog(settings));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
