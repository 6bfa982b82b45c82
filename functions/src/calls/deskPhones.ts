// ─── Calls: linking a desk phone to an extension ─────────────────────────────

import type { DeskLogin, DeskPhone, DeskServer, DeskServers } from '#domain/api/calls';
import { COMPANIES } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { SIP_ACCOUNTS, type SipAccount } from '#domain/model/sipAccount';
import type { User } from '#domain/model/user';
import { switchIdsOf } from '#domain/switches';
import { extensionIdOf } from '../core/caller';
import { database, findRow, refTo, requireRow } from '../core/database';
import { logFailure } from '../core/log';
import { changeCopies, isRegisteredAnywhere } from '../switch/accountCopies';
import { addressesOf } from '../switch/directory';
import { updateLampOfExtension } from '../voicemail/messageLamp';
import { putEmergencyPlanOf } from './emergencyPlan';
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

async function serversOn(switchIds: string[]): Promise<DeskServers> {
  const addresses = await Promise.all(switchIds.map(addressesOf));
  const [home, backup] = addresses.map(({ sipHost, sipTransport: transport }) => ({
    sipHost,
    transport,
  }));
  return { ...(home as DeskServer), ...(backup && { backup }) };
}

export async function linkDeskPhone(user: User): Promise<DeskLogin> {
  const extensionId = extensionIdOf(user);
  const account = newAccount(user, 'desk', null);
  const company = await requireRow('company', COMPANIES, user.companyId);
  const servers = await serversOn(switchIdsOf(company));
  // The switch comes first, so that the earlier phone keeps working if it is down.
  await changeCopies(account, async (control, isLinked) => {
    await Promise.all([
      control.putAccount({ ...account, isLinked }),
      putEmergencyPlanOf(company, control),
    ]);
  });
  await replaceDeskPhone(user, account);
  // The password is shown only once, so a lamp that fails must not lose it.
  await updateLampOfExtension(user.companyId, extensionId).catch((error: unknown) =>
    logFailure('Lighting a message lamp failed', error, { accountId: account.id }),
  );
  return { ...loginOf(account, servers.sipHost), ...servers };
}

export function unlinkDeskPhone(user: User): Promise<void> {
  return replaceDeskPhone(user, null);
}

export async function deskPhoneStatus(user: User): Promise<DeskPhone> {
  const desk = (await findAccounts(user.id)).find(({ kind }) => kind === 'desk');
  if (!desk) return { status: 'unlinked' };

  const status = (await isRegisteredAnywhere(desk)) ? 'online' : 'offline';
  const switchIds = (await findRow(COMPANIES, user.companyId))?.switchIds;
  return switchIds ? { status, servers: await serversOn(switchIds) } : { status };
}
