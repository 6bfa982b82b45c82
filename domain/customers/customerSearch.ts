// ─── Customers: finding one by name, organisation or number ──────────────────

import { significantDigits } from '../contacts/deviceContacts';
import type { CustomerDetails } from '../model/customer';
import {
  foldedWords,
  matchesSearch,
  MAX_KEY_LENGTH,
  prefixesOf,
  searchKeyOf,
  searchKeysFor,
  spellingsOf,
} from '../search';

const STEM_LENGTH = 3;
const MOST_PAIRED_WORDS = 8;

function namesOf({ name, organisation }: CustomerDetails): string {
  return `${name} ${organisation}`;
}

/** "joh s" to "joh smith": hundreds of customers can share either word, but few share both. */
function pairKeys(stemmed: string, other: string): string[] {
  const stem = prefixesOf([...stemmed])[STEM_LENGTH - 1];
  return stem ? prefixesOf([...other]).map((prefix) => `${stem} ${prefix}`) : [];
}

function everyPairKey(allWords: string[]): string[] {
  const words = allWords.slice(0, MOST_PAIRED_WORDS);
  return words.flatMap((word, place) =>
    words.flatMap((other, otherPlace) => (place === otherPlace ? [] : pairKeys(word, other))),
  );
}

export function customerSearchKeysFor(customer: CustomerDetails): string[] {
  const names = namesOf(customer);
  const singles = [names, ...customer.numbers].flatMap(searchKeysFor);
  return [...new Set([...singles, ...spellingsOf(names).flatMap(everyPairKey)])];
}

/** The most selective key to look up. `numbersMatching` then checks the rest of the search. */
export function customerSearchKeyOf(search: string): string | undefined {
  // Numbers differ most at their ends.
  const digits = significantDigits(search);
  if (digits) return digits.slice(-MAX_KEY_LENGTH);

  const words = foldedWords(search);
  const [longest = '', next = ''] = [...words].sort((a, b) => b.length - a.length);
  const pairKey = pairKeys(next, longest).at(-1) ?? pairKeys(longest, next).at(-1);
  return pairKey ?? searchKeyOf(words.join(''));
}

export function numbersHolding({ numbers }: CustomerDetails, typed: string): string[] {
  const digits = significantDigits(typed);
  return digits ? numbers.filter((number) => number.includes(digits)) : [];
}

/** Every number of a customer whose name or organisation matches; else those with the digits. */
export function numbersMatching(customer: CustomerDetails, search: string): string[] {
  return matchesSearch(namesOf(customer), search)
    ? customer.numbers
    : numbersHolding(customer, search);
}
