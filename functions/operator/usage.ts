// ─── Operator: what companies used in a month, for billing ───────────────────

import type { Command } from 'commander';

import { monthField } from '#domain/api/reports';
import { toCsv } from '#domain/csv';
import { COMPANIES, type Company } from '#domain/model/company';
import { findAllRows } from '../src/core/pages';
import { usageIn } from '../src/reports/usage';
import { checkedBy, companyWithId } from './input';
import { printTable } from './table';

const HEADINGS = ['ID', 'COMPANY', 'ITEM', 'AMOUNT', 'UNIT'];

async function companiesChosen(companyId: string | undefined): Promise<Company[]> {
  return companyId ? [await companyWithId(companyId)] : findAllRows({ from: COMPANIES });
}

async function printUsage(
  month: string,
  companyId: string | undefined,
  { csv }: { csv?: true },
): Promise<void> {
  const rows: (string | number)[][] = [];
  for (const company of await companiesChosen(companyId)) {
    for (const { name, amount, unit } of await usageIn(company, month)) {
      rows.push([company.id, company.name, name, amount, unit]);
    }
  }
  if (csv) return void process.stdout.write(toCsv([HEADINGS, ...rows]));

  const cells = rows.map((row) => row.map(String));
  printTable(HEADINGS, cells, `Nothing was used in ${month}.`);
}

export function addUsageCommand(program: Command): void {
  program
    .command('usage')
    .description('print a month’s minutes, fax pages, texts and storage')
    .argument('<month>', 'as 2026-03, on each company’s own calendar', checkedBy(monthField))
    .argument('[company-id]', 'every company if left out')
    .option('--csv', 'print CSV in place of a table')
    .action(printUsage);
}
