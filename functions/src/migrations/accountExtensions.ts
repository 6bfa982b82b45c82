// ─── Migration: SIP accounts name their extension ────────────────────────────

import { extensionsOf, type Extension } from '#domain/model/extension';
import { accountsOfUser } from '#domain/queries/calls';
import { rowOf } from '../core/database';
import { pagesOf } from '../core/pages';
import { updateEach } from './rows';

async function nameExtension({ id, userId }: Extension): Promise<void> {
  if (!userId) return;
  await updateEach(accountsOfUser(userId), ({ extensionId }) =>
    extensionId ? undefined : { extensionId: id },
  );
}

export async function addAccountExtensions(companyId: string): Promise<void> {
  for await (const page of pagesOf({ from: extensionsOf(companyId) })) {
    await Promise.all(page.map((document) => nameExtension(rowOf(document))));
  }
}
