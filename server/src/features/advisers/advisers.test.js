import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, before, test} from 'node:test';
import {WebSocket} from 'ws';
import {
  ask,
  outcomeOf,
  send,
  setMessagesUsed,
  startChat,
  yearsAgo,
} from '../../../testing/advisers.js';
import {assertRefused, eventually} from '../../../testing/expect.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const DAY_MS = 86_400_000;
const inDays = days => new Date(Date.now() + days * DAY_MS).toISOString();

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function ownerWith(fields) {
  const owner = await server.signUp();
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    birthYear: yearsAgo(10),
    ...fields,
  });
  const events = async () =>
    (
      await owner.get(
        `/horses/${horse.id}/events?from=${inDays(-1)}&to=${inDays(40)}`,
      )
    ).items;
  const plan = async options =>
    (
      await ask(
        owner,
        await startChat(owner, 'coach', horse),
        'A plan',
        options,
      )
    ).reply;
  return {owner, horse, events, plan};
}

const trySending = (user, chat, body = {text: 'Hello'}) =>
  user.request('POST', `/ai/threads/${chat.id}/messages`, body);

test('a thin horse gets light work, saved only when asked and only once', async () => {
  const {owner, events, plan} = await ownerWith({conditionScore: 3});
  const reply = await plan();
  assert.ok(reply.standIn);
  assert.ok(
    reply.proposedEvents.length > 0 && reply.proposedEvents.length <= 14,
  );
  for (const {intensity, durationMin, startAt} of reply.proposedEvents) {
    assert.equal(intensity, 'light');
    assert.ok(durationMin <= 30 && startAt > inDays(0) && startAt < inDays(28));
  }
  assert.deepEqual(await events(), []);

  const path = `/ai/messages/${reply.id}/schedule`;
  await assertRefused((await server.signUp()).request('POST', path), 404);
  await Promise.all([owner.post(path), owner.post(path), owner.post(path)]);
  assert.deepEqual(
    (await events()).map(({startAt, kind, createdBy}) => [
      startAt,
      kind,
      createdBy,
    ]),
    reply.proposedEvents.map(({startAt}) => [startAt, 'training', 'coachAi']),
  );
  assert.match((await plan()).text, /calendar is already full/);
});

test('a plan keeps the owner’s clock, and clear of the farrier', async () => {
  const {owner, horse, plan} = await ownerWith({conditionScore: 5});
  const inTokyo = {timeZone: 'Asia/Tokyo'};
  const first = (await plan(inTokyo)).proposedEvents;
  assert.ok(first.every(({startAt}) => startAt.includes('T01:00')));
  assert.ok(first.some(({intensity}) => intensity === 'hard'));

  const {startAt} = first[2];
  await owner.post(`/horses/${horse.id}/events`, {
    kind: 'farrier',
    title: 'Shoes',
    startAt,
    durationMin: 60,
  });
  assert.ok(
    (await plan(inTokyo)).proposedEvents.every(
      event => event.startAt !== startAt,
    ),
  );
});

test('a plan is not saved once the horse has lost condition, nor a question', async () => {
  const {owner, horse, events, plan} = await ownerWith({conditionScore: 5});
  const {id, questionId} = await plan();
  await owner.patch(`/horses/${horse.id}`, {conditionScore: 2});
  await assertRefused(
    owner.request('POST', `/ai/messages/${id}/schedule`),
    409,
    {code: 'plan_out_of_date'},
  );
  await assertRefused(
    owner.request('POST', `/ai/messages/${questionId}/schedule`),
    409,
  );
  assert.deepEqual(await events(), []);
});

test('a reply arrives on the socket, and the thread is listed', async t => {
  const owner = await server.signUp();
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  t.after(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({token: owner.accessToken}));
  await once(socket, 'message');

  const chat = await startChat(owner, 'vet');
  const delivery = once(socket, 'message');
  const {status, body} = await trySending(owner, chat, {text: 'He has\ncolic'});
  assert.equal(status, 202);
  const {reply} = await outcomeOf(owner, body);
  assert.deepEqual(JSON.parse((await delivery)[0]), {
    type: 'message',
    message: reply,
  });
  assert.match(reply.text, /^[^\n]*call your vet now/);
  assert.equal(reply.disclaimer, 'Not a diagnosis; consult your vet');

  const titles = async adviser =>
    (await owner.all(`/ai/threads?adviser=${adviser}`)).map(({title}) => title);
  assert.deepEqual(await titles('vet'), ['He has colic']);
  assert.deepEqual(await titles('coach,breeding'), []);
});

test('threads page without a gap', async () => {
  const owner = await server.signUp();
  const chats = await Promise.all(
    Array.from({length: 23}, () => startChat(owner, 'vet')),
  );
  const ids = list => list.map(({id}) => id).sort();
  assert.deepEqual(ids(await owner.all('/ai/threads')), ids(chats));
});

test('of racing messages 30 get through, and deleting gives none back', async () => {
  const {owner, horse} = await ownerWith();
  const chats = [
    await startChat(owner, 'vet'),
    await startChat(owner, 'coach', horse),
  ];
  const results = await Promise.all(
    Array.from({length: 36}, (_, index) => trySending(owner, chats[index % 2])),
  );
  const accepted = results.filter(({status}) => status === 202);
  assert.equal(accepted.length, 30);
  await Promise.all(accepted.map(({body}) => outcomeOf(owner, body)));
  const refused = results.find(({status}) => status === 429);
  assert.ok(refused.headers.get('retry-after') <= 86_400);

  await owner.delete(`/horses/${horse.id}`);
  await owner.delete(`/ai/threads/${chats[0].id}`);
  assert.deepEqual(await owner.all('/ai/threads'), []);
  await assertRefused(
    trySending(owner, await startChat(owner, 'breeding')),
    429,
    {message: /daily limit reached/},
  );
});

test('the limit starts again the next day, and a repeated key counts once', async () => {
  const owner = await server.signUp();
  const chat = await startChat(owner, 'vet');
  await setMessagesUsed(server.db, owner, 30);
  await server.db.run(
    sql`update ai_usage set day = day - 1 where user_id = ${owner.id}`,
  );
  const sendOnce = () =>
    owner.post(
      `/ai/threads/${chat.id}/messages`,
      {text: 'Hay?'},
      {'idempotency-key': 'a'},
    );
  assert.equal((await sendOnce()).id, (await sendOnce()).id);
  assert.deepEqual(
    await server.db.one(
      sql`select used from ai_usage where user_id = ${owner.id}`,
    ),
    {used: 1},
  );
});

test('the stand-in reads no X-ray, which is private and goes with its chat', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const chat = await startChat(owner, 'vet');
  const {url: imageUrl} = await owner.upload(
    await jpeg({colour: '#444'}),
    'xray',
  );
  const {reply} = await ask(owner, chat, '', {imageUrl});
  assert.match(reply.text, /cannot read images[^]*ask your vet next/);
  assert.ok(reply.disclaimer);

  const photo = await owner.upload(await jpeg(), 'xray');
  assert.match(
    (await ask(owner, chat, 'And this?', {imageUrl: photo.url})).reply.text,
    /could not read as X-ray/,
  );

  await assertRefused(other.request('GET', imageUrl), 404);
  await assertRefused(
    trySending(other, await startChat(other, 'vet'), {imageUrl}),
    400,
    {field: 'imageUrl'},
  );
  await owner.delete(`/ai/threads/${chat.id}`);
  await assertRefused(owner.request('GET', imageUrl), 404);
});

test('only a pedigree chat may be about another’s horse, until a block', async () => {
  const {owner, horse} = await ownerWith();
  const visitor = await server.signUp();
  for (const adviser of ['coach', 'vet', 'breeding']) {
    await assertRefused(
      visitor.request('POST', '/ai/threads', {adviser, horseId: horse.id}),
      403,
    );
  }
  const chats = [
    await startChat(visitor, 'pedigree', horse),
    await visitor.post('/ai/threads', {
      adviser: 'pedigree',
      pedigreeId: horse.pedigreeId,
    }),
  ];
  for (const chat of chats) {
    assert.match(
      (await ask(visitor, chat, 'Who is she?')).reply.text,
      /Maple.*0 of 30 ancestors known/,
    );
    await assertRefused(owner.request('GET', `/ai/threads/${chat.id}`), 404);
    await assertRefused(owner.request('DELETE', `/ai/threads/${chat.id}`), 404);
    await assertRefused(trySending(owner, chat), 404);
  }
  await owner.put(`/users/${visitor.id}/block`);
  assert.deepEqual(await visitor.all('/ai/threads'), []);
  await assertRefused(trySending(visitor, chats[0]), 404);
});

test('bad input names its field and costs no message', async () => {
  const owner = await server.signUp();
  const chat = await startChat(owner, 'coach');
  await setMessagesUsed(server.db, owner, 29);
  const {url} = await owner.upload(await jpeg(), 'xray');
  for (const [field, body] of [
    ['text', {text: '  '}],
    ['text', {text: 'x'.repeat(4001)}],
    ['text', {text: 'a\0'}],
    ['timeZone', {text: 'Hi', timeZone: 'Mars/Olympus'}],
    ['imageUrl', {text: 'Hi', imageUrl: url}],
  ]) {
    await assertRefused(trySending(owner, chat, body), 400, {field});
  }
  for (const [field, body] of [
    ['adviser', {adviser: 'farrier'}],
    ['horseId', {adviser: 'pedigree'}],
    ['pedigreeId', {adviser: 'vet', pedigreeId: '1'}],
  ]) {
    await assertRefused(owner.request('POST', '/ai/threads', body), 400, {
      field,
    });
  }
  await assertRefused(
    owner.request('GET', '/ai/threads?adviser=farrier'),
    400,
    {field: 'adviser'},
  );
  assert.equal((await ask(owner, chat, 'x'.repeat(4000))).status, 'answered');
});

test('deleting an account removes its chats and X-rays', async () => {
  const owner = await server.signUp();
  const {url} = await owner.upload(await jpeg(), 'xray');
  await send(owner, await startChat(owner, 'vet'), '', {imageUrl: url});
  await owner.delete('/users/me');
  await eventually(async () => {
    const left = await server.db.all(sql`
      select from ai_threads where user_id = ${owner.id}
      union all select from ai_usage where user_id = ${owner.id}
      union all select from media where owner_id = ${owner.id}`);
    assert.equal(left.length, 0);
  });
});
