import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ageInMonths, careContactSchema, diallable} from './index.js';

const on = day => new Date(`${day}T12:00`);
const born = birthDate => ({
  birthDate,
  birthYear: Number(birthDate.slice(0, 4)),
  birthMonth: Number(birthDate.slice(5, 7)),
});

test('a horse is counted in whole months until its second birthday', () => {
  for (const [birthDate, day, months] of [
    ['2026-05-14', '2026-05-13', 0],
    ['2026-05-14', '2026-06-13', 0],
    ['2026-05-14', '2027-01-06', 7],
    ['2026-05-14', '2027-01-14', 8],
    ['2026-05-14', '2028-05-13', 23],
    ['2026-05-14', '2028-05-14', null],
    ['2026-01-31', '2026-02-28', 1],
    ['2024-02-29', '2026-02-28', null],
  ]) {
    assert.equal(ageInMonths(born(birthDate), on(day)), months, day);
  }
});

test('without the day, months are counted from the middle of the month', () => {
  const foal = {birthYear: 2026, birthMonth: 5};
  assert.equal(ageInMonths(foal, on('2027-01-14')), 7);
  assert.equal(ageInMonths(foal, on('2027-01-15')), 8);
  assert.equal(ageInMonths({birthYear: 2026}, on('2027-01-15')), null);
});

const accepts = phone =>
  careContactSchema.safeParse({name: 'Ann', phone}).success;

test('a number is dialled without its punctuation', () => {
  for (const [written, dialled] of [
    ['01632 960123', '01632960123'],
    ['+44 (0)1632 960123', '+441632960123'],
    ['(+44) (0)1632 960123', '+441632960123'],
    ['(0)30/23125-000', '03023125000'],
    ['+1 (202) 555-0142', '+12025550142'],
    ['112', '112'],
  ]) {
    assert.ok(accepts(written), written);
    assert.equal(diallable(written), dialled);
  }
});

test('what would dial another number, or a phone’s service code, is refused', () => {
  const refused = ['', '12', '01632 960123 ext 4', '*21*0163296#', '1+234'];
  assert.deepEqual(refused.filter(accepts), []);
});
