import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {extractText, getDocumentProxy} from 'unpdf';
import {assertRefused} from '../../../testing/expect.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {inDays} from '../../../testing/world.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const owner = await server.signUp({displayName: 'Lena Hartley'});
const addHorse = fields =>
  owner.post('/horses', {name: 'Maple', sex: 'mare', ...fields});
const addEvent = (horse, fields) =>
  owner.post(`/horses/${horse.id}/events`, {
    kind: 'vet',
    durationMin: 30,
    ...fields,
  });

async function read(horse, query = '') {
  const bytes = await owner.get(`/horses/${horse.id}/record.pdf?${query}`);
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const {text, totalPages} = await extractText(pdf, {mergePages: true});
  return {bytes, pdf, totalPages, text: text.replace(/\s+/g, ' ')};
}

const assertHolds = (text, phrases) =>
  assert.deepEqual(
    phrases.filter(phrase => !text.includes(phrase)),
    [],
  );

const sire = await owner.post('/pedigree', {name: 'Cruising', sex: 'stallion'});
const maple = await addHorse({
  birthDate: '2015-05-12',
  passportNumber: '372414009876543',
  microchipNumber: '985101045012345',
  sireId: sire.id,
  photoUrl: (await owner.upload(await jpeg())).url,
});
await addEvent(maple, {
  title: 'Booster',
  notes: 'Хромота, πέταλα, Łódź, 馬 and 🐴.',
  startAt: '2020-03-01T23:30:00.000Z',
  done: true,
});
await addEvent(maple, {
  kind: 'training',
  title: 'Gridwork',
  startAt: inDays(-3),
  done: true,
});
await addEvent(maple, {kind: 'farrier', title: 'Shoes', startAt: inDays(-4)});

test('it holds the photo, facts, numbers, pedigree, history and what is due', async () => {
  const {bytes, text} = await read(maple);
  assertHolds(text, [
    'Owned by Lena Hartley',
    '12 May 2015',
    '372414009876543',
    '985101045012345',
    'Cruising',
    'Farrier Shoes Overdue',
    '1 Mar 2020 Vet Booster',
  ]);
  assert.doesNotMatch(text, /Gridwork/);
  assert.ok(bytes.includes(await owner.get(`${maple.photoUrl}?size=feed`)));
});

test('Latin, Greek and Cyrillic are kept, and any other character is a mark', async () => {
  assertHolds((await read(maple)).text, ['Хромота, πέταλα, Łódź, □ and □.']);
});

test('notes are printed as typed, however long a word is', async () => {
  const horse = await addHorse();
  const word = 'abcdefghij'.repeat(150);
  await addEvent(horse, {
    title: 'Bute',
    notes: `2x10 ml -> rest\n${word}`,
    startAt: inDays(-1),
    done: true,
  });
  const {text} = await read(horse);
  assertHolds(text, ['2x10 ml -> rest abc']);
  assert.equal(text.match(/abcdefghij/g).join(''), word);
});

test('notes and numbers can each be left out', async () => {
  const shown = async query => {
    const {text} = await read(maple, query);
    return ['Booster', 'Łódź', '372414', '985101'].filter(word =>
      text.includes(word),
    );
  };
  assert.deepEqual(await shown('notes=false'), ['Booster', '372414', '985101']);
  assert.deepEqual(await shown('numbers=false'), ['Booster', 'Łódź']);
});

test('days are those of the time zone asked for', async () => {
  assertHolds((await read(maple, 'timeZone=Europe/Athens')).text, [
    '2 Mar 2020',
    '12 May 2015',
  ]);
  await assertRefused(
    owner.request('GET', `/horses/${maple.id}/record.pdf?timeZone=Nowhere`),
    400,
    {field: 'timeZone'},
  );
});

test('a new foal has one page, which fits both A4 and Letter', async () => {
  const foal = await addHorse({birthDate: inDays(-45).slice(0, 10)});
  const {pdf, text, totalPages} = await read(foal);
  assertHolds(text, ['Filly', '1 month', 'No visit is recorded yet.']);
  assert.equal(totalPages, 1);
  assert.deepEqual((await pdf.getPage(1)).view, [0, 0, 595, 792]);
});

test('a history too long to print says how much is left out, and fits without its notes', async () => {
  const horse = await addHorse();
  await server.db.run(sql`
    insert into horse_records (horse_id, kind, title, notes, duration_min, done_at)
    select ${horse.id}::bigint, 'vet', 'Visit ' || n || '.', 'a' || repeat(chr(10), 1900) || 'z', 30,
      now() - n * interval '1 day'
    from generate_series(1, 5) n`);
  const {text} = await read(horse);
  assertHolds(text, ['Visit 3.', 'no room for 2 earlier visits']);
  assertHolds((await read(horse, 'notes=false')).text, ['Visit 5.']);
});
