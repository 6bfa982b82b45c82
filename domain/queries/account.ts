// ─── Queries: accounts ───────────────────────────────────────────────────────

import type { Query } from '../collection';
import { PASSWORD_CODES, type PasswordCode } from '../model/passwordCode';
import { signInsOf, type SignIn } from '../model/signIn';
import { SSO_CONNECTIONS, type SsoConnection } from '../model/ssoConnection';
import { USERS, type User } from '../model/user';

export function usersWithEmail(email: string): Query<User> {
  return { from: USERS, where: [['email', '==', email]] };
}

/** One for each of the company's domains, all to the same provider. */
export function ssoConnectionsOf(companyId: string): Query<SsoConnection> {
  return { from: SSO_CONNECTIONS, where: [['companyId', '==', companyId]] };
}

export function signInsByLastSeen(userId: string): Query<SignIn> {
  return { from: signInsOf(userId), orderBy: [['seenAt', 'desc']] };
}

export function passwordCodesWithHash(codeHash: string): Query<PasswordCode> {
  return { from: PASSWORD_CODES, where: [['codeHash', '==', codeHash]] };
}
