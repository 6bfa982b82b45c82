// ─── Calls: the SIP account of each installed app ────────────────────────────

import type { AppLine } from '#domain/api/calls';
import { MAX_APP_DEVICES, SIP_ACCOUNTS, type SipAccount } from '#domain/model/sipAccount';
import type { SwitchState } from '#domain/model/switch';
import type { User } from '#domain/model/user';
import type { ServingFirst } from '#domain/switches';
import { extensionIdOf, requireStillSignedIn, type Caller } from '../core/caller';
import { database, refTo } from '../core/database';
import { settings } from '../core/settings';
import { reviewQueuesOf } from '../queues/review';
import { changeCopies, isRegisteredAnywhere } from '../switch/accountCopies';
import { addressesOf, switchesOf } from '../switch/directory';
import { probeSwitches } from '../switch/health';
import { iceServersFor } from './iceServers';
import {
  findAccounts,
  loginOf,
  newAccount,
  recordAppPresence,
  removeFromSwitch,
  revokeAccounts,
} from './sipAccounts';

/** An app also opens its line when it has lost its socket, which may be the first sign of a death. */
async function probedSwitchesOf(companyId: string): Promise<ServingFirst<SwitchState>> {
  const switches = await switchesOf(companyId);
  if (switches.length === 1) return switches;
  await probeSwitches(switches.map(({ id }) => id));
  return switchesOf(companyId);
}

/** Makes sure that the switch has a stored account, and gives what its device needs to use it. */
export async function connectAccount(account: SipAccount, isNew: boolean): Promise<AppLine> {
  const [serving, other] = await probedSwitchesOf(account.companyId);
  // This mends a switch that has lost the account. Sending one that it has would restart a ring.
  const isOnSwitch = !isNew && (await isRegisteredAnywhere(account));
  if (!isOnSwitch) {
    await changeCopies(account, (control, isLinked) =>
      control.putAccount({ ...account, isLinked }),
    );
  }

  const { sipHost, socketUrl } = await addressesOf(serving.id);
  return {
    ...loginOf(account, sipHost),
    ...iceServersFor(account.id, Date.now(), settings()),
    socketUrl,
    ...(other && { otherSocketUrl: (await addressesOf(other.id)).socketUrl }),
  };
}

/** A sign-in keeps its account. One too many displaces the device that was used longest ago. */
export async function openLine(user: Caller, deviceId: string): Promise<AppLine> {
  const extensionId = extensionIdOf(user);
  const { signedInAt } = user;

  const { account, displaced, isNew, isFirstPhone } = await database.runTransaction(
    async (transaction) => {
      const [accounts] = await Promise.all([
        findAccounts(user.id, transaction),
        requireStillSignedIn(user, transaction),
      ]);
      const apps = accounts.filter(({ kind }) => kind === 'app');
      const own =
        apps.find(
          (app) => app.deviceId === deviceId && (app.signedInAt ?? signedInAt) === signedInAt,
        ) ?? newAccount(user, 'app', deviceId);
      const others = apps
        .filter((app) => app.deviceId !== deviceId)
        .sort((a, b) => b.lastUsedAt - a.lastUsedAt)
        .slice(0, MAX_APP_DEVICES - 1);
      const surplus = apps.filter((app) => app !== own && !others.includes(app));

      transaction.set(refTo(SIP_ACCOUNTS, own.id), {
        ...own,
        extensionId,
        signedInAt,
        lastUsedAt: Date.now(),
      });
      for (const { id } of surplus) transaction.delete(refTo(SIP_ACCOUNTS, id));
      return {
        account: own,
        displaced: surplus,
        isNew: !apps.includes(own),
        isFirstPhone: accounts.length === 0,
      };
    },
  );

  const [line] = await Promise.all([
    connectAccount(account, isNew),
    removeFromSwitch(displaced),
    recordAppPresence(user.id),
  ]);
  if (isFirstPhone) await reviewQueuesOf(user.companyId);
  return line;
}

export async function closeLine(user: User, deviceId: string): Promise<void> {
  const accounts = await findAccounts(user.id);
  await revokeAccounts(accounts.filter((account) => account.deviceId === deviceId));
}
