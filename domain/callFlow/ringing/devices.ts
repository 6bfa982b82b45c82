// ─── Call flow: who holds an extension, and the phones that ring for it ──────

import type { Extension } from '../../model/extension';
import { MAX_ACCOUNTS, type SipAccount } from '../../model/sipAccount';
import type { User } from '../../model/user';
import { accountsOfExtension, accountsOfUser, usersHolding } from '../../queries/calls';
import { formatOf, FORMATS } from '../../storedFormat';
import { companyOf, type Flow } from '../flow/flow';
import { partyOf } from '../flow/participants';
import { readAhead } from '../flow/readAhead';
import type { RingTarget } from '../state/call';

/** An earlier holder's may be among them, until they have been revoked. */
function accountsAt({ setup, call }: Flow, extensionId: string): Promise<SipAccount[]> {
  return setup.list(accountsOfExtension(call.companyId, extensionId), 2 * MAX_ACCOUNTS);
}

function usersAt({ setup, call }: Flow, extensionId: string): Promise<User[]> {
  return setup.list(usersHolding(call.companyId, extensionId), 1);
}

/** Needs only the id, so it can share a round trip with the extension itself. */
export function readAheadHolder(flow: Flow, extensionId: string): void {
  readAhead(usersAt(flow, extensionId), accountsAt(flow, extensionId), companyOf(flow));
}

export async function holderOf(flow: Flow, { id, userId }: Extension): Promise<User | undefined> {
  return userId ? (await usersAt(flow, id)).find((user) => user.id === userId) : undefined;
}

export async function devicesOf(flow: Flow, extension: Extension): Promise<RingTarget[]> {
  if (!extension.userId) return [];
  const accounts =
    formatOf(await companyOf(flow)) >= FORMATS.accountExtensions
      ? await accountsAt(flow, extension.id)
      : await flow.setup.list(accountsOfUser(extension.userId), MAX_ACCOUNTS);

  return accounts
    .filter(({ userId }) => userId === extension.userId)
    .map(({ id, kind }) => ({
      account: id,
      device: kind,
      extensionId: extension.id,
      party: partyOf(extension),
    }));
}
