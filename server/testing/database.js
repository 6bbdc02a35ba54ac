import {randomUUID} from 'node:crypto';
import {cp, mkdtemp, rename, rm} from 'node:fs/promises';
import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {openEmbedded} from '../src/db/embedded.js';

const {TEST_DATABASE_URL} = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

const scratchDir = () => mkdtemp(join(tmpdir(), 'equestrian-test-'));
const removeDir = path => rm(path, {recursive: true, force: true});

// Creating a PGlite directory takes seconds; copying an empty one does not.
async function blankEmbeddedDatabase() {
  const version = createRequire(import.meta.url)('../../package.json')
    .dependencies['@electric-sql/pglite'];
  const template = join(
    tmpdir(),
    `equestrian-blank-${version}-${process.getuid?.()}`,
  );
  if (!existsSync(template)) {
    const draft = await scratchDir();
    await (await openEmbedded(draft)).close();
    // Another test process may have finished first.
    await rename(draft, template).catch(() => removeDir(draft));
  }
  return template;
}

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const addressOf = name =>
  Object.assign(new URL(TEST_DATABASE_URL), {pathname: name}).href;

/** The address of a PostgreSQL database that is made once and left in place. */
export async function keptDatabase(name) {
  const ALREADY_EXISTS = '42P04';
  await administer(`create database ${name}`).catch(
    error => error.code === ALREADY_EXISTS || Promise.reject(error),
  );
  return addressOf(name);
}

/**
 * The settings of an empty installation: on PostgreSQL when TEST_DATABASE_URL
 * is set, and otherwise embedded.
 */
export async function createInstallation({embedded = !onPostgres} = {}) {
  const DATA_DIR = await scratchDir();
  if (embedded) {
    await cp(await blankEmbeddedDatabase(), DATA_DIR, {recursive: true});
    return {env: {DATA_DIR}, remove: () => removeDir(DATA_DIR)};
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: addressOf(name),
    },
    remove: () =>
      Promise.all([
        removeDir(DATA_DIR),
        administer(`drop database ${name} with (force)`),
      ]),
  };
}
