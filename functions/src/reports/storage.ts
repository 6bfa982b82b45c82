// ─── Reports: the most that each company has stored in a month ───────────────

import { localTimeOf } from '#domain/localTime';
import { COMPANIES, type Company } from '#domain/model/company';
import { storageUseOf } from '#domain/model/report';
import { monthOf } from '#domain/reports/periods';
import { resumePages } from '../core/bookmarks';
import { findRow, refTo, rowOf } from '../core/database';
import { inBatches } from '../core/inBatches';
import { bytesStoredBy } from '../media/storedBytes';

export async function measureStorageOf({ id: companyId, timeZone }: Company): Promise<void> {
  const id = monthOf(localTimeOf(Date.now(), timeZone).date);
  const bytes = await bytesStoredBy(companyId);
  const { mostBytes = 0 } = (await findRow(storageUseOf(companyId), id)) ?? {};
  if (bytes > mostBytes) await refTo(storageUseOf(companyId), id).set({ id, mostBytes: bytes });
}

/** A night that times out is resumed after its last whole page of companies. */
export async function measureAllStorage(): Promise<void> {
  for await (const page of resumePages('storage', { from: COMPANIES })) {
    const companies = page.map(rowOf<Company>);
    await inBatches('Measuring storage', companies, measureStorageOf, ({ id }) => ({
      companyId: id,
    }));
  }
}
