import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {noticesOf} from '../../../testing/activity.js';
import {
  announce,
  balanceOf,
  classFields,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {assertRefused} from '../../../testing/expect.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const DAY_MS = 86_400_000;
const inHours = hours => classFields({inHours: hours}).startAt;
const dayAfter = time => new Date(Date.parse(time) + DAY_MS).toISOString();

async function booked(fields) {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer);
  const lesson = await announce(trainer, fields);
  const path = `/classes/${lesson.id}`;
  const seat = await rider.post(`${path}/register`);
  return {trainer, rider, lesson, path, seat};
}

/** As if this many hours had passed for the class. */
const letPass = ({id}, hours) =>
  server.db.run(sql`
    with seats as (
      update registrations set refund_until = refund_until - make_interval(hours => ${hours}) where class_id = ${id})
    update classes set start_at = start_at - make_interval(hours => ${hours}) where id = ${id}`);

test('weekly classes keep their time across a clock change, and a repeated request adds none', async () => {
  const trainer = await signUpTrainer(server);
  const term = classFields({
    startAt: '2099-03-17T18:00:00Z',
    description: 'Bring gloves',
    weeks: 26,
    timeZone: 'Europe/London',
  });
  const send = () =>
    trainer.post('/classes', term, {'idempotency-key': 'term'});
  const first = await send();
  assert.deepEqual(await send(), first);

  const classes = await trainer.all('/classes');
  assert.equal(classes.length, 26);
  assert.deepEqual(classes[0], first);
  assert.deepEqual(
    classes.slice(1, 3).map(one => [one.startAt, one.description]),
    [
      ['2099-03-24T18:00:00.000Z', 'Bring gloves'],
      ['2099-03-31T17:00:00.000Z', 'Bring gloves'],
    ],
  );
  for (const [field, value] of [
    ['weeks', 27],
    ['timeZone', undefined],
    ['timeZone', 'Europe/Nowhere'],
  ]) {
    await assertRefused(
      trainer.request('POST', '/classes', {...term, [field]: value}),
      400,
      {field},
    );
  }
});

test('an edit tells the booked riders once, and keeps what it does not name', async () => {
  const {trainer, rider, lesson, path} = await booked({inHours: 2});
  const onlooker = await signUpPupil(server, trainer);
  const changes = {
    title: 'Poles',
    startAt: lesson.startAt,
    location: lesson.location,
  };
  await trainer.patch(path, changes);
  assert.deepEqual(await trainer.patch(path, changes), {
    ...lesson,
    title: 'Poles',
    seatsLeft: 5,
  });
  const notices = await noticesOf(rider, 'classChanged');
  assert.deepEqual(
    notices.map(notice => [notice.classId, notice.changed]),
    [[lesson.id, ['title']]],
  );
  assert.deepEqual(await noticesOf(onlooker, 'classChanged'), []);
  assert.equal((await rider.delete(`${path}/register`)).refunded, false);
});

test('a new place refunds those booked before it, however late, and not those after', async () => {
  const {trainer, rider, lesson, path} = await booked({inHours: 2});
  await trainer.patch(path, {location: 'Bottom field'});
  const later = await signUpPupil(server, trainer);
  await later.post(`${path}/register`);
  assert.equal(
    (await rider.get(path)).registration.refundUntil,
    dayAfter(lesson.startAt),
  );
  assert.equal((await rider.get('/users/me/commitments')).forfeited, 0);
  assert.equal((await later.delete(`${path}/register`)).refunded, false);
  await rider.delete(`${path}/register?onlyIf=refunded`);
  await rider.post(`${path}/register`);
  assert.equal((await rider.delete(`${path}/register`)).refunded, false);
  assert.equal(await balanceOf(rider, trainer), 3);
});

test('a class brought forward refunds until a day after its first start, through further changes', async () => {
  for (const [hours, status, balance] of [
    [71, 200, 5],
    [73, 409, 3],
  ]) {
    const {trainer, rider, lesson, path} = await booked({inHours: 48});
    await trainer.patch(path, {startAt: inHours(5)});
    await trainer.patch(path, {startAt: inHours(1)});
    await letPass(lesson, hours);
    assert.equal(
      (await rider.request('DELETE', `${path}/register`)).status,
      status,
    );
    assert.equal(await balanceOf(rider, trainer), balance);
  }
});

test('a trainer’s block does not cost a rider that refund', async () => {
  const {trainer, rider, lesson, path} = await booked();
  await trainer.patch(path, {startAt: inHours(1)});
  await letPass(lesson, 2);
  await trainer.put(`/users/${rider.id}/block`);
  assert.equal(await balanceOf(rider, trainer), 5);
});

test('a rider who attended gets no refund, but a postponement clears the mark', async () => {
  const {trainer, rider, path, seat} = await booked({inHours: 0.5});
  await trainer.patch(`${path}/registrations/${seat.id}`, {attended: true});
  await trainer.patch(path, {location: 'Bottom field'});
  await assertRefused(rider.request('DELETE', `${path}/register`), 409, {
    code: 'already_attended',
  });
  const {startAt} = await trainer.patch(path, {startAt: inHours(6)});
  assert.equal(
    (await rider.get(path)).registration.refundUntil,
    dayAfter(startAt),
  );
  assert.equal((await rider.delete(`${path}/register`)).refunded, true);
});

test('a new price is for new bookings, and is never charged unseen', async () => {
  const {trainer, rider, path} = await booked();
  const later = await signUpPupil(server, trainer);
  await trainer.patch(path, {priceCredits: 4});
  await assertRefused(
    later.request('POST', `${path}/register`, {priceCredits: 2}),
    409,
    {code: 'price_changed'},
  );
  await later.post(`${path}/register`, {priceCredits: 4});
  await rider.delete(`${path}/register`);
  assert.deepEqual(
    [await balanceOf(rider, trainer), await balanceOf(later, trainer)],
    [5, 1],
  );
});

test('nobody is booked for a time or place that they have not seen', async () => {
  const {trainer, lesson, path} = await booked();
  const later = await signUpPupil(server, trainer);
  let shown = lesson;
  for (const change of [
    {startAt: inHours(3)},
    {durationMin: 5},
    {location: 'The far field'},
  ]) {
    const changed = await trainer.patch(path, change);
    await assertRefused(later.request('POST', `${path}/register`, shown), 409, {
      code: 'class_changed',
    });
    shown = changed;
  }
  assert.equal(await balanceOf(later, trainer), 5);
  const startAt = shown.startAt.replace('Z', '+00:00');
  await later.post(`${path}/register`, {...shown, startAt});
});

test('capacity stays at or above those booked, and a started or cancelled class is fixed', async () => {
  const {trainer, lesson, path} = await booked();
  await (await signUpPupil(server, trainer)).post(`${path}/register`);
  await assertRefused(trainer.request('PATCH', path, {capacity: 1}), 409, {
    field: 'capacity',
  });
  assert.equal((await trainer.patch(path, {capacity: 2})).status, 'full');
  await assertRefused(
    trainer.request('PATCH', path, {startAt: inHours(-1)}),
    400,
    {field: 'startAt'},
  );
  await letPass(lesson, 49);
  await assertRefused(
    trainer.request('PATCH', path, {startAt: inHours(5)}),
    409,
    {code: 'class_past'},
  );
  const off = `/classes/${(await announce(trainer)).id}`;
  await trainer.post(`${off}/cancel`);
  await assertRefused(trainer.request('PATCH', off, {title: 'On again'}), 409, {
    code: 'class_cancelled',
  });
});

test('deleting the trainer erases the description', async () => {
  const {trainer, rider, path} = await booked({
    description: 'Ring me on 01632 960001',
  });
  await trainer.delete('/users/me');
  assert.equal((await rider.get(path)).description, '');
});
