// ─── Account: the password-reset e-mail ──────────────────────────────────────

import { millisecondsInHour } from 'date-fns/constants';

import { usersWithEmail } from '#domain/queries/account';
import { Refusal } from '#domain/refusal';
import { openSignInAccount } from '../admin/signInAccounts';
import { findRows } from '../core/database';
import { sendMail } from '../core/mail';
import { takeAttempt } from '../core/rateLimit';
import { passwordLinkFor } from './passwordLink';

/** Replies the same whether or not the address has an account. */
export async function sendPasswordReset(email: string): Promise<void> {
  const limit = { key: `passwordReset:${email}`, attempts: 5, windowMs: millisecondsInHour };
  if (!(await takeAttempt(limit))) {
    throw new Refusal('resource-exhausted', 'Too many requests. Try again in an hour.');
  }

  const [user] = await findRows(usersWithEmail(email), 1);
  if (!user) return;

  // An invitation may have failed before making the account, and Firebase lets its owner delete it.
  await openSignInAccount(user);
  await sendMail({
    to: email,
    subject: 'Reset your Dialfinch password',
    text: [
      `Hello ${user.displayName},`,
      `Choose a new password here: ${await passwordLinkFor(email)}`,
      'If you did not ask for this, ignore this e-mail and your password stays as it is.',
    ].join('\n\n'),
  });
}
