// ─── Admin: the world's countries and time zones, as options ─────────────────

import { getAllCountries } from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js';

import { zoneCity } from '#domain/admin/timeZone';
import type { Option } from './OptionList';

const WORLD = Object.values(getAllCountries()).sort((a, b) => a.name.localeCompare(b.name));

export const COUNTRIES: Option[] = WORLD.filter(({ id }) => isSupportedCountry(id)).map(
  ({ id, name }) => ({ id, name }),
);

/** The home country's zones come first. */
export function timeZonesSeenFrom(homeCountry: string): Option[] {
  const home = WORLD.filter(({ id }) => id === homeCountry);
  const countriesIn = new Map<string, string[]>();
  for (const { name, timezones } of new Set([...home, ...WORLD])) {
    for (const zone of timezones) countriesIn.set(zone, [...(countriesIn.get(zone) ?? []), name]);
  }
  return [...countriesIn].map(([id, names]) => ({
    id,
    name: zoneCity(id),
    detail: names.join(', '),
  }));
}
