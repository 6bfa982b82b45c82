// ─── Domain: the one reader of numbers as people type, paste and store them ───

import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

import { emergencyNumbersOf } from './emergencyNumbers';
import { extensionIn, plainText } from './pasted';
import { keypadDigitsOf } from './search';
import { publicServiceAt } from './serviceNumbers';

/** `postDial` holds keys to send after answer; a comma in it is a pause. */
export type DialString =
  | { kind: 'external'; e164: string; postDial?: string; isSpelled?: true }
  | { kind: 'extension'; number: string }
  | { kind: 'emergency'; number: string }
  /** A service's number that could be an extension's is read as one; only the server can tell. */
  | { kind: 'service'; number: string }
  | { kind: 'invalid'; reason: string };

const MAX_LENGTH = 200;
/** A number this short that no plan knows is a local one without its area code. */
const LONGEST_LOCAL_NUMBER = 8;

const LABEL =
  /^(?:tel(?:ephone)?|callto|phone|mob(?:ile)?|cell|fax|work|office|direct|[tmfdw](?=[.:]))[.:]*(?:no|number)?[.:]*(?:\/\/)?/;
/** As in "(mobile)". Brackets that hold a digit are part of the number or its extension. */
const TRAILING_NOTE =
  /(?:[([]\p{L}[\p{L}.,/-]*[)\]]|[,\p{Pd}]?(?:mob(?:ile)?|cell|fax|work|office|direct|home))$/u;
/** Three letters in a row, so that an O typed for a 0 is not dialled as a 6. */
const SPELLED_NUMBER = /^\+?\d{3,}[a-z\d]*[a-z]{3}[a-z\d]*$/;
/** North American freephone numbers are spelled without a plus, and may have letters to spare. */
const AMERICAN_FREEPHONE = /^\+?(18(\d)\2\d{7})\d*$/;
const EXTENSION_MARK = /^[,;(]?(?:ext(?:ension|n)?|x|#(?=\d))[.:=]?/;
const POST_DIAL_START = /\(?(?:ext|x)|[,;pw#]/;
const EXTENSION = /^\d{3,5}$/;
const PUNCTUATION = /[()[\]./·−\p{Pd}]/gu;

function invalid(reason: string): DialString {
  return { kind: 'invalid', reason };
}

/** Plain text without spaces, invisible marks, quotes, icons, escapes or a label. */
function tidy(text: string): string {
  // The form decoder leaves a stray % alone, where decodeURIComponent would throw.
  const escaped = text.replace(/[+&]/g, encodeURIComponent);
  return plainText(new URLSearchParams(`text=${escaped}`).get('text') ?? '')
    .replace(/[\s\p{Cf}"'‘’“”<>]|^[☎📞📱📠]\uFE0F?/gu, '')
    .replace(LABEL, '')
    .replace(TRAILING_NOTE, '');
}

/** A tel: link may give its number's prefix as a parameter, among others that we do not need. */
function withoutLinkParameters(text: string): string {
  const prefix = text.startsWith('+') ? '' : (/;phone-context=(\+[^;]+)/.exec(text)?.[1] ?? '');
  return prefix + text.replace(';postd=', ',').replace(/;(?!ext=)[a-z-]+=[^;]*/g, '');
}

function readPostDial(text: string): string {
  return text
    .replace(EXTENSION_MARK, '')
    .replace(PUNCTUATION, '')
    .replace(/[;pw]/g, ',')
    .replace(/,+$/, '');
}

function toE164(number: string, country: string): string | undefined {
  const home = isSupportedCountry(country) ? country : undefined;
  // 00 is widely typed for +, also where the country's own exit code is another.
  const parsed = [number, number.replace(/^\+?00/, '+')]
    .map((spelling) => parsePhoneNumberFromString(spelling, home))
    .find((candidate) => candidate?.isPossible());

  const lacksAreaCode = number.length <= LONGEST_LOCAL_NUMBER && !parsed?.isValid();
  return lacksAreaCode ? undefined : parsed?.number;
}

/** Reads "1-800-EXAMPLE". Letters after a number that is already whole spell nothing. */
function readSpelled(text: string, country: string): string | undefined {
  const keys = text.replace(PUNCTUATION, '');
  if (!SPELLED_NUMBER.test(keys) || toE164(keys.replace(/[a-z].*/, ''), country)) return undefined;
  if (/ext(?:ension|n)?\d+$/.test(keys)) return undefined;

  const digits = keys.replace(/[a-z]+/g, keypadDigitsOf).replace(AMERICAN_FREEPHONE, '+$1');
  const e164 = toE164(digits, country);
  return e164 && parsePhoneNumberFromString(e164)?.isValid() ? e164 : undefined;
}

export function readDialString(text: string, country: string): DialString {
  if (text.length > MAX_LENGTH) return invalid('That is too long to be a phone number.');

  const tidied = withoutLinkParameters(tidy(text));
  if (!tidied) return invalid('Enter a number.');

  const splitAt = POST_DIAL_START.exec(tidied)?.index ?? tidied.length;
  const number = tidied.slice(0, splitAt).replace(PUNCTUATION, '');
  const postDial = readPostDial(tidied.slice(splitAt));

  const emergencyNumbers = emergencyNumbersOf(country);
  if (emergencyNumbers.includes(number)) return { kind: 'emergency', number };

  // Another firm's "Ext. 112" is neither one of our extensions nor a call for help.
  const labelled = extensionIn(tidied);
  if (EXTENSION.test(labelled) && !emergencyNumbers.includes(labelled)) {
    return { kind: 'extension', number: labelled };
  }

  const spelled = readSpelled(tidied, country);
  if (spelled) return { kind: 'external', e164: spelled, isSpelled: true };

  if (/\p{L}/u.test(number + postDial)) return invalid('A phone number cannot contain letters.');
  if (!/^\+?\d+$/.test(number) || !/^[\d*#,]*$/.test(postDial)) {
    return invalid('Use digits only, with + before a country code.');
  }

  if (EXTENSION.test(number)) {
    if (postDial) return invalid('Dial the extension alone, then use the keypad.');
    return { kind: 'extension', number };
  }

  if (publicServiceAt(number, country)) return { kind: 'service', number };

  const e164 = toE164(number, country);
  if (!e164) return invalid('That number has too few or too many digits. Include the area code.');
  return postDial ? { kind: 'external', e164, postDial } : { kind: 'external', e164 };
}
