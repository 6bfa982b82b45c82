// ─── Import: guessing a list's columns, which the admin can then change ──────

import { foldedWords } from '../search';
import type { ListFormat } from './listFormat';

export type Table = string[][];

/** Each column's place in a row. One that is not here is not read. */
export type Columns = Partial<Record<string, number>>;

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
function columnsIn(cells: string[], rowsBelow: Table, { columns }: ListFormat): Columns {
  const headings = cells.map((cell) => foldedWords(cell.replace(/[([].*$/s, '')).join(''));
  const found = Object.entries(columns).flatMap(([column, { headings: patterns }]) => {
    const places = patterns.flatMap((pattern) =>
      headings.flatMap((heading, place) => (pattern.test(heading) ? place : [])),
    );
    const filled = places.find((place) => rowsBelow.some((row) => isFilled(row[place])));
    return places.length > 0 ? [[column, filled ?? places[0]]] : [];
  });
  return Object.fromEntries(found);
}

export function findHeadings(table: Table, format: ListFormat): Headings {
  const { nameColumns, keyColumns, isKeyValue } = format;
  const top = table.slice(0, ROWS_SEARCHED);
  const headingsAt = (line: number): Headings => ({
    line,
    columns: columnsIn(top[line - 1] ?? [], table.slice(line), format),
  });

  for (let line = 1; line <= top.length; line++) {
    const { columns } = headingsAt(line);
    const isFound = (column: string): boolean => column in columns;
    if (keyColumns.some(isFound) && nameColumns.some(isFound)) return { line, columns };
  }

  // Headings in words that we don't know stand just above the first address or number.
  const firstRow = top.findIndex((cells) => cells.some(isKeyValue));
  if (firstRow < 0) return headingsAt(top.findIndex(hasContent) + 1);

  const { line, columns } = headingsAt(top.slice(0, firstRow).findLastIndex(hasContent) + 1);
  return { line, columns: { ...columns, [keyColumns[0]]: top[firstRow]?.findIndex(isKeyValue) } };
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
