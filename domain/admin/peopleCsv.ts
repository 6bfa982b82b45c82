// ─── Admin: reading a list of people from a CSV file ─────────────────────────

import Papa from 'papaparse';

import { Refusal } from '../refusal';
import { columnsIn, type Columns } from './csvColumns';
import { readRow } from './csvRow';
import { MAX_IMPORT_ROWS, type BadRow, type ImportRow } from './importPlan';

export interface PeopleList {
  rows: ImportRow[];
  bad: BadRow[];
}

interface Header {
  delimiter: string;
  line: number;
  cells: string[];
  columns: Columns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;

function refuse(message: string): never {
  throw new Refusal('invalid-argument', message);
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuse(
      'That file can’t be read as it is. In your spreadsheet choose Save As, then “CSV UTF-8”.',
    );
  }
}

/** The separator is whichever one reveals a header, which a title above it cannot mislead. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_SEARCHED_FOR_HEADER });
    for (const [index, cells] of data.entries()) {
      const columns = columnsIn(cells);
      if (columns) return { delimiter, line: index + 1, cells, columns };
    }
  }
  return refuse('The list needs a row of headings, with at least “Name” and “E-mail”.');
}

function checkHeadings({ columns, cells }: Header): void {
  const doubled = Object.values(columns).find((places) => places.length > 1);
  if (!doubled) return;
  const headings = doubled.map((place) => `“${cells[place]?.trim()}”`).join(' and ');
  refuse(`The columns ${headings} mean the same thing. Delete the one that you don’t need.`);
}

/** Throws a Refusal when the file as a whole cannot be trusted. */
export function readPeopleCsv(bytes: Uint8Array): PeopleList {
  const text = textOf(bytes).replace(/\r+\n?/g, (ends) => (ends.endsWith('\n') ? '\n' : ends));
  const header = findHeader(text);
  checkHeadings(header);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  const [brokenQuote] = errors;
  if (brokenQuote) {
    refuse(
      `Row ${(brokenQuote.row ?? 0) + 1} has a stray quotation mark. Remove it and try again.`,
    );
  }

  const layout = { columns: header.columns, width: header.cells.length };
  const read = data
    .map((cells, index) => ({ cells, line: index + 1 }))
    .filter(({ cells, line }) => line > header.line && cells.some((cell) => cell.trim()))
    .filter(({ cells }) => cells.join().trim() !== header.cells.join().trim())
    .map(({ cells, line }) => readRow(cells, line, layout));

  if (read.length === 0) refuse('There is nobody under the headings.');
  if (read.length > MAX_IMPORT_ROWS) {
    refuse(`A list can hold ${MAX_IMPORT_ROWS.toLocaleString('en')} people. Split this one up.`);
  }
  return {
    rows: read.filter((row) => 'email' in row),
    bad: read.filter((row) => 'problem' in row),
  };
}
