// ─── Test: finding a call by its other party ─────────────────────────────────

import fc from 'fast-check';

import { matchesParty, partyKeyOf, partyKeysFor, wholeNumberIn } from '../partySearch';

const NUMBER = '+447700900123';
const NAME = 'Zoë O’Neill-Müller';

const finds = (search: string, number = NUMBER, name = NAME) =>
  partyKeysFor(number, name).includes(partyKeyOf(search)) && matchesParty(number, name, search);

test.each([
  '07700 900123',
  '+44 (0)7700 900-123',
  '0044 7700 900123',
  'tel:+447700900123',
  '07700',
  '900123',
  '0123',
  'zoe',
  'ZOË o',
  "o'neill",
  'mueller',
  'muller zoe',
])('“%s” finds the call', (search) => expect(finds(search)).toBe(true));

test.each(['07700 900124', '01632 0900123', 'zoe smith', '4321'])('“%s” does not', (search) =>
  expect(finds(search)).toBe(false),
);

test('any three or more digits of a number find it', () => {
  const digits = fc.stringMatching(/^[1-9]{8,14}$/);
  fc.assert(
    fc.property(digits, fc.nat(5), fc.integer({ min: 3, max: 14 }), (number, start, length) => {
      expect(finds(number.slice(start, start + length), `+${number}`, '')).toBe(true);
    }),
  );
});

test('an extension is found by its number, and a withheld caller has no keys', () => {
  expect(finds('105', '105')).toBe(true);
  expect(partyKeysFor('')).toEqual([]);
});

test.each(['', 'z', '07', '+', '…'])('“%s” asks the server nothing', (search) =>
  expect(partyKeyOf(search)).toBeUndefined(),
);

test.each([
  ['011 44 7700 900123', 'US'],
  ['07700 900123 x204', 'GB'],
])('“%s” in %s is read as it would be dialled', (search, country) =>
  expect(wholeNumberIn(search, country)).toBe(NUMBER),
);
