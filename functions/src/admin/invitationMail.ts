// ─── Admin: the invitation e-mail ────────────────────────────────────────────

import type { Company } from '#domain/model/company';
import { unsentInvitationsOf } from '#domain/model/invitation';
import type { User } from '#domain/model/user';
import { passwordLinkFor } from '../account/passwordLink';
import { refTo } from '../core/database';
import { logFailure } from '../core/log';
import { sendMail, type SendMail } from '../core/mail';
import { settings } from '../core/settings';
import type { Actor } from './changeLog';
import { openSignInAccount } from './signInAccounts';

export interface Invitation {
  user: User;
  company: Company;
  inviter: Actor;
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
      `Choose your password here: ${await passwordLinkFor(user.email)}`,
      `If that link has expired, open ${settings().APP_URL} and choose “Forgot your password?” for a new one.`,
    ].join('\n\n'),
  });
  await refTo(unsentInvitationsOf(company.id), user.id).delete();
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
    return false;
  }
}
