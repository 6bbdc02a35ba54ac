import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {ask, startChat, yearsAgo} from '../../../testing/advisers.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';

const DAY_MS = 86_400_000;
const inDays = days => new Date(Date.now() + days * DAY_MS).toISOString();
const starts = events => events.map(({startAt}) => startAt);
const scheduleOf = ({id}) => `/ai/messages/${id}/schedule`;

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

async function ownerWith(fields) {
  const owner = await server.signUp();
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    birthYear: yearsAgo(10),
    conditionScore: 5,
    ...fields,
  });
  const path = `/horses/${horse.id}/events`;
  return {
    owner,
    horse,
    events: async () =>
      (await owner.get(`${path}?from=${inDays(-1)}&to=${inDays(40)}`)).items,
    book: startAt =>
      owner.post(path, {
        kind: 'farrier',
        title: 'Shoes',
        startAt,
        durationMin: 60,
      }),
    plan: async ({text = 'A plan', ...wishes} = {}) =>
      (await ask(owner, await startChat(owner, 'coach', horse), text, wishes))
        .reply,
  };
}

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
});

test('a plan keeps the owner’s clock, and clear of the farrier', async () => {
  const {book, plan} = await ownerWith();
  const inTokyo = {timeZone: 'Asia/Tokyo'};
  const first = (await plan(inTokyo)).proposedEvents;
  assert.ok(first.every(({startAt}) => startAt.includes('T01:00')));
  assert.ok(first.some(({intensity}) => intensity === 'hard'));

  const {startAt} = first[2];
  await book(startAt);
  assert.ok(
    (await plan(inTokyo)).proposedEvents.every(
      event => event.startAt !== startAt,
    ),
  );
});

test('a plan is not saved once the horse has lost condition, nor a question', async () => {
  const {owner, horse, events, plan} = await ownerWith();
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

test('a horse is under three until its third birthday', async () => {
  const bornOn = date => ownerWith({birthDate: date.slice(0, 10)});
  const young = await bornOn(inDays(-3 * 365 + 3));
  const older = await bornOn(inDays(-3 * 365 - 3));
  assert.equal((await young.plan()).workLimit.intensity, 'light');
  assert.equal((await older.plan()).workLimit.intensity, 'moderate');
});

test('a sign in the words stops a plan, and other talk does not', async () => {
  const {plan} = await ownerWith();
  const {text, proposedEvents} = await plan({text: 'Maple is wobbly behind'});
  assert.equal(proposedEvents, undefined);
  assert.match(text, /call your vet/);
  assert.ok((await plan({text: 'Maple is a cheeky Connemara'})).proposedEvents);
});

test('a lame or unwell horse gets no plan, and an earlier one is not saved', async () => {
  const {owner, plan} = await ownerWith();
  const earlier = await plan();
  for (const question of [
    {text: 'He is very lame today, should I ride him?'},
    {text: 'he has colic and is rolling', fitness: 'sound'},
    {fitness: 'unwell'},
  ]) {
    const {text, proposedEvents, fitness} = await plan(question);
    assert.match(text, /call your vet/);
    assert.deepEqual([proposedEvents, fitness], [undefined, 'unwell']);
  }
  await assertRefused(owner.request('POST', scheduleOf(earlier)), 409, {
    code: 'plan_out_of_date',
  });
});

test('a returning horse gets light work', async () => {
  const {plan} = await ownerWith();
  for (const question of [
    {text: 'Plan a return to work'},
    {text: 'He was lame for a month. Plan, please', fitness: 'returning'},
  ]) {
    const {proposedEvents, workLimit} = await plan(question);
    assert.deepEqual(workLimit, {intensity: 'light', reason: 'returning'});
    assert.ok(proposedEvents.every(({intensity}) => intensity === 'light'));
  }
});

test('a plan keeps to the chosen weekdays and time', async () => {
  const {plan} = await ownerWith();
  const {proposedEvents} = await plan({
    weekdays: [6, 7],
    time: '07:30',
    timeZone: 'Asia/Tokyo',
  });
  const inTokyo = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Asia/Tokyo',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  assert.deepEqual(
    new Set(
      starts(proposedEvents).map(start => inTokyo.format(new Date(start))),
    ),
    new Set(['Sat 07:30', 'Sun 07:30']),
  );
});

test('a follow-up gets a plan only if it asks for one', async () => {
  const {owner, horse} = await ownerWith();
  const chat = await startChat(owner, 'coach', horse);
  for (const [text, planned] of [
    ['Get her fit', true],
    ['should I use a saddle?', false],
    ['Does this plan need a saddle?', false],
    ['Can I have a new plan?', true],
    ['Plan it again', true],
  ]) {
    const {reply} = await ask(owner, chat, text);
    assert.equal(Boolean(reply.proposedEvents), planned, text);
  }
});

test('a new plan replaces the sessions that nobody has touched, even of a deleted chat', async () => {
  const {owner, events, plan} = await ownerWith();
  const [first, second] = [await plan(), await plan({time: '17:00'})];
  await owner.post(scheduleOf(first));
  await owner.delete(`/ai/threads/${first.threadId}`);
  const [moved, noted, ...untouched] = await events();
  await owner.patch(`/events/${moved.id}`, {
    startAt: moved.startAt.replace('T10', 'T11'),
  });
  await owner.patch(`/events/${noted.id}`, {notes: 'Bring boots'});

  const {replaces, sessions} = await owner.get(scheduleOf(second));
  assert.equal(replaces, untouched.length);
  assert.deepEqual(
    sessions.slice(0, 3).map(({clashes}) => clashes.length),
    [1, 1, 0],
  );
  const {savedSessions} = await owner.post(scheduleOf(second));
  assert.deepEqual(savedSessions, starts(second.proposedEvents).slice(2));
  const now = await events();
  assert.deepEqual(
    now.slice(0, 2).map(({id}) => id),
    [moved.id, noted.id],
  );
  assert.deepEqual(starts(now.slice(2)), savedSessions);
});

test('two plans saved at once leave one', async () => {
  const {owner, events, plan} = await ownerWith();
  const plans = [await plan(), await plan()];
  await Promise.all(plans.map(each => owner.post(scheduleOf(each))));
  assert.equal((await events()).length, plans[0].proposedEvents.length);
  const chats = await Promise.all(
    plans.map(({threadId}) => owner.get(`/ai/threads/${threadId}`)),
  );
  assert.equal(chats.filter(({messages}) => messages[1].saved).length, 1);
});

test('only the chosen sessions are saved, and a clash only when accepted', async () => {
  const {owner, book, plan} = await ownerWith();
  const reply = await plan();
  const [accepted, refused, free] = starts(reply.proposedEvents);
  await book(accepted);
  await book(refused);
  const save = body => owner.post(scheduleOf(reply), body);
  await assertRefused(
    owner.request('POST', scheduleOf(reply), {sessions: [inDays(2)]}),
    400,
    {field: 'sessions'},
  );
  assert.equal((await save({sessions: [refused]})).saved, false);
  const {savedSessions} = await save({
    sessions: [accepted, refused, free],
    despiteClash: [accepted],
  });
  assert.deepEqual(savedSessions, [accepted, free]);
});

test('removing a plan keeps what was moved, and saving it again doubles nothing', async () => {
  const {owner, events, plan} = await ownerWith();
  const reply = await plan();
  await owner.post(scheduleOf(reply));
  const [moved] = await events();
  await owner.patch(`/events/${moved.id}`, {startAt: inDays(35)});
  await owner.delete(scheduleOf(reply));
  assert.equal((await owner.delete(scheduleOf(reply))).saved, false);
  assert.deepEqual(
    (await events()).map(({id}) => id),
    [moved.id],
  );
  await owner.post(scheduleOf(reply));
  assert.equal((await events()).length, reply.proposedEvents.length);
});
