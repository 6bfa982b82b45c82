// ─── Test: finding a customer ────────────────────────────────────────────────

import { customerSearchKeyOf, customerSearchKeysFor, numbersMatching } from '../customerSearch';

const [MOBILE, OFFICE] = ['+447700900123', '+442079460555'];
const CUSTOMER = {
  name: 'Christopher Müller',
  organisation: 'De Santis & Co',
  numbers: [MOBILE, OFFICE],
  email: '',
  detail: '',
};

const isLookedUp = (search: string, customer = CUSTOMER) =>
  customerSearchKeysFor(customer).includes(customerSearchKeyOf(search) ?? '');

test.each([
  'c',
  'topher',
  'MULLER',
  'mueller',
  'chris m',
  'Müller, Christopher',
  'chris mueller',
  'santis chris',
  'desantis',
  'de sa',
  'de santis & co',
])('“%s” finds them by name', (search) => {
  expect(isLookedUp(search)).toBe(true);
  expect(numbersMatching(CUSTOMER, search)).toEqual([MOBILE, OFFICE]);
});

test.each(['07700 900123', '+44 (0)7700 900123', '0044 7700', '077', '900123'])(
  '“%s” finds that number',
  (search) => {
    expect(isLookedUp(search)).toBe(true);
    expect(numbersMatching(CUSTOMER, search)).toEqual([MOBILE]);
  },
);

test('two words do not look up those who have only one of them', () => {
  for (const name of ['Christopher Lane', 'Anna Müller']) {
    expect(isLookedUp('christopher muller', { ...CUSTOMER, name })).toBe(false);
  }
});
