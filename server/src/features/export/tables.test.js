import assert from 'node:assert/strict';
import {Writable} from 'node:stream';
import {after, test} from 'node:test';
import {startTestServer} from '../../../testing/server.js';
import {createCast, recordsOf} from '../../../testing/world.js';
import {sql} from '../../db/sql.js';
import {deleteUser} from '../accounts/users.js';
import {exportedFiles} from './files.js';
import {writeZip} from './zip.js';

const NOT_EXPORTED = {
  sessions: 'a credential',
  sockets: 'lasts as long as a connection',
  idempotency_keys: 'holds only the id of what was made',
  report_photos: 'for moderators only',
  coach_sessions: 'ties an exported message to exported events',
};

const server = await startTestServer();
after(server.stop);

const {services} = server;
const cast = await createCast(server);
for (const make of Object.values(recordsOf(cast, server))) {
  await make();
}

/** The tables that `pattern` finds in the statements that `work(db)` runs. */
async function tablesIn(pattern, work) {
  const tables = new Set();
  await server.db.transaction(db => {
    const noting = method => statement => {
      for (const [, table] of statement.text.matchAll(pattern)) {
        tables.add(table);
      }
      return db[method](statement);
    };
    const [all, one, run] = ['all', 'one', 'run'].map(noting);
    return work({...db, all, one, run});
  });
  return tables;
}

const exported = await tablesIn(/\b(?:from|join)\s+(\w+)/g, db =>
  writeZip(
    exportedFiles({db, services, userId: cast.owner.id}),
    new Writable({write: (_chunk, _encoding, next) => next()}),
  ),
);
const cleared = await tablesIn(/\b(?:delete from|update)\s+(\w+)/g, db =>
  deleteUser(db, services.features, cast.owner.id),
);

const references = await server.db.all(sql`
  select conrelid::regclass::text as child, confrelid::regclass::text as parent, confdeltype = 'c' as cascades
  from pg_constraint where contype = 'f'
  union
  select table_name::text, 'users', false from information_schema.columns
  where table_schema = current_schema() and column_name ~ '^(user|actor|owner|author)_id$'`);

/** Adds the tables that refer to these, at any remove. */
function withChildren(tables, links) {
  const all = new Set(tables);
  for (const table of all) {
    links
      .filter(({parent}) => parent === table)
      .forEach(({child}) => all.add(child));
  }
  return all;
}

const ofAccounts = [...withChildren(['users'], references)];
const deleted = withChildren(
  cleared,
  references.filter(({cascades}) => cascades),
);

test('every table that refers to an account is in `inExport` or `onAccountDeleted`', () => {
  assert.ok(ofAccounts.includes('ai_messages'));
  assert.deepEqual(
    ofAccounts.filter(table => !exported.has(table) && !deleted.has(table)),
    [],
  );
});

test('a table is left out of the export only for a stated reason', () => {
  assert.deepEqual(
    ofAccounts.filter(table => !exported.has(table)).sort(),
    Object.keys(NOT_EXPORTED).sort(),
  );
});
