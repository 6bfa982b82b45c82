// ─── Admin: the world's countries and time zones, as options ─────────────────

import {
  getAllCountries,
  getAllTimezones,
  type Country,
  type Timezone,
} from 'countries-and-timezones';
import { isSupportedCountry } from 'libphonenumber-js';

import { zoneCity } from '#domain/admin/timeZone';
import type { Option } from './options';

const WORLD = Object.values(getAllCountries()).sort((a, b) => a.name.localeCompare(b.name));

const OTHER_NAMES: Record<string, string> = {
  AE: 'UAE',
  CD: 'DRC',
  CI: 'Ivory Coast, Côte d’Ivoire',
  CV: 'Cape Verde',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  MM: 'Burma',
  NL: 'Holland',
  SZ: 'Swaziland',
  TL: 'East Timor',
  TR: 'Turkey, Türkiye',
  US: 'USA',
};

/** Leaves out the likes of "CET" and "US/Eastern". */
const CITY_ZONE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

function aliasesOf({ id }: Country): string {
  return `${id} ${OTHER_NAMES[id] ?? ''}`;
}

export const COUNTRIES: Option[] = WORLD.filter(({ id }) => isSupportedCountry(id)).map(
  (country) => ({ id: country.id, name: country.name, aliases: aliasesOf(country) }),
);

/** The library counts a city as deprecated when it shares another's clock, as Oslo does Berlin's. */
function cityZones(): Timezone[] {
  const zones = Object.values(getAllTimezones({ deprecated: true })).filter(({ name }) =>
    CITY_ZONE.test(name),
  );
  const mainCities = new Set(
    zones.filter(({ aliasOf }) => !aliasOf).map(({ name }) => zoneCity(name)),
  );
  return zones.filter(({ name, aliasOf }) => !aliasOf || !mainCities.has(zoneCity(name)));
}

/** The home country's zones come first. */
export function timeZonesSeenFrom(homeCountry: string): Option[] {
  const rank = ({ countries }: Timezone): number =>
    countries.some((id) => id === homeCountry) ? 0 : 1;
  return cityZones()
    .sort((a, b) => rank(a) - rank(b) || zoneCity(a.name).localeCompare(zoneCity(b.name)))
    .map((zone) => {
      const countries = WORLD.filter(({ id }) => zone.countries.includes(id));
      return {
        id: zone.name,
        name: zoneCity(zone.name),
        detail: countries.map(({ name }) => name).join(', '),
        aliases: [zone.name, ...countries.map(aliasesOf)].join(' '),
      };
    });
}
