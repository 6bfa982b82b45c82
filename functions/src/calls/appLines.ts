// ─── Calls: the SIP account of each installed app ────────────────────────────

import type { AppLine } from '#domain/api/calls';
import { MAX_APP_DEVICES, SIP_ACCOUNTS } from '#domain/model/sipAccount';
import type { User } from '#domain/model/user';
import { extensionIdOf } from '../core/caller';
import { database, refTo } from '../core/database';
import { settings } from '../core/settings';
import { switchControl } from '../switch/switchControl';
import { iceServersFor } from './iceServers';
import {
  findAccounts,
  loginOf,
  newAccount,
  recordAppPresence,
  removeFromSwitch,
  revokeAccounts,
} from './sipAccounts';

/** A device keeps its account. One too many displaces the device that was used longest ago. */
export async function openLine(user: User, deviceId: string): Promise<AppLine> {
  extensionIdOf(user);

  const { account, displaced } = await database.runTransaction(async (transaction) => {
    const apps = (await findAccounts(user.id, transaction)).filter(({ kind }) => kind === 'app');
    const own = apps.find((app) => app.deviceId === deviceId) ?? newAccount(user, 'app', deviceId);
    const surplus = apps
      .filter((app) => app !== own)
      .sort((a, b) => b.lastUsedAt - a.lastUsedAt)
      .slice(MAX_APP_DEVICES - 1);

    transaction.set(refTo(SIP_ACCOUNTS, own.id), { ...own, lastUsedAt: Date.now() });
    for (const { id } of surplus) transaction.delete(refTo(SIP_ACCOUNTS, id));
    return { account: own, displaced: surplus };
  });

  // Pushed every time, which mends a switch that has lost it.
  await Promise.all([
    switchControl.putAccount(account),
    removeFromSwitch(displaced),
    recordAppPresence(user.id),
  ]);
  return {
    ...loginOf(account),
    ...iceServersFor(account.id, Date.now(), settings()),
    socketUrl: settings().SWITCH_SOCKET_URL,
  };
}

export async function closeLine(user: User, deviceId: string): Promise<void> {
  const accounts = await findAccounts(user.id);
  await revokeAccounts(accounts.filter((account) => account.deviceId === deviceId));
}
