// ─── Admin: guessing a people list's columns, which the admin can then change ───

import { emailField } from '../schemas/fields';
import { foldedWords } from '../search';

export type Table = string[][];

const EMAIL_WORDS = '(e?mail)(address)?';

/** Matched against a heading without its case, spaces, punctuation or bracketed notes. Best first. */
const HEADINGS = {
  fullName: [/^(full|display)name$/, /^(employee|staff|contact)?name$/, /^(employee|person)$/],
  firstName: [/^(first|given|fore)names?$/, /^first$/],
  lastName: [/^(last|family|sur|second)name$/, /^last$/],
  email: [
    new RegExp(`^(work|business|company|office)${EMAIL_WORDS}$`),
    new RegExp(`^(employee|staff|primary)?${EMAIL_WORDS}$`),
    // Google Contacts, Microsoft 365 and FreePBX.
    /^(email1value|userprincipalname|voicemailemail)$/,
  ],
  // 3CX heads its extensions "Number".
  extension: [
    /^(phone|telephone|tel|desk|office|work)?ext(n|ension)?(no|num|number)?$/,
    /^number$/,
  ],
  role: [/^(user|account)?(role|access|permissions?)$/],
} satisfies Record<string, RegExp[]>;

export type Column = keyof typeof HEADINGS;

/** Each column's place in a row. One that is not here is not read. */
export type Columns = Partial<Record<Column, number>>;

export interface Headings {
  /** As the spreadsheet numbers it; 0 when the list has no row of headings. */
  line: number;
  columns: Columns;
}

const ROWS_SEARCHED = 50;

function isFilled(cell: string | undefined): boolean {
  return Boolean(cell?.trim());
}

export function hasContent(cells: string[]): boolean {
  return cells.some(isFilled);
}

/** Exports have many empty columns, so one that holds something wins over a better heading. */
function columnsIn(cells: string[], rowsBelow: Table): Columns {
  const headings = cells.map((cell) => foldedWords(cell.replace(/[([].*$/s, '')).join(''));
  const found = Object.entries(HEADINGS).flatMap(([column, patterns]) => {
    const places = patterns.flatMap((pattern) =>
      headings.flatMap((heading, place) => (pattern.test(heading) ? place : [])),
    );
    const filled = places.find((place) => rowsBelow.some((row) => isFilled(row[place])));
    return places.length > 0 ? [[column, filled ?? places[0]]] : [];
  });
  return Object.fromEntries(found);
}

function placeOfAddress(cells: string[]): number {
  return cells.findIndex((cell) => cell.includes('@') && emailField.safeParse(cell).success);
}

export function findHeadings(table: Table): Headings {
  const top = table.slice(0, ROWS_SEARCHED);
  const headingsAt = (line: number): Headings => ({
    line,
    columns: columnsIn(top[line - 1] ?? [], table.slice(line)),
  });

  for (let line = 1; line <= top.length; line++) {
    const { columns } = headingsAt(line);
    if ('email' in columns && ('fullName' in columns || 'firstName' in columns)) {
      return { line, columns };
    }
  }

  // Headings in words that we don't know stand just above the first e-mail address.
  const firstPerson = top.findIndex((cells) => placeOfAddress(cells) >= 0);
  if (firstPerson < 0) return headingsAt(top.findIndex(hasContent) + 1);

  const { line, columns } = headingsAt(top.slice(0, firstPerson).findLastIndex(hasContent) + 1);
  return { line, columns: { ...columns, email: placeOfAddress(top[firstPerson] ?? []) } };
}

/** Each column that holds anything, with its heading and its first value. */
export function describeColumns(
  table: Table,
  { line }: Headings,
): { place: number; heading: string; example: string }[] {
  const rows = table.slice(line);
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  return Array.from({ length: width }, (_, place) => ({
    place,
    heading: table[line - 1]?.[place]?.trim() || `Column ${place + 1}`,
    example: rows.find((cells) => isFilled(cells[place]))?.[place]?.trim() ?? '',
  })).filter(({ example }) => example);
}
