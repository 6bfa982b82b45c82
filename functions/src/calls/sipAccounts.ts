// ─── Calls: making and revoking SIP accounts ─────────────────────────────────

import { randomBytes, randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { SipLogin } from '#domain/api/calls';
import { extensionsOf } from '#domain/model/extension';
import {
  MAX_ACCOUNTS,
  SIP_ACCOUNTS,
  type DeviceKind,
  type SipAccount,
} from '#domain/model/sipAccount';
import { USERS, type User } from '#domain/model/user';
import { accountsOfUser } from '#domain/queries/calls';
import { database, findRow, findRows, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { changeCopies } from '../switch/accountCopies';

const RANDOM_ID_LENGTH = 9;
/** As hex this is 24 characters, which every desk phone's form accepts. */
const PASSWORD_BYTES = 12;

export function newAccount(
  user: Pick<User, 'id' | 'companyId' | 'extensionId'>,
  kind: DeviceKind,
  deviceId: string | null,
): SipAccount {
  const letters = Array.from({ length: RANDOM_ID_LENGTH }, () => randomInt(36).toString(36));
  return {
    id: kind.charAt(0) + letters.join(''),
    kind,
    companyId: user.companyId,
    userId: user.id,
    extensionId: user.extensionId,
    deviceId,
    password: randomBytes(PASSWORD_BYTES).toString('hex'),
    lastUsedAt: Date.now(),
  };
}

export function loginOf({ id, password }: SipAccount, sipHost: string): SipLogin {
  return { account: id, password, sipHost };
}

export function findAccounts(userId: string, transaction?: Transaction): Promise<SipAccount[]> {
  return findRows(accountsOfUser(userId), MAX_ACCOUNTS, transaction);
}

/** An account that the server has forgotten can neither call nor be rung, so this only tidies. */
export async function removeFromSwitch(accounts: SipAccount[]): Promise<void> {
  await Promise.all(
    accounts.map(({ id, companyId }) =>
      changeCopies({ id, companyId }, (control) => control.removeAccount(id)).catch(
        (error: unknown) => {
          logFailure('Removing a SIP account failed', error, { accountId: id });
        },
      ),
    ),
  );
}

/** Keeps the extension's `hasApp`, which colleagues see as presence, in step with the accounts. */
export function recordAppPresence(userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const user = await findRow(USERS, userId, transaction);
    if (!user?.extensionId) return;

    const extensions = extensionsOf(user.companyId);
    const [extension, accounts] = await Promise.all([
      findRow(extensions, user.extensionId, transaction),
      findAccounts(userId, transaction),
    ]);
    const hasApp = accounts.some(({ kind }) => kind === 'app');
    if (extension && extension.hasApp !== hasApp) {
      transaction.update(refTo(extensions, extension.id), { hasApp });
    }
  });
}

export async function revokeAccounts(accounts: SipAccount[]): Promise<void> {
  const batch = database.batch();
  for (const { id } of accounts) batch.delete(refTo(SIP_ACCOUNTS, id));
  await batch.commit();

  const userIds = new Set(accounts.map(({ userId }) => userId));
  await Promise.all([removeFromSwitch(accounts), ...[...userIds].map(recordAppPresence)]);
}
