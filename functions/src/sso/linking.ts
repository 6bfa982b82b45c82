// ─── Single sign-on: tying a provider's identity to a colleague's account ────

import type { SsoProvider } from '#domain/model/ssoConnection';
import { USERS } from '#domain/model/user';
import { usersWithEmail } from '#domain/queries/account';
import { ADDRESS_NOT_VERIFIED, NOT_INVITED, Refusal } from '#domain/refusal';
import { openSignInAccount } from '../admin/signInAccounts';
import { auth, findRow, findRows } from '../core/database';
import { vouchedAddress, type Claims } from './claims';

/** Firebase does this by itself only on an `email_verified` claim, which Entra never sends. */
export async function linkAccount(
  companyId: string,
  { kind, providerId }: SsoProvider,
  claims: Claims,
): Promise<void> {
  const unlink = { providersToUnlink: [providerId] };
  const providerUid = String(claims.sub);
  const [holder] = (await auth.getUsers([{ providerId, providerUid }])).users;
  if (holder && (await findRow(USERS, holder.uid))?.companyId === companyId) return;

  const address = vouchedAddress(kind, claims);
  if (!address) throw new Refusal('permission-denied', ADDRESS_NOT_VERIFIED);
  const [user] = await findRows(usersWithEmail(address), 1);
  if (user?.companyId !== companyId) throw new Refusal('permission-denied', NOT_INVITED);

  // Trying to sign in before being invited can leave the identity on an account of no company.
  if (holder) await auth.updateUser(holder.uid, unlink);
  await openSignInAccount(user);
  // The provider's admin may have made the person's account anew.
  const { providerData } = await auth.getUser(user.id);
  if (providerData.some((linked) => linked.providerId === providerId)) {
    await auth.updateUser(user.id, unlink);
  }
  await auth.updateUser(user.id, { providerToLink: { providerId, uid: providerUid } });
}
