// ─── Reports: what a company used in a month ─────────────────────────────────

import { secondsInMinute } from 'date-fns/constants';

import type { UsageLine } from '#domain/api/reports';
import { destinationText } from '#domain/callFlow/records/carrierUse';
import { MEGABYTE } from '#domain/mediaKeys';
import type { Company } from '#domain/model/company';
import { monthTotalsOf, storageUseOf } from '#domain/model/report';
import { findRow } from '../core/database';

/** The app and the operator's command both show these lines. What was not used has none. */
export async function usageIn(company: Company, month: string): Promise<UsageLine[]> {
  const [totals, storage] = await Promise.all([
    findRow(monthTotalsOf(company.id), month),
    findRow(storageUseOf(company.id), month),
  ]);

  const minutes = Object.entries(totals?.carrierSec ?? {}).map(
    ([destination, seconds = 0]): UsageLine => ({
      unit: 'minutes',
      name: destinationText(destination),
      amount: Math.ceil(seconds / secondsInMinute),
    }),
  );
  const lines: UsageLine[] = [
    ...minutes.sort((one, other) => one.name.localeCompare(other.name)),
    { unit: 'pages', name: 'Faxes sent', amount: totals?.faxPages.out ?? 0 },
    { unit: 'pages', name: 'Faxes received', amount: totals?.faxPages.in ?? 0 },
    { unit: 'MB', name: 'Stored files', amount: Math.ceil((storage?.mostBytes ?? 0) / MEGABYTE) },
  ];
  return lines.filter(({ amount }) => amount > 0);
}
