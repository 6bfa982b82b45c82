// ─── Service: saves a table as a CSV file, or shares it from a phone ─────────

import { toCsv, type CsvCell } from '#domain/csv';
import { shareText } from './shareMedia';

export function shareCsv(title: string, rows: CsvCell[][]): Promise<void> {
  return shareText(toCsv(rows), { name: `${title}.csv`, mime: 'text/csv' });
}
