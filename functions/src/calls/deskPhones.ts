// ─── Calls: linking a desk phone to an extension ─────────────────────────────

import type { DeskLogin, DeskPhoneStatus } from '#domain/api/calls';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNTS, type SipAccount } from '#domain/model/sipAccount';
import { USERS, type User } from '#domain/model/user';
import { extensionIdOf } from '../core/caller';
import { database, findRow, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { settings } from '../core/settings';
import { switchControl } from '../switch/switchControl';
import { updateLampOfExtension } from '../voicemail/messageLamp';
import { sendEmergencyPlan } from './emergencyPlan';
import { findAccounts, loginOf, newAccount, removeFromSwitch } from './sipAccounts';

const SIP_TLS_PORT = 5061;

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

function deskTransport(): DeskLogin['transport'] {
  const { SWITCH_SIP_HOST, SWITCH_SIP_TRANSPORT } = settings();
  return SWITCH_SIP_TRANSPORT ?? (SWITCH_SIP_HOST.endsWith(`:${SIP_TLS_PORT}`) ? 'TLS' : 'UDP');
}

/** Gives the switch everything that it keeps for a linked desk phone. It is safe to repeat. */
export async function provisionDeskPhone(account: SipAccount): Promise<void> {
  const { companyId, userId } = account;
  await Promise.all([switchControl.putAccount(account), sendEmergencyPlan(companyId)]);
  const user = await findRow(USERS, userId);
  if (user?.extensionId) await updateLampOfExtension(companyId, user.extensionId);
}

export async function linkDeskPhone(user: User): Promise<DeskLogin> {
  const extensionId = extensionIdOf(user);
  const account = newAccount(user, 'desk', null);
  // The switch comes first, so that the earlier phone keeps working if it is down.
  await Promise.all([switchControl.putAccount(account), sendEmergencyPlan(user.companyId)]);
  await replaceDeskPhone(user, account);
  // The password is shown only once, so a lamp that fails must not lose it.
  await updateLampOfExtension(user.companyId, extensionId).catch((error: unknown) =>
    logFailure('Lighting a message lamp failed', error, { accountId: account.id }),
  );
  return { ...loginOf(account), transport: deskTransport() };
}

export function unlinkDeskPhone(user: User): Promise<void> {
  return replaceDeskPhone(user, null);
}

export async function deskPhoneStatus(user: User): Promise<DeskPhoneStatus> {
  const desk = (await findAccounts(user.id)).find(({ kind }) => kind === 'desk');
  if (!desk) return 'unlinked';
  return (await switchControl.isRegistered(desk.id)) ? 'online' : 'offline';
}
