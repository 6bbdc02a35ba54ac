import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {startTestServer} from '../../testing/server.js';
import * as rules from '../rules.js';
import {hasEveryWord} from './hasEveryWord.js';
import {sql} from './sql.js';

const server = await startTestServer();
after(server.stop);

const viewer = await server.signUp();

const SPELLINGS = {
  'Quidam d’Orval': ['orval', "d'orval"],
  'St.Elmo': ['elmo', 'st elmo'],
  'Midnight Silver Star': ['midnight star', 'star mid'],
  シラユキヒメ: ['ユキヒメ', 'ゆきひめ', 'ヒメ'],
  汗血宝马: ['宝'],
  أَحْمَد: ['احمد'],
  שָׁלוֹם: ['שלום'],
  Κωνσταντίνος: ['ΚΩΝΣ', 'κωνσταντινοσ'],
};

async function namesFound(list, typed) {
  const {items} = await viewer.get(`/${list}?q=${encodeURIComponent(typed)}`);
  return items.map(item => item.displayName ?? item.name);
}

test('people, horses and pedigrees are found by the same words', async () => {
  for (const [name, spellings] of Object.entries(SPELLINGS)) {
    const owner = await server.signUp({displayName: name});
    await owner.post('/horses', {name, sex: 'mare'});
    for (const typed of spellings) {
      for (const list of ['users', 'horses', 'pedigree']) {
        assert.deepEqual(await namesFound(list, typed), [name], list + typed);
      }
    }
  }
});

test('names that swell when folded are stored and found', async () => {
  const marks = letter =>
    Array.from({length: 15}, (_, mark) =>
      String.fromCodePoint(0x483 + ((letter * 7 + mark * mark) % 7)),
    ).join('');
  const marked = Array.from(
    {length: 60},
    (_, letter) => String.fromCodePoint(0x430 + (letter % 30)) + marks(letter),
  ).join('');
  for (const name of [marked, '\ufdfa'.repeat(60)]) {
    const owner = await server.signUp({displayName: name});
    await owner.post('/horses', {name, registeredName: name, sex: 'mare'});
    for (const list of ['users', 'horses', 'pedigree']) {
      assert.deepEqual(await namesFound(list, name), [name], list);
    }
  }
});

test('the database matches as the phone does', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'abÉ 1-’%馬я'),
    maxLength: 8,
  });
  return fc.assert(
    fc.asyncProperty(text, text, async (name, typed) => {
      const folded = rules.searchName(name + typed.slice(1));
      const {words} = rules.readSearch(typed);
      fc.pre(words.length > 0);
      const {matches} = await server.db.one(sql`
        select ${hasEveryWord('name', words)} as matches from (select ${folded}::text as name) given`);
      return matches === rules.hasEveryWord(folded, words);
    }),
    {seed: 1},
  );
});
