// ─── Account: ending sign-ins, and taking back all that they hold ────────────

import type { Transaction } from 'firebase-admin/firestore';

import { ACCESS_CODES } from '#domain/model/mobileCodes';
import { MAX_SIGN_INS, signInsOf, type EndedSignIns } from '#domain/model/signIn';
import { SIP_ACCOUNTS } from '#domain/model/sipAccount';
import { USERS } from '#domain/model/user';
import { pushRegistrationsOf } from '#domain/push';
import { signInsByLastSeen } from '#domain/queries/account';
import { hasEnded } from '#domain/signIns';
import { findAccounts } from '../calls/sipAccounts';
import { database, findRow, findRows, refTo, requireRow } from '../core/database';
import { addJob, type FirstTry } from '../jobs/addJob';
import { DISCONNECT_SIGN_INS } from './disconnectJob';

/** From what has been ended so far, and the user's known sign-ins, to what is ended now. */
type Ending = (before: EndedSignIns | undefined, known: number[]) => EndedSignIns;

const MOST_TIDIED = 10 * MAX_SIGN_INS;

/** Undefined when the user turned out to have none of the sign-ins that were meant. */
async function writeEnding(
  userId: string,
  ending: Ending,
  transaction: Transaction,
): Promise<FirstTry | undefined> {
  const [user, signIns, accounts, accessCodes, registrations] = await Promise.all([
    requireRow('person', USERS, userId, transaction),
    findRows(signInsByLastSeen(userId), MOST_TIDIED, transaction),
    findAccounts(userId, transaction),
    findRow(ACCESS_CODES, userId, transaction),
    database.collection(pushRegistrationsOf(userId).path).listDocuments(),
  ]);
  const known = signIns.slice(0, MAX_SIGN_INS).map(({ signedInAt }) => signedInAt);
  const ended = ending(user.endedSignIns, known);
  transaction.update(refTo(USERS, userId), { endedSignIns: ended });

  const endedSignIns = signIns.filter(({ signedInAt }) => hasEnded(ended, signedInAt));
  for (const { id } of endedSignIns) transaction.delete(refTo(signInsOf(userId), id));

  const revokedAccounts = accounts.filter(
    ({ kind, signedInAt, lastUsedAt }) =>
      kind === 'app' && hasEnded(ended, signedInAt ?? lastUsedAt),
  );
  for (const { id } of revokedAccounts) transaction.delete(refTo(SIP_ACCOUNTS, id));

  // An app names its own device, so whatever no standing sign-in answers for goes too.
  const gone = new Set([...endedSignIns, ...revokedAccounts]);
  const standing = [...signIns, ...accounts].filter((holder) => !gone.has(holder));
  const deviceIds = new Set(standing.map(({ deviceId }) => deviceId));
  for (const registration of registrations) {
    if (!deviceIds.has(registration.id)) transaction.delete(registration);
  }
  if (accessCodes) {
    const codes = accessCodes.codes.filter(({ deviceId }) => deviceIds.has(deviceId));
    transaction.set(refTo(ACCESS_CODES, userId), { codes });
  }
  if (gone.size === 0) return undefined;

  const accountIds = revokedAccounts.map(({ id }) => id);
  return addJob(transaction, DISCONNECT_SIGN_INS, { userId, ended, accountIds });
}

/** Access ends in one commit, even while the switch is down. False if nothing was signed in. */
export async function endSignIns(userId: string, ending: Ending): Promise<boolean> {
  const disconnect = await database.runTransaction((transaction) =>
    writeEnding(userId, ending, transaction),
  );
  await disconnect?.();
  return disconnect !== undefined;
}
