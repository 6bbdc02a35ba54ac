import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {readFileSync, readdirSync} from 'node:fs';
import {basename} from 'node:path';
import {after, test} from 'node:test';
import {createReleasedInstallation, readRecorded} from '../testing/released.js';
import {startTestServer} from '../testing/server.js';
import {raw, sql} from './db/sql.js';

const installation = await createReleasedInstallation(1);
const server = await startTestServer({env: installation.env});
after(async () => {
  await server.stop();
  await installation.remove();
});

const answers = await readRecorded(1, 'answers');

async function signIn(credential) {
  const {accessToken} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential,
  });
  return server.clientFor(accessToken);
}

/** `value` without the fields that `released` lacks. */
function fieldsLike(released, value) {
  if (Array.isArray(value)) {
    return value.map((item, index) => fieldsLike(released?.[index], item));
  }
  return value && released && typeof value === 'object'
    ? Object.fromEntries(
        Object.keys(released).map(key => [
          key,
          fieldsLike(released[key], value[key]),
        ]),
      )
    : value;
}

test('released migrations are as they were', () => {
  const folder = new URL('../migrations/', import.meta.url);
  const hash = createHash('sha256');
  for (const name of readdirSync(folder).sort().slice(0, 13)) {
    hash.update(name).update(readFileSync(new URL(name, folder)));
  }
  assert.equal(
    hash.digest('hex'),
    '537b73be87568e1a1bb82663693a6a69e6222753d158947500eb0a64af971966',
  );
});

for (const {as, path, body} of answers) {
  test(`${path} answers ${as} with all that it did`, async () => {
    const answer = await (await signIn(as)).get(path);
    assert.deepEqual(fieldsLike(body, answer), body);
  });
}

test('each picture gives the same bytes at the same address, and has the newer sizes', async () => {
  const owner = await signIn('owner');
  const folder = new URL('../testing/formats/1/media/', import.meta.url);
  const stored = readdirSync(folder, {recursive: true}).filter(name =>
    name.includes('.'),
  );
  assert.equal(stored.length, 15);
  for (const name of stored) {
    const [, key, size] = /^(.{36}).(\w+)\.jpg$/.exec(basename(name));
    assert.deepEqual(
      await owner.get(`/media/${key}?size=${size}`),
      readFileSync(new URL(name, folder)),
    );
    const card = await owner.get(`/media/${key}?size=card`);
    assert.equal(card.toString('ascii', 8, 12), 'WEBP');
  }
});

test('a request repeated across the upgrade creates nothing', async () => {
  for (const {as, path, key, body, id} of await readRecorded(1, 'keys')) {
    const client = await signIn(as);
    const record = await client.post(path, body, {'idempotency-key': key});
    assert.equal(record.id ?? record.userId, id, path);
  }
});

test('an open report keeps what it is about', async () => {
  const moderator = await signIn('mod');
  const [{reported, content}] = await moderator.all('/reports');
  assert.deepEqual(
    [reported.text, reported.photos, content.edited],
    [content.text, content.photos, false],
  );
});

test('a deleted post’s words are in no table', async () => {
  const tables = await server.db.all(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  for (const {name} of tables) {
    const rows = await server.db.all(
      sql`select from ${raw(name)} t where t::text like '%Erased words%'`,
    );
    assert.deepEqual(rows, [], name);
  }
});

test('stored text is tidied, and found by today’s rule', async () => {
  const owner = await signIn('owner');
  const find = async (list, typed) =>
    (await owner.get(`/${list}?q=${encodeURIComponent(typed)}`)).items[0];
  assert.equal((await find('users', 'ΚΩΝΣΤΑΝΤΙΝΟΣ')).handle, 'reader');
  assert.equal((await find('horses', 'احمد')).name, 'أَحْمَد');
  assert.equal((await find('pedigree', 'שלום')).name, 'שָׁלוֹם');
  assert.equal((await find('users', 'ponies field')).handle, 'owner');
  assert.equal((await find('horses', 'connie')).name, 'Maple');

  const tess = await find('users', 'tess');
  assert.equal(tess.displayName, 'Tess of the Moor');
  const [post] = await owner.all(`/users/${tess.id}/posts`);
  const [comment] = await owner.all(`/posts/${post.id}/comments`);
  assert.equal(comment.text, 'Far\n\nbelow');
});

test('a saved plan knows its sessions in the calendar', async () => {
  const {messages} = await (await signIn('owner')).get('/ai/threads/1');
  const {savedSessions, proposedEvents} = messages[1];
  assert.deepEqual(
    savedSessions,
    proposedEvents.map(({startAt}) => startAt),
  );
});
