// ─── Core: who is calling, and whether they may ──────────────────────────────

import { millisecondsInSecond } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import type { Access } from '#domain/api/operation';
import { isCompanyProvider } from '#domain/model/ssoConnection';
import type { Named } from '#domain/model/callEvent';
import { USERS, type User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { signOutCauseOf } from '#domain/signIns';
import { findRow } from './database';

export interface Caller extends User {
  /** Which of the user's sign-ins is calling. */
  signedInAt: number;
}

const NO_COMPANY = 'This account does not belong to a company.';

function asCaller(user: User | undefined, signedInAt: number): Caller {
  if (!user) throw new Refusal('permission-denied', NO_COMPANY);
  const signOutCause = signOutCauseOf(user.endedSignIns, signedInAt);
  if (signOutCause) {
    throw new Refusal('unauthenticated', 'This device has been signed out.', { signOutCause });
  }
  return { ...user, signedInAt };
}

/** For a write that would otherwise outlive a sign-out made while the request was under way. */
export async function requireStillSignedIn(
  caller: Caller,
  transaction: Transaction,
): Promise<void> {
  asCaller(await findRow(USERS, caller.id, transaction), caller.signedInAt);
}

/** Reads the User document each time, so that a removal, a new role or a sign-out holds at once. */
export async function identifyCaller(
  session: CallableRequest['auth'],
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  if (!session) throw new Refusal('unauthenticated', 'Sign in to continue.');

  const { uid, token } = session;
  // A sign-in that was made before 0.2.0 has no claim of ours.
  const signedInAt: number = token.signedInAt ?? token.auth_time * millisecondsInSecond;
  const user = asCaller(await findRow(USERS, uid), signedInAt);
  const provider = token.firebase.sign_in_provider;
  if (provider !== 'password' && !isCompanyProvider(provider, user.companyId)) {
    throw new Refusal('permission-denied', NO_COMPANY);
  }
  if (access === 'admin' && user.role !== 'admin') {
    throw new Refusal('permission-denied', 'Only an admin can do that.');
  }
  return user;
}

export function extensionIdOf(caller: User): string {
  if (!caller.extensionId) {
    throw new Refusal('failed-precondition', 'Ask your admin to assign an extension');
  }
  return caller.extensionId;
}

/** As calls name people: by their extension, which an admin need not have. */
export function asColleague({ id, extensionId, displayName }: User): Named {
  return { id: extensionId ?? id, name: displayName };
}
