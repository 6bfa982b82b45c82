// ─── Admin: one row of a people list, as spreadsheets spell it ───────────────

import { MAX_NAME_LENGTH } from '../model/user';
import type { Column, Columns } from './csvColumns';
import { importRowSchema, type BadRow, type ImportRow } from './importPlan';

type CellOf = (column: Column) => string;

/** What is left of an accent that an earlier program read in the wrong encoding. */
const GARBLED = /\uFFFD|[ÃÂ][\u0080-\u00BF]|â€/;

/** Spreadsheets keep a value as text by writing '101 or ="101". */
function unwrapped(cell: string): string {
  return cell
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060]/g, '')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=\d)/, '')
    .trim();
}

function nameIn(cellOf: CellOf): string {
  const [full, first, last] = [cellOf('fullName'), cellOf('firstName'), cellOf('lastName')];
  // Beside a "Surname" column, one headed "Name" holds just the first name.
  const parts =
    full.includes(first) && full.includes(last) ? [full] : [first || full, last || full];
  return parts.join(' ').trim();
}

function emailIn(cell: string): string {
  return (/<(.+)>$/.exec(cell)?.[1] ?? cell).replace(/^mailto:/i, '');
}

function extensionIn(cell: string): string | null {
  if (/^(|-|–|—|n\/a|none|null)$/i.test(cell)) return null;
  return cell
    .normalize('NFKC')
    .replace(/^(ext(ension|n)?|x)[.:\s]*/i, '')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/^(\d{1,2})[.,'’\s](\d{3})$/, '$1$2');
}

function problemWith(field: PropertyKey | undefined, cellOf: CellOf): string {
  if (field === 'extensionNumber') {
    return `“${cellOf('extension')}” can’t be an extension. Use 3 to 5 digits.`;
  }
  if (field === 'email') {
    const email = cellOf('email');
    return email ? `“${email}” isn’t an e-mail address.` : 'The e-mail address is missing.';
  }
  return nameIn(cellOf)
    ? `The name is longer than ${MAX_NAME_LENGTH} characters.`
    : 'The name is missing.';
}

export function readRow(
  cells: string[],
  line: number,
  header: { columns: Columns; width: number },
): ImportRow | BadRow {
  const cellOf: CellOf = (column) => unwrapped(cells[header.columns[column][0] ?? -1] ?? '');
  const displayName = nameIn(cellOf);
  const label = (displayName || cells.join(' ').trim()).slice(0, MAX_NAME_LENGTH);

  if (cells.slice(header.width).some((cell) => cell.trim())) {
    return { line, label, problem: 'It has more columns than there are headings.' };
  }
  if (GARBLED.test(displayName)) {
    return { line, label, problem: 'Some letters in the name are garbled. Type it again.' };
  }

  const parsed = importRowSchema.safeParse({
    line,
    displayName,
    email: emailIn(cellOf('email')),
    // A "Role" column often holds job titles, and those make ordinary employees.
    role: /^admin(istrator)?$/i.test(cellOf('role')) ? 'admin' : 'employee',
    extensionNumber: extensionIn(cellOf('extension')),
  });
  if (parsed.success) return parsed.data;
  return { line, label, problem: problemWith(parsed.error.issues[0]?.path[0], cellOf) };
}
