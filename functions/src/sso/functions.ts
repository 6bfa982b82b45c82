// ─── Functions: the check on every sign-in ───────────────────────────────────

import { beforeUserSignedIn, HttpsError } from 'firebase-functions/identity';

import { isCompanyProvider, ssoKindOf } from '#domain/model/ssoConnection';
import { USERS, type User } from '#domain/model/user';
import { ssoConnectionsOf } from '#domain/queries/account';
import { NOT_INVITED } from '#domain/refusal';
import { findRow, findRows } from '../core/database';
import { vouchedAddress, type Claims } from './claims';

async function mayEnter({ companyId }: User, providerId: string, claims: Claims): Promise<boolean> {
  if (!isCompanyProvider(providerId, companyId)) return false;

  // Google is one issuer for the whole world, so coming through it proves too little.
  const [connection] = await findRows(ssoConnectionsOf(companyId), 1);
  const isGoogle = connection && ssoKindOf(connection) === 'google';
  return !isGoogle || vouchedAddress('google', claims) !== undefined;
}

/**
 * Firebase joins accounts by e-mail address, so any company's provider could claim anyone's. The
 * rules would show such a session nothing, but it could still set a password: it gets no token.
 */
export const guardSignIn = beforeUserSignedIn({ minInstances: 1 }, async (event) => {
  const { data, eventType, additionalUserInfo } = event;
  const providerId = eventType.slice(eventType.lastIndexOf(':') + 1);
  if (providerId === 'password') return;

  const user = data && (await findRow(USERS, data.uid));
  if (!user || !(await mayEnter(user, providerId, additionalUserInfo?.profile ?? {}))) {
    throw new HttpsError('permission-denied', NOT_INVITED);
  }
});
