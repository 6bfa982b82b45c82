// ─── Functions: the check on every sign-in ───────────────────────────────────

import { beforeUserSignedIn, HttpsError } from 'firebase-functions/identity';

import { isCompanyProvider, ssoKindOf } from '#domain/model/ssoConnection';
import { USERS, type User } from '#domain/model/user';
import { ssoConnectionsOf } from '#domain/queries/account';
import { NOT_INVITED } from '#domain/refusal';
import { recordSignIn } from '../account/signIns';
import { auth, findRow, findRows } from '../core/database';
import { vouchedAddress, type Claims } from './claims';

async function mayEnter(user: User, providerId: string, claims: Claims): Promise<boolean> {
  if (!isCompanyProvider(providerId, user.companyId)) return false;

  const [connection] = await findRows(ssoConnectionsOf(user.companyId), 1);
  const kind = connection ? ssoKindOf(connection) : 'openid';
  const address = vouchedAddress(kind, claims);
  // Google is one issuer for the whole world, so coming through it proves too little.
  if (kind === 'google' && !address) return false;
  if (address === user.email) return true;

  // Firebase would let a lost phone's token link its finder's identity to the account.
  const { providerData } = await auth.getUser(user.id);
  return providerData.some(
    (linked) => linked.providerId === providerId && linked.uid === claims.sub,
  );
}

/**
 * Firebase joins accounts by e-mail address, so any company's provider could claim anyone's. The
 * rules would show such a session nothing, but it could still set a password: it gets no token.
 * A user's sign-in gets a claim that survives every refresh, by which it can later be ended.
 */
export const guardSignIn = beforeUserSignedIn({ minInstances: 1 }, async (event) => {
  const { data, eventType, additionalUserInfo } = event;
  const providerId = eventType.slice(eventType.lastIndexOf(':') + 1);
  const claims = additionalUserInfo?.profile ?? {};

  const user = data && (await findRow(USERS, data.uid));
  const isAllowed =
    providerId === 'password' || (user && (await mayEnter(user, providerId, claims)));
  if (!isAllowed) throw new HttpsError('permission-denied', NOT_INVITED);
  if (!user) return undefined;

  const { signedInAt } = await recordSignIn(user.id);
  return { sessionClaims: { signedInAt } };
});
