// ─── Service: reports as CSV files ───────────────────────────────────────────

import type { Query } from '#domain/collection';
import type { TalliedCall } from '#domain/model/report';
import { busiestSubjects, monthsCovering } from '#domain/queries/reports';
import { Refusal } from '#domain/refusal';
import { SUBJECT_KINDS } from '#domain/reports/figures';
import type { Period } from '#domain/reports/periods';
import { callsTable, figuresTable } from '#domain/reports/tables';
import { currentAccount } from '../../stores/sessionStore';
import { countRows, fetchEveryRow } from '../data/queries';
import { shareCsv } from '../media/shareCsv';
import { perform } from '../server';

/** The file is put together in the phone's memory. */
const MOST_EXPORTED_CALLS = 20_000;

function datesOf({ from, to }: Period): string {
  return from === to ? from : `${from} to ${to}`;
}

export async function exportFigures(period: Period): Promise<void> {
  const { company } = currentAccount();
  const [months, shares] = await Promise.all([
    fetchEveryRow(monthsCovering(company.id, period.from, period.to)),
    Promise.all(
      SUBJECT_KINDS.map((kind) => fetchEveryRow(busiestSubjects(company.id, period.key, kind))),
    ),
  ]);
  await shareCsv(`Report ${datesOf(period)}`, figuresTable(period, months, shares.flat()));
}

export async function exportCalls(query: Query<TalliedCall>, period: Period): Promise<void> {
  if ((await countRows(query)) > MOST_EXPORTED_CALLS) {
    const most = MOST_EXPORTED_CALLS.toLocaleString();
    throw new Refusal(
      'resource-exhausted',
      `One file holds ${most} calls. Choose a shorter period.`,
    );
  }
  await shareCsv(`Calls ${datesOf(period)}`, callsTable(await fetchEveryRow(query)));
}

export async function exportUsage(month: string): Promise<void> {
  const lines = await perform('readUsage', { month });
  const rows = lines.map(({ name, amount, unit }) => [month, name, amount, unit]);
  await shareCsv(`Usage ${month}`, [['Month', 'Item', 'Amount', 'Unit'], ...rows]);
}
