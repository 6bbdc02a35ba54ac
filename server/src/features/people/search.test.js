import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const viewer = await server.signUp();

const search = async typed =>
  (await viewer.all(`/users?q=${encodeURIComponent(typed)}`)).map(
    ({handle}) => handle,
  );

test('a name or handle is found however it is typed', async () => {
  await server.signUp({
    displayName: 'Sóley Þórsdóttir-O’Neill',
    handle: 'hof_stud',
  });
  for (const typed of [
    'SOLEY',
    'só',
    'thorsdottir',
    "o'neill",
    'oneill soley',
    'dottir',
    '@Hof_Stud',
    'hof_s',
  ]) {
    assert.deepEqual(await search(typed), ['hof_stud'], typed);
  }
  assert.deepEqual(await search('soley smith'), []);
});

test('other scripts, and a handle without letters, are found', async () => {
  await server.signUp({displayName: '山田花子', handle: '___'});
  await server.signUp({displayName: 'Юлия', handle: 'yulia'});
  assert.deepEqual(await search('花子'), ['___']);
  assert.deepEqual(await search('子花'), []);
  assert.deepEqual(await search('___'), ['___']);
  assert.deepEqual(await search('юли'), ['yulia']);
});

test('the exact handle comes first, then names that start with the query', async () => {
  const best = [
    ['Anna Berg', 'fern'],
    ['Fern', 'exact_name'],
    ['Fernando Ruiz', 'starts_name'],
    ['Little Fern Farm', 'starts_word'],
    ['Inferno Stud', 'inside'],
  ];
  for (const [displayName, handle] of best) {
    await server.signUp({displayName, handle});
  }
  assert.deepEqual(
    await search('fern'),
    best.map(([, handle]) => handle),
  );
});

test('results page across ranks with each account once', async () => {
  const accounts = await Promise.all(
    Array.from({length: 23}, (_, n) =>
      server.signUp({displayName: n % 2 ? 'Quorn Hunt' : 'The Quorn'}),
    ),
  );
  assert.deepEqual(
    (await search('quorn')).sort(),
    accounts.map(({handle}) => handle).sort(),
  );
});

test('a renamed account is found only by its new name', async () => {
  const rider = await server.signUp({displayName: 'Wexford'});
  await rider.patch('/users/me', {displayName: 'Kildare'});
  assert.deepEqual(
    [await search('wexford'), await search('kildare')],
    [[], [rider.handle]],
  );
});

test('wildcards are text, and an overlong query is refused', async () => {
  for (const typed of ['%', '_', '\\', '🏇']) {
    assert.deepEqual(await search(typed), [], typed);
  }
  await assertRefused(
    viewer.request('GET', `/users?q=${'a'.repeat(61)}`),
    400,
    {field: 'q'},
  );
});

test('an empty query lists the newest accounts but your own', async () => {
  const [earlier, newcomer] = [await server.signUp(), await server.signUp()];
  const {items} = await newcomer.get('/users?q=');
  assert.equal(items[0].id, earlier.id);
});
