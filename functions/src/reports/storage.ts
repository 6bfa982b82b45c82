// ─── Reports: the most that each company has stored in a month ───────────────

import { localTimeOf } from '#domain/localTime';
import { COMPANIES, type Company } from '#domain/model/company';
import { storageUseOf } from '#domain/model/report';
import { monthOf } from '#domain/reports/periods';
import { findRow, refTo } from '../core/database';
import { forEachCompanyIn } from '../core/pages';
import { bytesStoredBy } from '../media/storedBytes';

export async function measureStorageOf({ id: companyId, timeZone }: Company): Promise<void> {
  const id = monthOf(localTimeOf(Date.now(), timeZone).date);
  const bytes = await bytesStoredBy(companyId);
  const { mostBytes = 0 } = (await findRow(storageUseOf(companyId), id)) ?? {};
  if (bytes > mostBytes) await refTo(storageUseOf(companyId), id).set({ id, mostBytes: bytes });
}

export function measureAllStorage(): Promise<void> {
  return forEachCompanyIn('Measuring storage', { from: COMPANIES }, (_id, [company]) =>
    measureStorageOf(company),
  );
}
