// ─── Switch contract: which ringback each country expects ────────────────────

/** Each zone is a section of switch/indications.conf, with the countries that ring alike. */
const COUNTRIES_BY_ZONE = {
  at: 'AT PT SE TH',
  au: 'AU',
  be: 'BE CL IL',
  cn: 'CN',
  es: 'ES',
  fr: 'FR GF GP MC MQ RE YT',
  in: 'IN MY SG ZA',
  jp: 'JP',
  tw: 'KR TW',
  uk: 'GB GG GI IE IM JE NZ',
  us: 'AG AI AS BB BM BS CA DM DO GD GU JM KN KY LC MP MS PR SX TC TT US VC VG VI',
};

/** The tone that ETSI recommends, which most other countries use too. */
const COMMON_ZONE = 'etsi';

export type ToneZone = keyof typeof COUNTRIES_BY_ZONE | typeof COMMON_ZONE;

export function toneZoneOf(country: string): ToneZone {
  const zones = Object.entries(COUNTRIES_BY_ZONE) as [ToneZone, string][];
  return zones.find(([, countries]) => countries.split(' ').includes(country))?.[0] ?? COMMON_ZONE;
}
