// ─── Domain: showing a number ────────────────────────────────────────────────

import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

import { emergencyNumbersOf } from './emergencyNumbers';
import { publicServiceAt } from './serviceNumbers';

/** Takes a stored party: an E.164 number, an extension number, or nothing when withheld. */
export function displayNumber(stored: string, country: string): string {
  if (!stored) return 'Withheld';
  if (emergencyNumbersOf(country).includes(stored)) return stored;
  if (/^\d{3,5}$/.test(stored)) return `Ext. ${stored}`;

  const number = parsePhoneNumberFromString(stored);
  if (!number) return stored;
  const homeCode = isSupportedCountry(country) ? getCountryCallingCode(country) : undefined;
  return number.countryCallingCode === homeCode
    ? number.formatNational()
    : number.formatInternational();
}

/** Only its name tells a public service from an extension with the same digits. */
export function displayPartyNumber(stored: string, name: string | null, country: string): string {
  return publicServiceAt(stored, country)?.name === name ? stored : displayNumber(stored, country);
}
