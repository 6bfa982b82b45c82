// ─── Core: who is calling, and whether they may ──────────────────────────────

import type { CallableRequest } from 'firebase-functions/https';

import type { Access } from '#domain/api/operation';
import { isCompanyProvider } from '#domain/model/ssoConnection';
import { USERS, type User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { findRow } from './database';

/** Reads the User document each time, so that a removal or a change of role holds at once. */
export async function identifyCaller(
  session: CallableRequest['auth'],
  access: Exclude<Access, 'public'>,
): Promise<User> {
  if (!session) throw new Refusal('unauthenticated', 'Sign in to continue.');

  const user = await findRow(USERS, session.uid);
  const provider = session.token.firebase.sign_in_provider;
  if (!user || !(provider === 'password' || isCompanyProvider(provider, user.companyId))) {
    throw new Refusal('permission-denied', 'This account does not belong to a company.');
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
