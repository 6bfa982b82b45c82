// ─── Admin: the people in a list, read by its columns ────────────────────────

import { Refusal } from '../refusal';
import { MAX_IMPORT_ROWS, type BadRow, type ImportRow } from './importPlan';
import { hasContent, type Headings, type Table } from './listColumns';
import { readRow } from './listRow';

export interface PeopleList {
  rows: ImportRow[];
  bad: BadRow[];
}

export const TOO_MANY_ROWS = `A list can hold ${MAX_IMPORT_ROWS.toLocaleString('en')} people. Split this one up.`;

export function readPeople(table: Table, headings: Headings): PeopleList {
  const headingCells = table[headings.line - 1];
  const layout = { columns: headings.columns, width: headingCells?.length ?? Infinity };
  const read = table
    .map((cells, index) => ({ cells, line: index + 1 }))
    .filter(({ cells, line }) => line > headings.line && hasContent(cells))
    .filter(({ cells }) => cells.join().trim() !== headingCells?.join().trim())
    .map(({ cells, line }) => readRow(cells, line, layout));

  if (read.length === 0) {
    throw new Refusal('invalid-argument', 'There is nobody under the headings.');
  }
  if (read.length > MAX_IMPORT_ROWS) throw new Refusal('invalid-argument', TOO_MANY_ROWS);
  return {
    rows: read.filter((row) => 'email' in row),
    bad: read.filter((row) => 'problem' in row),
  };
}
