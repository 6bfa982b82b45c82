// ─── Import: the rows of a list, as spreadsheets spell them ──────────────────

import { MAX_NAME_LENGTH } from '../model/user';
import { withoutInvisibleMarks } from '../pasted';
import { Refusal } from '../refusal';
import { foldedWords } from '../search';
import { hasContent, type Columns, type Headings, type Table } from './listColumns';
import { MAX_IMPORT_ROWS } from './listFormat';

export interface Numbered {
  /** As the spreadsheet numbers it. */
  line: number;
}

export interface BadRow extends Numbered {
  /** Enough of the row to recognise it by. */
  label: string;
  problem: string;
}

export interface ReadList<Row> {
  rows: (Row & Numbered)[];
  bad: BadRow[];
}

export type CellOf = (column: string) => string;

/** Gives the row, or what is wrong with it. */
type RowReader<Row> = (name: string, cellOf: CellOf) => Row | string;

export const TOO_MANY_ROWS = `A list can hold ${MAX_IMPORT_ROWS.toLocaleString('en')} people. Split this one up.`;

/** What is left of an accent that an earlier program read in the wrong encoding. */
const GARBLED = /\uFFFD|[ÃÂ][\u0080-\u00BF]|â€/;

/** What a broken formula shows, in any language: #REF!, #N/A, #BEZUG!, Err:502. */
const FORMULA_ERROR = /(?:^|\s)(#[¡¿]?\p{Lu}\S*|Err:\d+)/u;

/** Spreadsheets keep a value as text by writing '101 or ="101". */
function unwrapped(cell: string): string {
  return withoutInvisibleMarks(cell)
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .trim();
}

/** By whole words: "Liam" is not a fuller spelling of "Li". */
function saysMoreThan(name: string, part: string): boolean {
  const [words, partWords] = [foldedWords(name), foldedWords(part)];
  return words.length > partWords.length && partWords.every((word) => words.includes(word));
}

function nameIn(cellOf: CellOf, columns: Columns): string {
  const full = cellOf('fullName');
  const [first, last] = [cellOf('firstName'), cellOf('lastName')];
  if ('firstName' in columns === 'lastName' in columns) {
    return full.includes(first) && full.includes(last) ? full : `${first} ${last}`.trim();
  }

  // Beside only one of those two columns, one headed "Name" may hold just the other part.
  if (saysMoreThan(full, first + last)) return full;
  return `${first} ${full} ${last}`.trim();
}

function damageTo(name: string): string | undefined {
  const formulaError = FORMULA_ERROR.exec(name)?.[1];
  if (formulaError) return `“${formulaError}” is a broken formula. Type the name.`;
  return GARBLED.test(name) ? 'Some letters in the name are garbled. Type it again.' : undefined;
}

export function nameProblem(name: string): string {
  return name ? `The name is longer than ${MAX_NAME_LENGTH} characters.` : 'The name is missing.';
}

export function emailProblem(email: string): string {
  return email ? `“${email}” isn’t an e-mail address.` : 'The e-mail address is missing.';
}

export function readList<Row extends object>(
  table: Table,
  headings: Headings,
  readRow: RowReader<Row>,
): ReadList<Row> {
  const headingCells = table[headings.line - 1];
  const filled = table
    .map((cells, index) => ({ cells, line: index + 1 }))
    .filter(({ cells, line }) => line > headings.line && hasContent(cells))
    .filter(({ cells }) => cells.join().trim() !== headingCells?.join().trim());
  if (filled.length === 0)
    throw new Refusal('invalid-argument', 'There is nobody under the headings.');
  if (filled.length > MAX_IMPORT_ROWS) throw new Refusal('invalid-argument', TOO_MANY_ROWS);

  const list: ReadList<Row> = { rows: [], bad: [] };
  for (const { cells, line } of filled) {
    const cellOf: CellOf = (column) => unwrapped(cells[headings.columns[column] ?? -1] ?? '');
    const name = nameIn(cellOf, headings.columns);
    const label = (name || cells.join(' ').trim()).slice(0, MAX_NAME_LENGTH);
    const read = hasContent(cells.slice(headingCells?.length ?? Infinity))
      ? 'It has more columns than there are headings.'
      : (damageTo(name) ?? readRow(name, cellOf));

    if (typeof read === 'string') list.bad.push({ line, label, problem: read });
    else list.rows.push({ ...read, line });
  }
  return list;
}
