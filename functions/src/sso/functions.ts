// ─── Functions: the check on every sign-in ───────────────────────────────────

import { beforeUserSignedIn, HttpsError } from 'firebase-functions/identity';

import { ssoProviderId } from '#domain/model/company';
import { USERS } from '#domain/model/user';
import { NOT_INVITED } from '#domain/refusal';
import { findRow } from '../core/database';

/**
 * Firebase joins accounts by e-mail address, so any company's provider could claim anyone's. The
 * rules would show such a session nothing, but it could still set a password: it gets no token.
 */
export const guardSignIn = beforeUserSignedIn({ minInstances: 1 }, async ({ data, eventType }) => {
  const provider = eventType.slice(eventType.lastIndexOf(':') + 1);
  if (provider === 'password') return;

  const user = data && (await findRow(USERS, data.uid));
  if (!user || provider !== ssoProviderId(user.companyId)) {
    throw new HttpsError('permission-denied', NOT_INVITED);
  }
});
