// ─── Reports: what a company used in a month ─────────────────────────────────

import { secondsInMinute } from 'date-fns/constants';
import { AggregateField } from 'firebase-admin/firestore';

import type { UsageLine } from '#domain/api/reports';
import { destinationText } from '#domain/callFlow/records/carrierUse';
import { instantOf } from '#domain/localTime';
import { MEGABYTE } from '#domain/mediaKeys';
import type { Company } from '#domain/model/company';
import { monthTotalsOf, storageUseOf } from '#domain/model/report';
import type { TextMessage } from '#domain/model/text';
import { textsCarried } from '#domain/queries/reports';
import { periodAfter, periodAround, type Period } from '#domain/reports/periods';
import { findRow, toFirestoreQuery } from '../core/database';

async function textPartsIn(
  { id, timeZone }: Company,
  month: string,
  direction: TextMessage['direction'],
): Promise<number> {
  const period = periodAround(`${month}-01`, 'month');
  const startOf = ({ from }: Period): number => instantOf({ date: from, time: '00:00' }, timeZone);
  const texts = textsCarried(id, direction, startOf(period), startOf(periodAfter(period, 1)));
  const sum = toFirestoreQuery(texts).aggregate({ parts: AggregateField.sum('parts') });
  return (await sum.get()).data().parts;
}

/** The app and the operator's command both show these lines. What was not used has none. */
export async function usageIn(company: Company, month: string): Promise<UsageLine[]> {
  const [totals, storage, textsOut, textsIn] = await Promise.all([
    findRow(monthTotalsOf(company.id), month),
    findRow(storageUseOf(company.id), month),
    textPartsIn(company, month, 'out'),
    textPartsIn(company, month, 'in'),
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
    { unit: 'texts', name: 'Texts sent', amount: textsOut },
    { unit: 'texts', name: 'Texts received', amount: textsIn },
    { unit: 'MB', name: 'Stored files', amount: Math.ceil((storage?.mostBytes ?? 0) / MEGABYTE) },
  ];
  return lines.filter(({ amount }) => amount > 0);
}
