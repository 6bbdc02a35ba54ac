import assert from 'node:assert/strict';
import {test} from 'node:test';
import {classStatus, isRefundable} from './index.js';

const startAt = '2027-03-28T09:00:00.000Z';

test('exactly 24 hours’ notice still refunds, also as the clocks change', () => {
  const deadline = Date.parse('2027-03-27T09:00:00Z');
  assert.equal(isRefundable({startAt}, deadline), true);
  assert.equal(isRefundable({startAt}, deadline + 1), false);
});

test('cancelled outranks past, and past outranks full', () => {
  const start = Date.parse(startAt);
  const full = {startAt, seatsLeft: 0};
  assert.equal(classStatus({...full, seatsLeft: 1}, start - 1), 'open');
  assert.equal(classStatus(full, start - 1), 'full');
  assert.equal(classStatus(full, start), 'past');
  assert.equal(classStatus({...full, cancelled: true}, start), 'cancelled');
});
