// ─── Admin: the invitation e-mail ────────────────────────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import type { Company } from '#domain/model/company';
import { unsentInvitationsOf } from '#domain/model/invitation';
import { USERS, type User } from '#domain/model/user';
import { newPasswordLink } from '../account/passwordCodes';
import { database, findRow, refTo } from '../core/database';
import { logFailure } from '../core/log';
import { sendMail, type SendMail } from '../core/mail';
import { settings } from '../core/settings';
import type { Actor, Scope } from './changeLog';
import { openSignInAccount } from './signInAccounts';

export interface Invitation {
  user: User;
  company: Company;
  inviter: Actor;
}

/** Longer than a request can run, so that a claim lapses only if its sender has died. */
const CLAIM_MS = 10 * millisecondsInMinute;

/** Marks an invitation as unsent, and as this request's to send. */
export function claimInvitation({ companyId, transaction }: Scope, id: string): void {
  transaction.set(refTo(unsentInvitationsOf(companyId), id), {
    id,
    claimedUntil: Date.now() + CLAIM_MS,
  });
}

async function releaseInvitation({ id, companyId }: User): Promise<void> {
  await refTo(unsentInvitationsOf(companyId), id).set({ id });
}

async function markSent({ id, companyId, invitedAt }: User): Promise<void> {
  await refTo(unsentInvitationsOf(companyId), id).delete();
  // The app shows the time to the minute, so an import need not write each person twice.
  if (invitedAt && Date.now() - invitedAt < millisecondsInMinute) return;
  await database.runTransaction(async (transaction) => {
    const user = await findRow(USERS, id, transaction);
    if (user?.invitedAt) transaction.update(refTo(USERS, id), { invitedAt: Date.now() });
  });
}

function opening({ company, inviter }: Invitation): string {
  return inviter.id
    ? `${inviter.displayName} has invited you to Dialfinch, the phone system of ${company.name}. It puts your work number on your own phone.`
    : `Dialfinch is ready for ${company.name}, and you are its admin. Setting up your numbers and your team takes about ten minutes.`;
}

export async function sendInvitation(
  invitation: Invitation,
  send: SendMail = sendMail,
): Promise<void> {
  const { user, company } = invitation;
  await openSignInAccount(user);
  await send({
    to: user.email,
    subject: `Join ${company.name} on Dialfinch`,
    text: [
      `Hello ${user.displayName},`,
      opening(invitation),
      `Choose your password here: ${await newPasswordLink(user, 'invitation')}`,
      `The link works for a week. After that, open ${settings().APP_URL} and choose “Forgot your password?” for a new one.`,
    ].join('\n\n'),
  });
  await markSent(user);
}

/** The person is in the company either way, so a failure is reported and not thrown. */
export async function trySendingInvitation(
  invitation: Invitation,
  send?: SendMail,
): Promise<boolean> {
  try {
    await sendInvitation(invitation, send);
    return true;
  } catch (error) {
    logFailure('Sending an invitation failed', error, { userId: invitation.user.id });
    await releaseInvitation(invitation.user);
    return false;
  }
}
