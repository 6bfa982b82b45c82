// ─── Test: countries and zones are found by the names that people use ────────

import { timeZoneField } from '#domain/admin/timeZone';
import { COUNTRIES, timeZonesSeenFrom } from '../geography';
import { searchOptions } from '../options';

const ZONES = timeZonesSeenFrom('GB');

test.each([
  ['UK', 'GB'],
  ['USA', 'US'],
  ['us', 'US'],
  ['Scotland', 'GB'],
  ['Holland', 'NL'],
  ['ukr', 'UA'],
])('“%s” finds the country %s first', (search, id) => {
  expect(searchOptions(COUNTRIES, search)[0].id).toBe(id);
});

test.each([
  ['Amsterdam', 'Europe/Amsterdam'],
  ['oslo', 'Europe/Oslo'],
  ['America/New_York', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
])('“%s” finds the zone %s first', (search, id) => {
  expect(searchOptions(ZONES, search)[0].id).toBe(id);
});

test('every zone on offer can be saved', () => {
  expect(ZONES.filter(({ id }) => !timeZoneField.safeParse(id).success)).toEqual([]);
});
