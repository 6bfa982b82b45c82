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

test.each([
  ['desantis', 'Maria De Santis'],
  ['de santis', 'Maria DeSantis'],
  ['vandermeulen', 'Jan van der Meulen'],
  ['annemarie', 'Anne-Marie Roux'],
  ['mueller', 'Jörg Müller'],
  ['müller', 'Joerg Mueller'],
  ['soerensen', 'Åse Sørensen'],
  ['山田太郎', '山田 太郎'],
])('%j finds %j', (search, name) => {
  expect(searchKeysFor(name)).toContain(searchKeyOf(search));
  expect(matchesSearch(name, search)).toBe(true);
});

test('letters that merely meet across two words find nobody', () => {
  expect(matchesSearch('Ada Nair', 'dan')).toBe(false);
});

test('every word of a search must match', () => {
  expect(matchesSearch(NAME, 'zoe smith')).toBe(false);
});

test('keypad letters spell a first or a last name', () => {
  expect(keypadKeysFor('Zoë Müller')).toEqual(expect.arrayContaining(['963', '685', '96368']));
  expect(keypadKeysFor('Zoë Müller')).not.toContain('553');
});
