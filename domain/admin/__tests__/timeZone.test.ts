// ─── Tests: a company's time zone ────────────────────────────────────────────

import { getAllCountries } from 'countries-and-timezones';

import { localTimeOf } from '../../localTime';
import { timeZoneField } from '../timeZone';

const isAccepted = (zone: string) => timeZoneField.safeParse(zone).success;
const OFFERED = Object.values(getAllCountries()).flatMap(({ timezones }) => timezones);

afterEach(() => jest.restoreAllMocks());

test('every zone on offer is accepted, also on a phone whose Intl refuses it', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });
  expect([...OFFERED, 'Asia/Calcutta', 'UTC'].filter((zone) => !isAccepted(zone))).toEqual([]);
  expect(OFFERED).toContain('Asia/Kolkata');
});

test('the server can tell the time in every zone on offer', () => {
  for (const zone of OFFERED) expect(localTimeOf(1.8e12, zone).time).toMatch(/^\d\d:\d\d$/);
});

test.each(['London', '+01:00', 'EST', 'europe/london', 'Europe/Atlantis'])(
  '%s is refused',
  (zone) => expect(isAccepted(zone)).toBe(false),
);
