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
} from '../../../testing/advisers.js';
import {assertRefused, eventually} from '../../../testing/expect.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function ownerWith() {
  const owner = await server.signUp();
  return {
    owner,
    horse: await owner.post('/horses', {name: 'Maple', sex: 'mare'}),
  };
}

const trySending = (user, chat, body = {text: 'Hello'}) =>
  user.request('POST', `/ai/threads/${chat.id}/messages`, body);

test('a built-in reply answers what was asked, or says what it can', async () => {
  const owner = await server.signUp();
  for (const [adviser, question, expected] of [
    ['vet', 'He is choking on his feed', /^[^\n]*call your vet now\.$/],
    ['vet', 'How do I treat mud fever?', /^Mud fever/],
    ['vet', 'How much should I feed?', /forage/],
    [
      'vet',
      'He is off his feed, what should he eat?',
      /^If your horse seems unwell/,
    ],
    [
      'vet',
      'How much weight can he carry?',
      /^I can’t answer that.*I can give/,
    ],
    ['vet', 'What is a normal pulse?', /28 to 44/],
    ['vet', 'How do I prevent colic?', /^To make colic less likely/],
    [
      'breeding',
      'Covered on 3 May. When is she due?',
      /^[^\n]*due date[^\n]*$/,
    ],
    ['breeding', 'How long is a pregnancy?', /340 days/],
    ['breeding', 'When should I wean?', /^I can’t answer that.*I can rank/],
    ['coach', 'Which bit?', /^I can’t answer that.*I can plan/],
  ]) {
    const {reply} = await ask(owner, await startChat(owner, adviser), question);
    assert.match(reply.text, expected);
  }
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
      /Maple.*0 of 30 ancestors known[^]*coefficient is unknown/,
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
    ['fitness', {text: 'Hi', fitness: 'fine'}],
    ['weekdays', {text: 'Hi', weekdays: []}],
    ['time', {text: 'Hi', time: '25:00'}],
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
