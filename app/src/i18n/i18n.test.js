import {errorMessage, formatAgo, formatCount, i18n} from '.';

const noon = new Date(2027, 5, 10, 12);

test.each([
  [new Date(2027, 5, 10, 12, 5), 'Just now'],
  [new Date(2027, 5, 10, 11, 1), '59 min'],
  [new Date(2027, 5, 9, 22), '14 h'],
  [new Date(2027, 5, 9, 8), 'Yesterday'],
  [new Date(2027, 5, 7, 23), '3 days'],
])('words the age of %s as "%s"', (date, words) => {
  expect(formatAgo(date.toISOString(), noon)).toBe(words);
});

test.each([
  [1204, '1,204'],
  [12_490, '12.4k'],
  [999_999, '999.9k'],
  [2_000_000, '2m'],
])('words a count of %d as "%s"', (count, words) => {
  expect(formatCount(count)).toBe(words);
});

test('leaves a sentence alone, whatever it quotes', () => {
  const sentence = 'Note: “{{name}} $t(common.back)” is taken. Try a.b';
  expect(errorMessage(new Error(sentence))).toBe(sentence);
});

test('translates a sentence that the language has', () => {
  i18n.addResourceBundle('en', 'messages', {'Pick a colour.': 'Pick a color.'});
  expect(errorMessage('Pick a colour.')).toBe('Pick a color.');
});
