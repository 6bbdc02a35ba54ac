import {openDatabase} from '../db/index.js';
import {createLog} from '../log.js';
import {readSettings} from '../settings.js';

/** For commands that work on the database of either `local` or `serve`. */
export async function withDatabase(work) {
  const {DATABASE_URL, DATA_DIR} = process.env;
  const settings = readSettings('local', {DATABASE_URL, DATA_DIR});
  const db = await openDatabase(settings, createLog(settings));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}
