// ─── History: finding a call or message by its other party ───────────────────

import { significantDigits } from '../contacts/deviceContacts';
import { readDialString } from '../dialling';
import { matchesSearch, prefixesOf, searchKeyOf, spellingsOf } from '../search';

export interface Searchable {
  /** From `partyKeysFor`. The first release's rows lack them until they are migrated. */
  searchKeys?: string[];
}

/** Longest first. Runs of every length would triple a row's keys and find nothing more. */
const RUN_LENGTHS = [7, 5, 4, 3];
const FEWEST_LETTERS = 2;

function runsOf(digits: string, length: number): string[] {
  return [...digits]
    .map((_, start) => digits.slice(start, start + length))
    .filter((run) => run.length === length);
}

/** Any part of the number, and the start of each word of the name that the row was stored with. */
export function partyKeysFor(number: string, name: string | null = null): string[] {
  const runs = RUN_LENGTHS.flatMap((length) => runsOf(number.replace('+', ''), length));
  const prefixes = spellingsOf(name ?? '')
    .flat()
    .flatMap((word) => prefixesOf([...word]).slice(FEWEST_LETTERS - 1));
  return [...new Set([...runs, ...prefixes])];
}

/** The key to look up, or undefined while too little is typed. `matchesParty` checks the rest. */
export function partyKeyOf(search: string): string | undefined {
  const digits = significantDigits(search);
  if (digits) return RUN_LENGTHS.flatMap((length) => runsOf(digits, length).slice(-1))[0];

  const key = searchKeyOf(search) ?? '';
  return [...key].length >= FEWEST_LETTERS ? key : undefined;
}

/** The search as E.164, if it is a whole outside number. */
export function wholeNumberIn(search: string, country: string): string | undefined {
  const read = readDialString(search, country);
  return read.kind === 'external' ? read.e164 : undefined;
}

export function matchesParty(number: string, text: string, search: string): boolean {
  const digits = significantDigits(search);
  return (digits !== undefined && number.includes(digits)) || matchesSearch(text, search);
}
