// ─── Admin: finding a people list's columns by their headings ────────────────

import { foldedWords } from '../search';

const EMAIL_WORDS = '(e?mail)(address)?';

/** Matched against a heading without its case, spaces, punctuation or bracketed notes. Best first. */
const HEADINGS = {
  fullName: [/^(full|display)name$/, /^(employee|staff|contact)?name$/, /^(employee|person)$/],
  firstName: [/^(first|given|fore)names?$/, /^first$/],
  lastName: [/^(last|family|sur|second)name$/, /^last$/],
  email: [
    new RegExp(`^(work|business|company|office)${EMAIL_WORDS}$`),
    new RegExp(`^(employee|staff|primary)?${EMAIL_WORDS}$`),
  ],
  extension: [/^(phone|telephone|tel|desk|office|work)?ext(n|ension)?(no|num|number)?$/],
  role: [/^(user|account)?(role|access|permissions?)$/],
} satisfies Record<string, RegExp[]>;

export type Column = keyof typeof HEADINGS;

/** Where each column is. More than one place means that the headings are ambiguous. */
export type Columns = Record<Column, number[]>;

function placesOf(patterns: RegExp[], headings: string[]): number[] {
  const matches = patterns.map((pattern) =>
    headings.flatMap((heading, place) => (pattern.test(heading) ? place : [])),
  );
  return matches.find((places) => places.length > 0) ?? [];
}

/** Undefined unless these cells are a header row, with at least a name and an e-mail column. */
export function columnsIn(cells: string[]): Columns | undefined {
  const headings = cells.map((cell) => foldedWords(cell.replace(/[([].*$/s, '')).join(''));
  const columns = Object.fromEntries(
    Object.entries(HEADINGS).map(([column, patterns]) => [column, placesOf(patterns, headings)]),
  ) as Columns;

  const hasName = columns.fullName.length > 0 || columns.firstName.length > 0;
  return hasName && columns.email.length > 0 ? columns : undefined;
}
