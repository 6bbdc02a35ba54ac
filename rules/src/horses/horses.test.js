import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  HEIGHT_RANGE_CM,
  breedSpellings,
  formatHands,
  formatHeight,
  horseAge,
  newHorseSchema,
  parseHeight,
  sexTerm,
  suggestBreeds,
  suggestColours,
} from './index.js';

const seeded = {seed: 3};
const anyHeight = fc.integer(HEIGHT_RANGE_CM);

test('a height is read as people type it', () => {
  for (const typed of [
    '15.2',
    '15,2',
    '15.2hh',
    ' 15.2 HH ',
    '15h2',
    '15.2 hands',
    '157',
    '157 cm',
    '157.4cm',
    '1.57 m',
    '1,57',
    '1m57',
    '62 in',
  ]) {
    assert.deepEqual(parseHeight(typed), {cm: 157}, typed);
  }
  assert.deepEqual(parseHeight('16'), {cm: 163});
});

test('a height that cannot be is refused with the reason', () => {
  for (const typed of ['15.4', '15.5hh', '14.25', '15.10']) {
    assert.match(parseHeight(typed).error, /4 inches/, typed);
  }
  for (const typed of ['0', '1570', '15 cm', '157 hh']) {
    assert.match(parseHeight(typed).error, /from 30 to 230 cm/, typed);
  }
  for (const typed of ['', 'tall', '-15', '15.2.1', '5 ft']) {
    assert.match(parseHeight(typed).error, /such as/, typed);
  }
});

test('a height whose unit is in doubt gets a question', () => {
  for (const [typed, choices] of [
    ['15.2"', ['15.2 hh', '39 cm']],
    ['15.2 in', ['15.2 hh', '39 cm']],
    ['34', ['34 in', '34 cm']],
    ['62', ['62 in', '62 cm']],
    ['25', ['25 in']],
  ]) {
    assert.deepEqual(parseHeight(typed), {
      error: `Do you mean ${choices.join(' or ')}?`,
      choices,
    });
  }
  assert.deepEqual(
    ['34"', '34 in', '34 cm', '86'].map(typed => parseHeight(typed).cm),
    [86, 86, 34, 86],
  );
});

test('a height is shown to the nearest inch, which can carry into a hand', () => {
  assert.equal(formatHeight(157), '15.2 hh · 157 cm');
  assert.equal(formatHands(162), '16.0');
});

test('hands survive being stored as centimetres', () => {
  fc.assert(
    fc.property(fc.integer({min: 3, max: 21}), fc.nat(3), (hands, inches) => {
      const typed = `${hands}.${inches}`;
      assert.equal(formatHands(parseHeight(typed).cm), typed);
    }),
    seeded,
  );
});

test('centimetres and metres are exact, and their hands are within half an inch', () => {
  fc.assert(
    fc.property(anyHeight, cm => {
      assert.equal(parseHeight(cm > 76 ? `${cm}` : `${cm} cm`).cm, cm);
      assert.equal(parseHeight(`${(cm / 100).toFixed(2)} m`).cm, cm);
      const [hands, inches] = formatHands(cm).split('.').map(Number);
      assert.ok(
        inches < 4 && Math.abs((hands * 4 + inches) * 2.54 - cm) <= 1.27,
      );
    }),
    seeded,
  );
});

test('any text gives a height in range or a message', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d., hcm]{0,8}$/), typed => {
      const {cm, error} = parseHeight(typed);
      assert.ok(
        error || (cm >= HEIGHT_RANGE_CM.min && cm <= HEIGHT_RANGE_CM.max),
      );
    }),
    {...seeded, numRuns: 1000},
  );
});

test('age rises on 1 January, and a filly or colt is under four', () => {
  const [eve, newYear] = [new Date(2026, 11, 31), new Date(2027, 0, 1)];
  assert.deepEqual(
    [horseAge(2023, eve), horseAge(2023, newYear), horseAge(null)],
    [3, 4, null],
  );
  const terms = today =>
    ['mare', 'stallion', 'gelding'].map(sex =>
      sexTerm({sex, birthYear: 2023}, today),
    );
  assert.deepEqual(terms(eve), ['filly', 'colt', 'gelding']);
  assert.deepEqual(terms(newYear), ['mare', 'stallion', 'gelding']);
  assert.equal(sexTerm({sex: 'mare', birthYear: null}), 'mare');
});

test('breeds and colours are suggested by name or alias', () => {
  for (const [typed, breed] of [
    ['tb', 'Thoroughbred'],
    ['KWPN', 'Dutch Warmblood'],
    ['P.R.E.', 'Andalusian'],
    ['selle franc', 'Selle Français'],
    ['conn', 'Connemara'],
  ]) {
    assert.equal(suggestBreeds(typed)[0], breed);
  }
  assert.equal(suggestColours('gray')[0], 'Grey');
  assert.deepEqual(suggestBreeds('Connemara cross'), []);
  assert.ok(breedSpellings('ish').includes('Irish Sport Horse'));
  assert.deepEqual(breedSpellings('Connemara cross'), ['Connemara cross']);
  assert.deepEqual(breedSpellings(null), []);
});

test('the schema takes a form’s text, and its own output', () => {
  const horse = newHorseSchema.parse({
    name: ' Juniper ',
    sex: 'Mare',
    breed: '',
    birthYear: '2017',
    heightCm: '15.2 hh',
    conditionScore: '',
    passportNumber: 'de 431 31 12345-05',
    microchipNumber: '985 1410 0012 3456',
  });
  assert.deepEqual(horse, {
    name: 'Juniper',
    sex: 'mare',
    breed: null,
    birthYear: 2017,
    heightCm: 157,
    conditionScore: null,
    passportNumber: '276431311234505',
    microchipNumber: '985141000123456',
  });
  assert.deepEqual(newHorseSchema.parse(horse), horse);
});
