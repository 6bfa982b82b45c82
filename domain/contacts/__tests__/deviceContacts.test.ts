// ─── Test: finding the phone's own contacts ──────────────────────────────────

import { matchesContact, numbersForKeys, toDeviceContact } from '../deviceContacts';

const renee = toDeviceContact(
  {
    id: 'renee',
    name: 'Renée Østergaard',
    numbers: [
      { label: 'mobile', written: '+44 7700 900123' },
      { label: 'work', written: '(020) 7946 0555 ext. 12' },
      { label: 'other', written: 'ask reception' },
    ],
  },
  'GB',
);

test('numbers are read as calls store them', () => {
  expect(renee.numbers.map(({ stored }) => stored)).toEqual([
    '+447700900123',
    '+442079460555',
    null,
  ]);
});

test.each([
  'renee',
  'GAARD',
  'oster ren',
  '07700 900',
  '+44 20 7946',
  '0555',
  '\u202A+44 7700 900123\u202C',
  '07700\u2011900123',
  '+44 (0)7700 900123',
])('a search for "%s" finds her', (search) => expect(matchesContact(renee, search)).toBe(true));

test.each(['renata', '07700 901', 'flat 7'])('a search for "%s" does not', (search) =>
  expect(matchesContact(renee, search)).toBe(false),
);

test('keys that spell a name offer every number, and digits only the one that holds them', () => {
  expect(numbersForKeys(renee, '6783')).toHaveLength(3);
  expect(numbersForKeys(renee, '0770').map(({ label }) => label)).toEqual(['mobile']);
  expect(numbersForKeys(renee, '888')).toEqual([]);
});
