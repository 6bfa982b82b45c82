// ─── Test: phone numbers in a transcript ─────────────────────────────────────

import { hasLongNumber, withDoubtsMarked, withNumbersAsDigits } from '../spokenNumbers';

test.each([
  ['on oh one one three, four nine six, oh four eight two.', 'on 0113 496 0482.'],
  ['Zero double one three 496 0482. One more thing', '0113 496 0482. One more thing'],
  ['0, 1, 1, 3, 4, 9, 6, 0, 4, 8, 2.', '0113 496 0482.'],
  ['It is 011-3496-0482, thanks', 'It is 0113 496 0482, thanks'],
  ['0, 1, 1, 3, 4, 9, 6, 0, 4, 8, 2, 1.', '011349604821.'],
  ['order one one three four nine six oh four eight two', 'order 1134960482'],
])('%s', (spoken, written) => {
  expect(withNumbersAsDigits(spoken, 'GB')).toBe(written);
});

test('a number is written as the company’s country does', () => {
  expect(withNumbersAsDigits('two one two triple five 0144', 'US')).toBe('(212) 555-0144');
  expect(withNumbersAsDigits('(212) 555-0144', 'US')).toBe('(212) 555-0144');
});

test.each(['Oh, one or two of them', 'It cost £1,250,000.', 'at two o’clock', 'someone often'])(
  '“%s” holds no number',
  (text) => expect(hasLongNumber(text)).toBe(false),
);

test('a list of sizes stays a list', () => {
  expect(withNumbersAsDigits('sizes 10, 12, 14, 16', 'GB')).toBe('sizes 10, 12, 14, 16');
});

test('a number that two readings disagree on is marked', () => {
  const first = 'Try 2 1 2 5 5 0 1 4 4 4 or 212-555-0199.';
  const second = 'try 212-555-0144 or two one two five five five oh one nine nine';
  expect(withDoubtsMarked(first, second)).toBe(
    'Try 2 1 2 5 5 0 1 4 4 4 [check this number] or 212-555-0199.',
  );
});
