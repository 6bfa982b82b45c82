// ─── Migration: people who were removed leave the directory ──────────────────

import type { Change } from '#domain/model/change';
import { directoryKeys, vacatedListing } from '#domain/people';
import { changesStartingWith } from '#domain/queries/admin';
import { spareExtensions } from '#domain/queries/directory';
import { rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { updateEach } from './rows';

/** The change log is the only record of them: "Removed Jo Baird (jo@example.com)". */
async function namesOfLeavers(companyId: string): Promise<Set<string>> {
  const names = new Set<string>();
  for (const deed of ['Removed ', 'Withdrew the invitation to ']) {
    for await (const page of pagesOf(changesStartingWith(companyId, deed))) {
      for (const { summary } of page.map((document) => rowOf<Change>(document))) {
        names.add(summary.slice(deed.length, summary.lastIndexOf(' (')));
      }
    }
  }
  return names;
}

/** A spare that an admin has named, such as "Warehouse", stays listed. */
export async function unlistLeavers(companyId: string): Promise<void> {
  const leavers = await namesOfLeavers(companyId);
  await updateEach(spareExtensions(companyId), (spare) => {
    if (spare.userId || spare.unlisted !== undefined || !leavers.has(spare.name)) return undefined;
    const listing = vacatedListing(spare.name);
    return { ...listing, ...directoryKeys({ ...spare, ...listing }) };
  });
}
