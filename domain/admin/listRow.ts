// ─── Admin: one row of a people list, as spreadsheets spell it ───────────────

import { MAX_NAME_LENGTH } from '../model/user';
import { extensionIn, withoutInvisibleMarks } from '../pasted';
import { foldedWords } from '../search';
import type { Column, Columns } from './listColumns';
import { importRowSchema, type BadRow, type ImportRow } from './importPlan';

type CellOf = (column: Column) => string;

/** What is left of an accent that an earlier program read in the wrong encoding. */
const GARBLED = /\uFFFD|[ÃÂ][\u0080-\u00BF]|â€/;

/** What a broken formula shows, in any language: #REF!, #N/A, #BEZUG!, Err:502. */
const FORMULA_ERROR = /(?:^|\s)(#[¡¿]?\p{Lu}\S*|Err:\d+)/u;

/** Spreadsheets keep a value as text by writing '101 or ="101". */
function unwrapped(cell: string): string {
  return withoutInvisibleMarks(cell)
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=\d)/, '')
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

/** A spreadsheet may have formatted it as an amount: "1,201.00". */
function extensionInCell(cell: string): string | null {
  if (/^(|-|–|—|n\/a|none|null)$/i.test(cell)) return null;
  return extensionIn(cell)
    .replace(/[.,]0{1,2}$/, '')
    .replace(/^(\d{1,2})[.,'’\s](\d{3})$/, '$1$2');
}

function problemWith(field: PropertyKey | undefined, cellOf: CellOf, name: string): string {
  if (field === 'extensionNumber') {
    return `“${cellOf('extension')}” can’t be an extension. Use 3 to 5 digits.`;
  }
  if (field === 'email') {
    const email = cellOf('email');
    return email ? `“${email}” isn’t an e-mail address.` : 'The e-mail address is missing.';
  }
  return name ? `The name is longer than ${MAX_NAME_LENGTH} characters.` : 'The name is missing.';
}

export function readRow(
  cells: string[],
  line: number,
  header: { columns: Columns; width: number },
): ImportRow | BadRow {
  const cellOf: CellOf = (column) => unwrapped(cells[header.columns[column] ?? -1] ?? '');
  const displayName = nameIn(cellOf, header.columns);
  const label = (displayName || cells.join(' ').trim()).slice(0, MAX_NAME_LENGTH);

  if (cells.slice(header.width).some((cell) => cell.trim())) {
    return { line, label, problem: 'It has more columns than there are headings.' };
  }
  const formulaError = FORMULA_ERROR.exec(displayName)?.[1];
  if (formulaError) {
    return { line, label, problem: `“${formulaError}” is a broken formula. Type the name.` };
  }
  if (GARBLED.test(displayName)) {
    return { line, label, problem: 'Some letters in the name are garbled. Type it again.' };
  }

  const parsed = importRowSchema.safeParse({
    line,
    displayName,
    email: cellOf('email'),
    // A "Role" column often holds job titles, and those make ordinary employees.
    role: /^admin(istrator)?$/i.test(cellOf('role')) ? 'admin' : 'employee',
    extensionNumber: extensionInCell(cellOf('extension')),
  });
  if (parsed.success) return parsed.data;
  return {
    line,
    label,
    problem: problemWith(parsed.error.issues[0]?.path[0], cellOf, displayName),
  };
}
