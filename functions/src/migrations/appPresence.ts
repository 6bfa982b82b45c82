// ─── Migration: extensions say whether their holder has an app ───────────────

import { extensionsOf, type Extension } from '#domain/model/extension';
import { recordAppPresence } from '../calls/sipAccounts';
import { rowOf } from '../core/database';
import { pagesOf } from '../core/pages';

export async function addAppPresence(companyId: string): Promise<void> {
  for await (const page of pagesOf({ from: extensionsOf(companyId) })) {
    for (const document of page) {
      const { userId, hasApp } = rowOf<Extension>(document);
      if (userId && hasApp === undefined) await recordAppPresence(userId);
    }
  }
}
