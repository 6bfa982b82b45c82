// ─── Tests: reading a list of guests’ addresses ──────────────────────────────

import { addressListField } from '../guestAddresses';

test.each([
  'ana@one.example, bo@two.example',
  ' Ana@One.example;bo@two.example; ',
  'ana@one.example\r\nmailto:bo@two.example',
  'ana@one.example bo@two.example.',
  'Ana Diaz <ana@one.example>, "Lind, Bo" <bo@two.example>',
  'ana@one.example; Lind, Bo <bo@two.example>',
])('%j is two addresses', (typed) => {
  expect(addressListField.parse(typed)).toEqual(['ana@one.example', 'bo@two.example']);
});

test('the entry that is not an address is named', () => {
  const { error } = addressListField.safeParse('ana@one.example, bo.two.example');
  expect(error!.issues).toMatchObject([{ message: '“bo.two.example” isn’t an e-mail address.' }]);
});
