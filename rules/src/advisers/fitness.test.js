import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {FITNESSES, fitnessOf, soundsUrgent} from './index.js';

const assertAll = (expected, messages, answer) =>
  assert.deepEqual(
    messages.filter(message => fitnessOf(message, answer) !== expected),
    [],
  );

test('a horse that is lame or ill today is unwell, whatever was answered', () => {
  for (const answer of FITNESSES) {
    assertAll(
      'unwell',
      [
        'He is very lame today, should I ride him?',
        'he has colic and is rolling',
        'She’s limping',
        'Not sure why he is lame',
        'No, he is lame',
        'He isn’t sound',
        'She has been off her feed since Monday',
        'He was lame yesterday',
        'He was lame last month and still is',
        'He had an abscess last year, and now his hock is swollen',
        'He is lame after a fall two weeks ago',
        'He has been lame for three weeks',
        'There’s heat in his left fore',
        'Not lame, but he has a cough',
        'She has laminitis',
        'He is lame, though his cough has cleared up',
        'He seems ill',
        'He can barely walk',
        'She is reluctant to put weight on one foot',
        'After the hack he went lame',
        'He was lame and he’s no better',
        'He wasn’t lame yesterday but he is today',
        'He has been lame and the vet hasn’t cleared him',
        'She’s had a cough all week',
      ],
      answer,
    );
  }
});

test('trouble that is over, or time off, means returning', () =>
  assertAll('returning', [
    'Plan a return to work',
    'He was lame last month',
    'She was lame but is sound now',
    'Coming back from a tendon injury',
    'He is no longer lame',
    'She isn’t lame any more',
    'He had colic last year',
    'Six weeks of box rest are over',
    'He has been lame, and the vet has cleared him',
  ]));

test('where the words leave it open, the answer decides', () => {
  const open = ['Tendon injury, left fore', 'He went lame last week'];
  assertAll('unwell', open);
  assertAll('returning', open, 'returning');
});

test('a denial, a precaution or a look-alike word is no sign', () =>
  assertAll('sound', [
    'Plan the next four weeks',
    'He is not lame',
    'She has never been lame or sick',
    'No heat or swelling',
    'He is injury free',
    'Should I warm up his legs first?',
    'No sign of colic',
    'How do I avoid injury?',
    'What if he goes lame?',
    'I’ll ride on Sundays',
    'He jumps poorly schooled lines',
    'Don’t blame the saddle',
    'His flu jab is on Friday',
  ]));

test('an emergency is set aside only when denied, supposed or long over', () => {
  for (const message of [
    'He had colic last night, seems fine now',
    'He had colic last year and it’s back',
    'I don’t know if it is colic',
    'No droppings, colic?',
    'Food is stuck in his throat',
    'She is foaling and only one leg is showing',
    'He has colic like last year',
  ]) {
    assert.ok(soundsUrgent(message), message);
  }
  for (const message of [
    'No colic',
    'How do I prevent colic?',
    'She had colic two years ago',
  ]) {
    assert.ok(!soundsUrgent(message), message);
  }
});

test('no words make a horse fitter than its owner answered', () =>
  fc.assert(
    fc.property(
      fc.array(
        fc.constantFrom(
          ...'he is was not lame sound now but , last year colic'.split(' '),
        ),
      ),
      fc.constantFrom(...FITNESSES),
      (words, answer) =>
        FITNESSES.indexOf(fitnessOf(words.join(' '), answer)) >=
        FITNESSES.indexOf(answer),
    ),
    {seed: 1},
  ));
