// ─── Account: signing out one device, or all of them ─────────────────────────

import { signInsOf, type SignOutEverywhereCause } from '#domain/model/signIn';
import type { User } from '#domain/model/user';
import { endAllUntil, endOne } from '#domain/signIns';
import { makeChange } from '../admin/changeLog';
import { requireColleague } from '../admin/lookups';
import { revokeRefreshTokens } from '../admin/signInAccounts';
import { forgetMobileCodes } from '../callControl/mobileNumber';
import { findRow } from '../core/database';
import { endSignIns } from './endSignIns';
import { disownMobile } from './lostMobile';

/** Firebase cannot revoke one refresh token alone, but every token that it yields is refused. */
export async function signOutDevice(userId: string, signInId: string): Promise<void> {
  const signIn = await findRow(signInsOf(userId), signInId);
  if (signIn) await endSignIns(userId, (ended, known) => endOne(ended, signIn.signedInAt, known));
}

/** False if nothing was signed in. */
export function endEverySignIn(
  userId: string,
  cause: SignOutEverywhereCause,
  at: number = Date.now(),
): Promise<boolean> {
  return endSignIns(userId, (ended, known) => endAllUntil(ended, { at, cause }, known));
}

export async function signOutEverywhere(userId: string, admin: User): Promise<void> {
  const { displayName } = await requireColleague(admin, userId);
  await revokeRefreshTokens(userId);
  await endEverySignIn(userId, 'admin');

  // Only now, so that the lost phone cannot verify its number again.
  await forgetMobileCodes(userId);
  await makeChange(admin, 'person', async (scope) => {
    const signedOut = `Signed ${displayName} out everywhere`;
    const hadMobile = await disownMobile(scope, userId);
    return { summary: hadMobile ? `${signedOut}, and removed their mobile number` : signedOut };
  });
}
