// ─── Migration: people and extensions get a key to sort by ───────────────────

import { extensionsOf } from '#domain/model/extension';
import { USERS } from '#domain/model/user';
import { sortKeyOf } from '#domain/search';
import { updateEach } from './rows';

function keyIfDue(name: string, stored: string | undefined): { sortKey: string } | undefined {
  const sortKey = sortKeyOf(name);
  return sortKey === stored ? undefined : { sortKey };
}

export async function addSortKeys(companyId: string): Promise<void> {
  await updateEach({ from: extensionsOf(companyId) }, ({ name, sortKey }) =>
    keyIfDue(name, sortKey),
  );
  await updateEach({ from: USERS, where: [['companyId', '==', companyId]] }, (user) =>
    keyIfDue(user.displayName, user.sortKey),
  );
}
