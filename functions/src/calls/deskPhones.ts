// ─── Calls: linking a desk phone to an extension ─────────────────────────────

import type { DeskPhoneStatus, SipLogin } from '#domain/api/calls';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNTS, type SipAccount } from '#domain/model/sipAccount';
import type { User } from '#domain/model/user';
import { extensionIdOf } from '../core/caller';
import { database, findRow, refTo } from '../core/database';
import { switchControl } from '../switch/switchControl';
import { findAccounts, loginOf, newAccount, removeFromSwitch } from './sipAccounts';

async function replaceDeskPhone(user: User, next: SipAccount | null): Promise<void> {
  const extensions = extensionsOf(user.companyId);

  const replaced = await database.runTransaction(async (transaction) => {
    const desks = (await findAccounts(user.id, transaction)).filter(({ kind }) => kind === 'desk');
    const extension =
      user.extensionId && (await findRow(extensions, user.extensionId, transaction));

    for (const { id } of desks) transaction.delete(refTo(SIP_ACCOUNTS, id));
    if (next) transaction.create(refTo(SIP_ACCOUNTS, next.id), next);
    // The extension may have passed to someone else by now.
    if (extension && extension.userId === user.id) {
      transaction.update(refTo(extensions, extension.id), { deskDeviceId: next?.id ?? null });
    }
    return desks;
  });
  await removeFromSwitch(replaced);
}

export async function linkDeskPhone(user: User): Promise<SipLogin> {
  extensionIdOf(user);
  const account = newAccount(user, 'desk', null);
  // The switch comes first, so that the earlier phone keeps working if it is down.
  await switchControl.putAccount(account);
  await replaceDeskPhone(user, account);
  return loginOf(account);
}

export function unlinkDeskPhone(user: User): Promise<void> {
  return replaceDeskPhone(user, null);
}

export async function deskPhoneStatus(user: User): Promise<DeskPhoneStatus> {
  const desk = (await findAccounts(user.id)).find(({ kind }) => kind === 'desk');
  if (!desk) return 'unlinked';
  return (await switchControl.isRegistered(desk.id)) ? 'online' : 'offline';
}
