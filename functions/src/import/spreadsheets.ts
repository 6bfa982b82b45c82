// ─── Import: the cells of a list, from a workbook or a text file ─────────────

import Papa from 'papaparse';

import { findHeadings, type Table } from '#domain/import/listColumns';
import { MAX_IMPORT_ROWS, type ListFormat } from '#domain/import/listFormat';
import { TOO_MANY_ROWS } from '#domain/import/listRows';
import { Refusal } from '#domain/refusal';

const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_MARK = '504b0304';
const UTF16_MARK = 'fffe';
/** Leaves room for titles and empty rows. */
const MOST_LINES = 3 * MAX_IMPORT_ROWS;

function refuse(message: string): never {
  throw new Refusal('invalid-argument', message);
}

function refuseUnreadable(): never {
  return refuse(
    'That file can’t be read as it is. In your spreadsheet choose Save As, then “Excel Workbook” with no password, or “CSV UTF-8”.',
  );
}

/** The reading in which most columns are recognised: a title or a cover sheet cannot mislead that. */
function likeliest<Reading extends { data: Table }>(
  readings: Reading[],
  format: ListFormat,
): Reading {
  const score = ({ data }: Reading): number =>
    Object.keys(findHeadings(data, format).columns).length;
  const [best] = readings.toSorted((one, other) => score(other) - score(one));
  return best && score(best) > 0 ? best : refuse(`That file has no names or ${format.keysText}.`);
}

async function readWorkbook(bytes: Buffer, format: ListFormat): Promise<Table> {
  const { default: readSheets } = await import('read-excel-file/node');
  const sheets = await readSheets(bytes).catch(refuseUnreadable);
  const readings = sheets.map(({ data }) => ({
    data: data.map((cells) => cells.map((cell) => String(cell ?? ''))),
  }));
  return likeliest(readings, format).data;
}

function textOf(bytes: Buffer): string {
  const encoding = bytes.toString('hex', 0, 2) === UTF16_MARK ? 'utf-16' : 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return refuseUnreadable();
  }
}

function readText(bytes: Buffer, format: ListFormat): Table {
  const text = textOf(bytes).replace(/\r+\n?/g, (ends) => (ends.endsWith('\n') ? '\n' : ends));
  const readings = DELIMITERS.map((delimiter) => Papa.parse<string[]>(text, { delimiter }));
  const { data, errors } = likeliest(readings, format);
  const [brokenQuote] = errors;
  if (!brokenQuote) return data;

  const line = (brokenQuote.row ?? 0) + 1;
  return refuse(`Row ${line} has a stray quotation mark. Remove it and try again.`);
}

export async function readSpreadsheet(bytes: Buffer, format: ListFormat): Promise<Table> {
  const isWorkbook = bytes.toString('hex', 0, 4) === ZIP_MARK;
  const table = isWorkbook ? await readWorkbook(bytes, format) : readText(bytes, format);
  const lines = table.findLastIndex((cells) => cells.some((cell) => cell.trim())) + 1;
  return lines > MOST_LINES ? refuse(TOO_MANY_ROWS) : table.slice(0, lines);
}
