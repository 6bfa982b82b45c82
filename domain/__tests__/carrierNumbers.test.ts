// ─── Test: numbers as carriers send them ─────────────────────────────────────

import { internationalReading, nationalReadings, readCallerNumber } from '../carrierNumbers';

const LONDON = '+442079460123';

test.each([
  ['+442079460123', 'DE', LONDON],
  ['442079460123', 'DE', LONDON],
  ['00442079460123', 'DE', LONDON],
  ['+00442079460123', 'DE', LONDON],
  ['442079460123', 'AT', LONDON],
  ['442079460123', 'US', LONDON],
  ['011442079460123', 'US', LONDON],
  ['00442079460123', 'US', LONDON],
  ['442079460123', 'GB', LONDON],
  ['02079460123', 'GB', LONDON],
  ['+02079460123', 'GB', LONDON],
  ['2079460123', 'GB', LONDON],
  ['+44-20-7946-0123', 'GB', LONDON],
  ['07700900123', 'GB', '+447700900123'],
  ['447700900123', 'GB', '+447700900123'],
  ['12125550123', 'GB', '+12125550123'],
  ['12125550123', 'DE', '+12125550123'],
  ['2125550123', 'US', '+12125550123'],
  ['6465550123', 'US', '+16465550123'],
  ['16465550123', 'US', '+16465550123'],
  ['03023125123', 'DE', '+493023125123'],
  ['493023125123', 'DE', '+493023125123'],
  ['0236618300', 'IT', '+390236618300'],
  ['390236618300', 'GB', '+390236618300'],
  ['612345678', 'ES', '+34612345678'],
])('a caller %s who reaches %s is %s', (sent, country, e164) => {
  expect(readCallerNumber(sent, country)).toBe(e164);
});

test.each([
  ...['0000000000', '+0000000000', '+10000000000', '+440000000000', '1111111111'],
  ...['', 'anonymous', 'Restricted', '101', '999', '1\r\nX-Added: 1'],
])('a caller %j has no number', (sent) => {
  const readings = ['GB', 'DE', 'US', 'IT', 'FR'].map((country) => readCallerNumber(sent, country));
  expect(readings.filter(Boolean)).toEqual([]);
});

test.each([LONDON, '442079460123', '00442079460123'])('%s is called in one read', (sent) => {
  expect(internationalReading(sent)).toBe(LONDON);
});

test.each([
  ['02079460123', LONDON],
  ['2079460123', LONDON],
  ['011442079460123', LONDON],
  ['01632960123', '+441632960123'],
  ['03023125123', '+493023125123'],
  ['2125550123', '+12125550123'],
  ['0236618300', '+390236618300'],
])('a call to %s may be for %s', (sent, e164) => {
  expect(nationalReadings(sent)).toContain(e164);
});

test.each([LONDON, '999', 's'])('%s is no national number', (sent) => {
  expect(nationalReadings(sent)).toEqual([]);
});
