// The route table again, with its horse private, and a search of every answer.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ask, startChat, startMockModel} from '../../testing/advisers.js';
import {jpeg} from '../../testing/pictures.js';
import {ROUTE_TABLE, requestOf} from '../../testing/routeTable.js';
import {startTestServer} from '../../testing/server.js';
import {createCast, recordsOf} from '../../testing/world.js';
import {sql} from '../db/sql.js';
import {routes} from '../features/index.js';
import {keyIn} from '../features/media/photos.js';

const server = await startTestServer();
after(server.stop);

const NAME = 'Secretmark';

// So that a horse's id is like no other number in an answer.
const giveLongIds = ({db}) =>
  db.run(sql`alter table horses alter id restart with 918273000`);
await giveLongIds(server);

const secretsOf = ({name, id, photoUrl}) => [name, id, keyIn(photoUrl)];

const secretsIn = (answers, secrets) => {
  const text = JSON.stringify(answers).toLowerCase();
  return secrets.filter(secret => text.includes(secret.toLowerCase()));
};

const secrets = [];

function privateRecordsOf(cast) {
  const the = recordsOf(cast, server);
  // From other records, so that no post shares its photo.
  const {horse: publicHorse} = recordsOf(cast, server);
  async function makePrivate({id}) {
    const horse = await cast.owner.patch(`/horses/${id}`, {
      name: NAME,
      private: true,
    });
    secrets.push(...secretsOf(horse));
    return horse;
  }
  let made;
  the.horse = () => (made ??= publicHorse().then(makePrivate));
  return the;
}

const KEEPERS = ['owner', 'sharer'];
// An invitation's notice shows the horse, and an adviser's reply that its owner reports may name it.
const MAY_KNOW = [...KEEPERS, 'invited', 'moderator'];

// The horse on offer is another.
const isAboutHorse = (line, body) =>
  /\{horse\b|(?<!offer)\.horseId/.test(
    line.split('?')[0] + JSON.stringify(body),
  );

/** Whoever gets what a stranger does, asking about the horse, now gets what a blocked account does. */
const whenPrivate = ([line, expected, body]) =>
  Object.entries(expected).map(([role, answer]) => [
    role,
    isAboutHorse(line, body) &&
    !KEEPERS.includes(role) &&
    answer === expected.stranger
      ? expected.blocked
      : answer,
  ]);

const sharedCast = await createCast(server);
const everything = privateRecordsOf(sharedCast);
for (const make of Object.values(everything)) {
  await make();
}

for (const row of ROUTE_TABLE) {
  const [line, , , changesCast] = row;
  test(`with a private horse, who may ${line}`, async () => {
    // The whole table is more than one account may write in a minute.
    await server.db.run(sql`delete from allowances`);
    const cast = changesCast
      ? await createCast(server, 'Another Yard')
      : sharedCast;
    const {method, path, body} = await requestOf(
      row,
      line.startsWith('GET') ? everything : privateRecordsOf(cast),
    );
    for (const [role, expected] of whenPrivate(row)) {
      const answer = await cast[role].request(method, path, body);
      assert.equal(answer.status < 300 ? 'ok' : answer.status, expected, role);
      if (!MAY_KNOW.includes(role)) {
        assert.deepEqual(secretsIn(answer.body, secrets), [], role);
      }
    }
  });
}

/** Every GET route's answer for each of these ids, under each of these queries. */
async function crawl(account, ids, queries) {
  const paths = routes
    .filter(({method}) => method === 'GET')
    .flatMap(({path, query}) =>
      ids.flatMap(id =>
        (query ? queries : ['']).map(
          text => `${path.replaceAll(/:\w+/g, id)}?${text}`,
        ),
      ),
    );
  const answers = [];
  for (const path of new Set(paths)) {
    answers.push((await account.request('GET', path)).body);
  }
  return answers;
}

test('no answer to a stranger, or question to a model, holds a private horse’s name, id or photo key', async t => {
  const model = await startMockModel();
  const yard = await startTestServer({env: model.env});
  t.after(() => yard.stop().then(model.stop));
  await giveLongIds(yard);
  const [owner, stranger] = [await yard.signUp(), await yard.signUp()];

  // While she is public, the stranger ties himself to her in every way he can.
  const grandDam = await owner.post('/horses', {name: 'Elder', sex: 'mare'});
  const mare = await owner.post('/horses', {
    name: NAME,
    photoUrl: (await owner.upload(await jpeg())).url,
    sex: 'mare',
    birthYear: 2010,
    damId: grandDam.pedigreeId,
  });
  const post = await owner.post('/posts', {
    text: 'Out today',
    horseIds: [mare.id, grandDam.id],
  });
  const foal = await stranger.post('/horses', {
    name: 'Acorn',
    sex: 'mare',
    birthYear: 2015,
    damId: mare.pedigreeId,
  });
  const grandFoal = await stranger.post('/pedigree', {
    name: 'Twig',
    sex: 'mare',
    damId: foal.pedigreeId,
  });
  const chat = await startChat(stranger, 'pedigree', mare);
  await stranger.put(`/users/${owner.id}/follow`);
  await stranger.put(`/horses/${mare.id}/follow`);
  await stranger.put(`/posts/${post.id}/like`);

  async function allThatIsTold() {
    const told = model.requests.length;
    for (const adviser of ['pedigree', 'breeding']) {
      const about = await startChat(stranger, adviser, foal);
      await ask(stranger, about, 'Who is her dam?');
    }
    const records = [owner, stranger, mare, grandDam, foal, post, chat];
    return [
      model.requests.slice(told),
      await stranger.request('PATCH', `/horses/${foal.id}`, {birthYear: 2009}),
      await stranger.request('PATCH', `/horses/${foal.id}`, {story: 'Kind.'}),
      await stranger.request('PATCH', `/pedigree/${grandFoal.id}`, {
        birthYear: 2011,
      }),
      await crawl(
        stranger,
        [
          ...records.map(({id}) => id),
          grandFoal.id,
          mare.pedigreeId,
          foal.pedigreeId,
        ],
        [
          'adviser=pedigree',
          ...[NAME, 'Secretmrak', 'Acorn'].map(name => `q=${name}`),
          `horseId=${mare.id}&horseIds=${mare.id}`,
        ],
      ),
    ];
  }

  const hers = secretsOf(mare);
  assert.deepEqual(secretsIn(await allThatIsTold(), hers), hers);
  await owner.patch(`/horses/${mare.id}`, {private: true});
  assert.deepEqual(secretsIn(await allThatIsTold(), hers), []);
  await owner.delete('/users/me');
  assert.deepEqual(secretsIn(await allThatIsTold(), hers), []);
});
