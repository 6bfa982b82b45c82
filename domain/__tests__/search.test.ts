// ─── Test: name search ───────────────────────────────────────────────────────

import { keypadKeysFor, matchesSearch, searchKeyOf, searchKeysFor } from '../search';

const NAME = "Zoë O'Brien-Łukasiewicz";

test.each(['zoe', 'ZOË', 'obrien', 'rien', 'lukasiewicz', 'wicz zo'])(
  '%j finds the name',
  (search) => {
    expect(searchKeysFor(NAME)).toContain(searchKeyOf(search));
    expect(matchesSearch(NAME, search)).toBe(true);
  },
);

test('every word of a search must match', () => {
  expect(matchesSearch(NAME, 'zoe smith')).toBe(false);
});

test('keypad letters spell a first or a last name', () => {
  expect(keypadKeysFor('Zoë Müller')).toEqual(expect.arrayContaining(['963', '685', '96368']));
  expect(keypadKeysFor('Zoë Müller')).not.toContain('553');
});
