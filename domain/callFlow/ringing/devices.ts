// ─── Call flow: the phones that an extension can be rung on ──────────────────

import type { Extension } from '../../model/extension';
import { MAX_ACCOUNTS } from '../../model/sipAccount';
import { accountsOfUser } from '../../queries/calls';
import type { Flow } from '../flow/flow';
import { partyOf } from '../flow/participants';
import type { RingTarget } from '../state/call';

export async function devicesOf({ setup }: Flow, extension: Extension): Promise<RingTarget[]> {
  if (!extension.userId) return [];
  const accounts = await setup.list(accountsOfUser(extension.userId), MAX_ACCOUNTS);
  return accounts.map(({ id, kind }) => ({
    account: id,
    device: kind,
    extensionId: extension.id,
    party: partyOf(extension),
  }));
}
