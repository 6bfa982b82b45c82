// ─── Domain: a table as a CSV file that spreadsheets open faithfully ─────────

import Papa from 'papaparse';

/** A string stays text in the spreadsheet, whatever it looks like. A number can be added up. */
export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 as its local code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Phone numbers, and whatever else Excel would round, strip of zeros or turn into a date. */
const LOOKS_NUMERIC = /^(?=.*\d)[\d +().:/%E-]{1,255}$/;
const LOOKS_LIKE_A_FORMULA = /^\s*[=+@-]/;

function keptAsText(cell: CsvCell): CsvCell {
  if (typeof cell !== 'string') return cell;
  if (LOOKS_NUMERIC.test(cell)) return `="${cell}"`;
  return LOOKS_LIKE_A_FORMULA.test(cell) ? `'${cell}` : cell;
}

export function toCsv(rows: CsvCell[][]): string {
  const cells = rows.map((row) => row.map(keptAsText));
  return `${BYTE_ORDER_MARK}${Papa.unparse(cells, { quotes: (cell) => typeof cell === 'string' })}\r\n`;
}
