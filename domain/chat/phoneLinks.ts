// ─── Domain: phone numbers in a text, with the keys that follow them ─────────

import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';

import { readDialString } from '../dialling';
import type { Span } from './links';

/** Dates and times, unless they are part of a longer run such as the French 01.02.03.04.05. */
const DATE_OR_TIME =
  /(?<![\d+]|\d[./-])(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)?\d\d|(?:19|20)\d\d([./-])[01]?\d\2[0-3]?\d|[0-2]?\d:[0-5]\d)(?![./-]?\d)/g;
/** The library would read the digits after it as an extension. */
const COMMA_BEFORE_DIGITS = /[,;](?=[,;\s]*[\d+(*#])/g;
/** Pauses and keys, as in a meeting's dial-in: ",,1234567#,,654321#". */
const POST_DIAL = /^#?(?:[,;]+[\d*#]+)+/;
/** No country's numbers are shorter. */
const FOUR_DIGITS = /(?:\p{Nd}\P{Nd}*){4}/u;

/** With line breaks, which no number spans, so that every position stays as it was. */
function blankedOut(text: string): string {
  const blank = (match: string): string => '\n'.repeat(match.length);
  return text.replace(DATE_OR_TIME, blank).replace(COMMA_BEFORE_DIGITS, blank);
}

function bareNumbersIn(text: string, country: string): Span[] {
  // The library parses every run of digits, which takes longer than drawing the message.
  if (!FOUR_DIGITS.test(text)) return [];

  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  return (
    findPhoneNumbersInText(blankedOut(text), { defaultCountry, extended: true })
      // An order number can be as long as a phone number, but seldom starts like one.
      .filter(({ number, startsAt }) => number.isValid() || /^\(?[+0]/.test(text.slice(startsAt)))
      .map(({ startsAt, endsAt }) => ({ start: startsAt, end: endsAt }))
  );
}

/** One comma and then another whole number is a list. Anything else is keys to press. */
function withPostDial(text: string, { start, end }: Span, next: Span | undefined): Span {
  const [keys = ''] = POST_DIAL.exec(text.slice(end)) ?? [];
  const isList = next?.start === end + 1 && !/[*#]/.test(keys);
  return { start, end: isList ? end : end + keys.length };
}

/** In the order of the text. A number's keys may overlap the next span, which then gives way. */
export function phoneNumbersIn(text: string, country: string): Span[] {
  return bareNumbersIn(text, country)
    .map((span, index, all) => withPostDial(text, span, all[index + 1]))
    .filter(
      ({ start, end }) => readDialString(text.slice(start, end), country).kind === 'external',
    );
}
