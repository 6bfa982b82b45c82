// ─── Transcripts: the phone numbers in one ───────────────────────────────────

import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { displayNumber } from '#domain/phoneDisplay';

const DIGIT_NAMES = 'zero one two three four five six seven eight nine'.split(' ');
const REPEATS: Record<string, number> = { double: 2, triple: 3, treble: 3 };

const GROUP = String.raw`(?:(double|triple|treble)[ -])?(\d+|${DIGIT_NAMES.join('|')}|nought|oh?)\b(?!['’])`;
/** A full stop ends the number unless figures follow: "… 0482. One more thing". */
const BETWEEN_GROUPS = String.raw`(?:[ ,)-]{1,3}|\. ?(?=\d))`;
const RUN_OF_GROUPS = new RegExp(String.raw`[+(]?\b${GROUP}(?:${BETWEEN_GROUPS}${GROUP})*`, 'gi');
const AMOUNT = /^[1-9]\d{0,2}(,\d{3})+(\.\d\d)?$/;

const FEWEST_DIGITS = 7;

function groupsOf(run: string): string[] {
  const groups = run.toLowerCase().matchAll(new RegExp(GROUP, 'g'));
  return [...groups].flatMap(([, repeat = '', group = '']) => {
    // "Oh" and "nought" are not among the names, and are zero too.
    const digits = /\d/.test(group) ? group : String(Math.max(0, DIGIT_NAMES.indexOf(group)));
    return Array<string>(REPEATS[repeat] ?? 1).fill(digits);
  });
}

function digitsOf(run: string): string {
  return groupsOf(run).join('');
}

function replaceNumbers(text: string, replace: (run: string) => string): string {
  return text.replace(RUN_OF_GROUPS, (run) =>
    digitsOf(run).length < FEWEST_DIGITS || AMOUNT.test(run) ? run : replace(run),
  );
}

export function hasLongNumber(text: string): boolean {
  return replaceNumbers(text, () => '') !== text;
}

/** Marks each long number that a second reading of the same sound does not have. */
export function withDoubtsMarked(text: string, secondReading: string): string {
  const agreed = secondReading.match(RUN_OF_GROUPS)?.map(digitsOf) ?? [];
  return replaceNumbers(text, (run) =>
    agreed.includes(digitsOf(run)) ? run : `${run} [check this number]`,
  );
}

/** Writes a phone number as the app does. Digits that are no phone number are only joined up. */
export function withNumbersAsDigits(text: string, country: string): string {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return replaceNumbers(text, (run) => {
    const digits = `${run.startsWith('+') ? '+' : ''}${digitsOf(run)}`;
    const number = parsePhoneNumberFromString(digits, defaultCountry);
    const written = number?.isValid() ? displayNumber(number.number, country) : '';
    // Formatting would give an order number a leading zero that nobody said.
    if (written && digitsOf(written) === digitsOf(run)) return written;
    return groupsOf(run).every((group) => group.length === 1) ? digits : run;
  });
}
