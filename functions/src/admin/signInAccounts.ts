// ─── Admin: the Firebase Authentication account behind a User ────────────────

import type { FirebaseError } from 'firebase-admin/app';

import { ADDRESS_USED_ELSEWHERE } from '#domain/admin/importPlan';
import { USERS, type User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { auth, findRow } from '../core/database';

function allowMissing(error: FirebaseError): undefined {
  if (error.code !== 'auth/user-not-found') throw error;
  return undefined;
}

export async function closeSignInAccount(userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(allowMissing);
}

export async function revokeRefreshTokens(userId: string): Promise<void> {
  await auth.revokeRefreshTokens(userId).catch(allowMissing);
}

/** The account has no password until its owner follows an e-mailed link. */
export async function openSignInAccount({ id, email }: User): Promise<void> {
  const create = (): Promise<unknown> => auth.createUser({ uid: id, email });
  try {
    // Nearly every address is new, so trying first saves a look-up.
    await create();
  } catch (error) {
    const existing = await auth.getUserByEmail(email).catch(allowMissing);
    if (existing?.uid === id) return;
    if (!existing && (error as FirebaseError).code !== 'auth/uid-already-exists') throw error;

    if (existing && (await findRow(USERS, existing.uid))) {
      throw new Refusal('already-exists', ADDRESS_USED_ELSEWHERE);
    }
    // Anyone can sign up to Firebase with any address, so an account nobody invited is never adopted.
    if (existing) await closeSignInAccount(existing.uid);
    // Nor is the user's own, once someone has moved it to another address.
    await closeSignInAccount(id);
    await create();
  }
}
