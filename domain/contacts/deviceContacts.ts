// ─── Domain: the phone's own contacts, and finding them ──────────────────────

import { readDialString } from '../dialling';
import { plainText } from '../pasted';
import { keypadKeyOf, keypadKeysFor, matchesSearch } from '../search';

/** A contact as the address book holds it, with numbers written in any style. */
export interface ContactCard {
  id: string;
  name: string;
  numbers: { label: string; written: string }[];
}

export interface ContactNumber {
  label: string;
  /** What to dial: it keeps any pauses and extension. */
  written: string;
  /** E.164 or an extension number, as calls store it. Null when it cannot be read as either. */
  stored: string | null;
}

export interface DeviceContact {
  id: string;
  name: string;
  numbers: ContactNumber[];
  keypadKeys: string[];
}

const LOOKS_LIKE_A_NUMBER = /^(?:tel:)?[+(\s]*\d[\d\s()./−\p{Pd}]*$/u;

function digitsOf(text: string): string {
  return plainText(text).replace(/\(0\)|\D/g, '');
}

/** Part of a number, as E.164 would hold it. Undefined for text that is not part of a number. */
export function significantDigits(typed: string): string | undefined {
  if (!LOOKS_LIKE_A_NUMBER.test(plainText(typed))) return undefined;
  const digits = digitsOf(typed);
  return digits.replace(/^0+/, '') || digits;
}

function storedForm(written: string, country: string): string | null {
  const read = readDialString(written, country);
  if (read.kind === 'external') return read.e164;
  return read.kind === 'extension' ? read.number : null;
}

export function toDeviceContact(card: ContactCard, country: string): DeviceContact {
  return {
    ...card,
    keypadKeys: keypadKeysFor(card.name),
    numbers: card.numbers.map((number) => ({
      ...number,
      stored: storedForm(number.written, country),
    })),
  };
}

/** A number saved as +44 7700… is also found by 07700…, and the other way round. */
function numbersLike(contact: DeviceContact, typed: string): ContactNumber[] {
  const significant = significantDigits(typed);
  if (!significant) return [];
  return contact.numbers.filter(
    ({ written, stored }) =>
      digitsOf(written).includes(digitsOf(typed)) || stored?.includes(significant),
  );
}

export function matchesContact(contact: DeviceContact, search: string): boolean {
  return matchesSearch(contact.name, search) || numbersLike(contact, search).length > 0;
}

/** Every number of a contact whose name the keys spell; otherwise those that hold the digits. */
export function numbersForKeys(contact: DeviceContact, keys: string): ContactNumber[] {
  const spellsName = contact.keypadKeys.includes(keypadKeyOf(keys));
  return spellsName ? contact.numbers : numbersLike(contact, keys);
}
