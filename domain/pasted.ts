// ─── Domain: finding an address, extension or code in what was pasted ────────

import { parseDigits } from 'libphonenumber-js';

/** Apps wrap copied text in these. The joiners are not here, since some names need them. */
const INVISIBLE_MARKS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

export function withoutInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARKS, '');
}

/** Half of an emoji that was cut in two. No encoding can carry it. */
const LONE_SURROGATES = /\p{Cs}/gu;

/** For a name, a title or a subject: line breaks and control characters become single spaces. */
export function asOneLine(text: string): string {
  return withoutInvisibleMarks(text.replace(LONE_SURROGATES, ''))
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** For a note or a message: line breaks and tabs stay, and other control characters go. */
export function asParagraphs(text: string): string {
  return text
    .replace(LONE_SURROGATES, '')
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/(?![\n\t])\p{Cc}/gu, '')
    .trim();
}

/** In lower case, with ordinary letters and digits for those of any other keyboard. */
export function plainText(text: string): string {
  return withoutInvisibleMarks(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Nd}/gu, (digit) => parseDigits(digit) || digit)
    .trim();
}

/** From a mail program's "Tom <tom@work.com>;", a link or a sentence's end. A list stays a list. */
export function emailIn(text: string): string {
  return plainText(text)
    .replace(/[.,;]$/, '')
    .replace(/^(?:"[^"]*"\s*|[^<@]*)<([^<>]*)>$/, '$1')
    .replace(/^mailto:([^?]*).*/, '$1')
    .replace(/[‘’]/g, "'");
}

export function extensionIn(text: string): string {
  return plainText(text).replace(/^(?:ext(?:ension|n)?|x)[.:\s]*/, '');
}

/** The only number of that length, however it is grouped. Empty unless there is just one. */
export function codeIn(text: string, length: number): string {
  const numbers = plainText(text).match(/\b\d(?:[ \p{Pd}]*\d)*\b/gu) ?? [];
  const fitting = numbers.map(parseDigits).filter((digits) => digits.length === length);
  const [code = '', ...rivals] = new Set(fitting);
  return rivals.length === 0 ? code : '';
}
