// ─── Domain: numbers as carriers send them ───────────────────────────────────

// Telling the forms apart needs the full metadata, which is large: only the server imports this file.
import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

const FULL_NUMBER = /^\+?\d{6,20}$/;
/** What callers with no number are given: 0000000000, 1111111111. */
const FILLER = /^0|^(\d)\1+$/;
/** A shorter number that no plan lists is a local one without its area code. */
const SHORTEST_UNLISTED_NUMBER = 8;

/** Digits, with a plus only before a country code; undefined for anything but a full number. */
function digitsOf(text: string): string | undefined {
  const digits = text.replace(/[-.() ]/g, '').replace(/^\+(?=0)/, '');
  return FULL_NUMBER.test(digits) ? digits : undefined;
}

function asInternational(digits: string): string {
  return digits.replace(/^(\+|00)?/, '+');
}

function isNationalSpelling(digits: string, number: PhoneNumber): boolean {
  return number.formatNational().replace(/\D/g, '') === digits;
}

/** A range can be newer than the metadata, and its callers must still be shown. */
function isPlausible(number: PhoneNumber): boolean {
  const { nationalNumber } = number;
  const isLongEnough = nationalNumber.length >= SHORTEST_UNLISTED_NUMBER;
  return number.isPossible() && isLongEnough && !FILLER.test(nationalNumber);
}

/** A caller's number in E.164, given the country that they called; undefined if it is no number. */
export function readCallerNumber(text: string, country: string): string | undefined {
  const digits = digitsOf(text);
  if (!digits) return undefined;

  const home = isSupportedCountry(country) ? country : undefined;
  const national = parsePhoneNumberFromString(digits, home);
  const international = parsePhoneNumberFromString(asInternational(digits));
  // In Germany, 442079460123 lacks the 0 of a national number, so it is from the UK.
  const isNational = national && isNationalSpelling(digits, national);
  const readings = (isNational ? [national, international] : [international, national]).filter(
    (reading) => reading !== undefined,
  );
  return (readings.find((reading) => reading.isValid()) ?? readings.find(isPlausible))?.number;
}

/** A called number in E.164, if it came with its country code: after a plus, 00 or nothing. */
export function internationalReading(text: string): string | undefined {
  const digits = digitsOf(text);
  return digits && parsePhoneNumberFromString(asInternational(digits))?.number;
}

/** What a called number in national form would be in each country, since a call names none. */
export function nationalReadings(text: string): string[] {
  const digits = digitsOf(text);
  if (!digits || digits.startsWith('+')) return [];

  const readings = getCountries().flatMap((country) => {
    const number = parsePhoneNumberFromString(digits, country);
    if (!number) return [];
    const isUnlisted = isPlausible(number) && isNationalSpelling(digits, number);
    return number.isValid() || isUnlisted ? number.number : [];
  });
  return [...new Set(readings)];
}
