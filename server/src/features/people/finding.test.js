import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const viewer = await server.signUp();

async function signUpWith(profile) {
  const account = await server.signUp();
  await account.patch('/users/me', profile);
  return account;
}

const idsOf = rows => rows.map(({id}) => id);
const find = (list, typed) =>
  viewer.all(`/${list}?q=${encodeURIComponent(typed)}`);
const search = async typed => idsOf(await find('users', typed));
const addHorse = (owner, name, fields) =>
  owner.post('/horses', {name, sex: 'mare', ...fields});
const detailsOf = ({region, disciplines, website}) => [
  region,
  disciplines,
  website,
];

test('a region, disciplines and a website are saved, kept and cleared', async () => {
  const rider = await signUpWith({
    region: ' Co.  Clare ',
    disciplines: ['Polo', 'reining', 'polo'],
    website: 'Example.com/yard',
  });
  await rider.patch('/users/me', {bio: 'Hello'});
  assert.deepEqual(detailsOf(await viewer.get(`/users/${rider.id}`)), [
    'Co. Clare',
    ['polo', 'reining'],
    'https://example.com/yard',
  ]);
  assert.deepEqual(await search('clare'), [rider.id]);

  const cleared = await rider.patch('/users/me', {
    region: '',
    disciplines: [],
    website: null,
  });
  assert.deepEqual(detailsOf(cleared), [null, [], null]);
  assert.deepEqual([await search('clare'), await search('polo')], [[], []]);
});

test('each refusal names its field', async () => {
  for (const [field, value] of [
    ['region', 'x'.repeat(61)],
    ['disciplines', ['jousting']],
    ['disciplines', 'polo'],
    ['disciplines', 'polo hacking racing driving reining showing'.split(' ')],
    ['website', 'http://example.com'],
    ['website', 'https://bank.com@example.com'],
  ]) {
    await assertRefused(
      viewer.request('PATCH', '/users/me', {[field]: value}),
      400,
      {field},
    );
  }
});

test('names come first, then region, discipline and type, then the bio', async () => {
  const best = [
    await signUpWith({displayName: 'Dressage Dan'}),
    await signUpWith({disciplines: ['dressage']}),
    await signUpWith({bio: 'The odd DRESSAGE test.'}),
  ];
  assert.deepEqual(await search('dressage'), idsOf(best));
});

test('words may come from any part of a profile, however they are typed', async () => {
  const {id} = await signUpWith({
    displayName: 'Ottilie Voss',
    type: 'centre',
    region: 'Lüneburg, Lower Saxony',
    disciplines: ['show_jumping'],
    bio: 'Trakehners by the market. 東京都の乗馬クラブ',
  });
  for (const typed of [
    'luneb',
    'showjumping',
    'Show jumping saxony',
    'riding school',
    'ottilie center trakehner',
    '乗馬',
    '東京都',
  ]) {
    assert.deepEqual(await search(typed), [id], typed);
  }
  for (const typed of ['arket', 'saxony trainer', '馬乗', "x' | 'voss", '#']) {
    assert.deepEqual(await search(typed), [], typed);
  }
});

test('a word pages through old and new accounts, each once and newest first', async () => {
  const rows = await server.db.all(sql`
    insert into users (handle, display_name, search_name, type, bio_terms)
    select 'crowd' || n, 'Crowd', 'crowd', 'rider', case when n % 60 = 0 or n > 2390 then 'quorn' else '' end
    from generate_series(1, 2400) n returning id, bio_terms`);
  assert.deepEqual(
    await search('quorn'),
    idsOf(rows.filter(row => row.bioTerms)).reverse(),
  );
});

test('blocked, hidden and deleted accounts are not found by their details', async () => {
  const [blocker, hidden, deleted] = await Promise.all(
    [1, 2, 3].map(() =>
      signUpWith({
        region: 'Rutland',
        bio: 'Rutland',
        website: 'rutland.example',
      }),
    ),
  );
  await blocker.put(`/users/${viewer.id}/block`);
  await server.db.run(
    sql`update users set hidden = true where id = ${hidden.id}`,
  );
  await deleted.delete('/users/me');
  assert.deepEqual(await search('rutland'), []);
  assert.deepEqual(
    await server.db.all(
      sql`select from users u where id = ${deleted.id} and u::text ilike '%rutland%'`,
    ),
    [],
  );
});

test('a row shows three horses in care, pictures first, and never a private one', async () => {
  const owner = await signUpWith({region: 'Fife'});
  const photoUrl = async () => (await owner.upload(await jpeg())).url;
  await addHorse(owner, 'Secret', {private: true, photoUrl: await photoUrl()});
  await addHorse(owner, 'Gone', {status: 'sold'});
  for (const name of ['Ash', 'Birch', 'Cedar']) {
    await addHorse(owner, name);
  }
  const {photo} = await addHorse(owner, 'Damson', {photoUrl: await photoUrl()});
  for (const reader of [viewer, owner]) {
    const [{horses}] = await reader.all('/users?q=fife');
    assert.deepEqual(
      horses.map(horse => [horse.name, horse.photo]),
      [
        ['Damson', photo],
        ['Ash', null],
        ['Birch', null],
      ],
    );
  }
});

test('horses are found by breed and its aliases, after names', async () => {
  const owner = await server.signUp();
  await addHorse(owner, 'Connemara Rose');
  const juniper = await addHorse(owner, 'Juniper', {breed: 'Connie x TB'});
  await addHorse(owner, 'Secret', {breed: 'Connemara', private: true});
  await addHorse(owner, 'Valegro', {breed: 'Dutch Warmblood'});
  const names = async typed =>
    (await find('horses', typed)).map(({name}) => name);

  assert.deepEqual(await names('connemara'), ['Connemara Rose', 'Juniper']);
  assert.deepEqual(await names('KWPN'), ['Valegro']);
  await owner.patch(`/horses/${juniper.id}`, {name: 'June'});
  assert.deepEqual(await names('june thoroughbred'), ['June']);
  await owner.patch(`/horses/${juniper.id}`, {breed: null});
  assert.deepEqual(await names('thoroughbred'), []);
});

test('a free handle is offered before there is a profile', async () => {
  const {accessToken} = await server.anonymous.post('/auth/session', {
    provider: 'local',
    credential: 'no profile yet',
  });
  const newcomer = server.clientFor(accessToken);
  const handleFor = async name =>
    (await newcomer.get(`/users/free-handle?name=${encodeURIComponent(name)}`))
      .handle;

  assert.equal(await handleFor('Sóley O’Neill'), 'soley_oneill');
  assert.equal(await handleFor('Admin'), 'admin2');
  assert.equal(await handleFor('花子'), 'rider');
  const displayName = 'Wolfeschlegelsteinhausen Livery';
  for (let namesakes = 0; namesakes < 7; namesakes += 1) {
    await server.signUp({displayName, handle: await handleFor(displayName)});
  }
  assert.match(await handleFor(displayName), /^wolfeschlegel[a-z]+\d{2,}$/);
});
