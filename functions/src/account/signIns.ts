// ─── Account: the record of each of a user's sign-ins ────────────────────────

import { signInsOf, type SignIn } from '#domain/model/signIn';
import { signInsByLastSeen } from '#domain/queries/account';
import { requireStillSignedIn, type Caller } from '../core/caller';
import { auth, database, refTo } from '../core/database';
import { eraseAll } from '../media/purge';
import { followRevocation } from './revocations';

type Device = Pick<SignIn, 'deviceId' | 'deviceName'>;

function seenNow(signedInAt: number, device: Device): SignIn {
  return { id: String(signedInAt), signedInAt, seenAt: Date.now(), ...device };
}

/** Runs before the first token is issued, so no sign-in can keep itself off the list. */
export async function recordSignIn(userId: string): Promise<SignIn> {
  await followRevocation(await auth.getUser(userId));
  const signIn = seenNow(Date.now(), { deviceId: null, deviceName: null });
  await refTo(signInsOf(userId), signIn.id).set(signIn);
  return signIn;
}

export function describeDevice(device: Device, caller: Caller): Promise<void> {
  const signIn = seenNow(caller.signedInAt, device);
  return database.runTransaction(async (transaction) => {
    await requireStillSignedIn(caller, transaction);
    transaction.set(refTo(signInsOf(caller.id), signIn.id), signIn);
  });
}

export function forgetSignInsOf(userId: string): Promise<void> {
  return eraseAll(signInsByLastSeen(userId));
}
