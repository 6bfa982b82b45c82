// ─── Account: the password-reset e-mail ──────────────────────────────────────

import { millisecondsInHour } from 'date-fns/constants';

import type { User } from '#domain/model/user';
import { usersWithEmail } from '#domain/queries/account';
import { Refusal } from '#domain/refusal';
import { findRows } from '../core/database';
import { sendMail } from '../core/mail';
import { returnAttempt, takeAttempt } from '../core/rateLimit';
import { newPasswordLink } from './passwordCodes';

async function mailLink(user: User): Promise<void> {
  await sendMail({
    to: user.email,
    subject: 'Reset your Dialfinch password',
    text: [
      `Hello ${user.displayName},`,
      `Choose a new password here: ${await newPasswordLink(user, 'reset')}`,
      'The link works for an hour. A new password signs you out on all your other devices.',
      'If you did not ask for this, ignore this e-mail and your password stays as it is.',
    ].join('\n\n'),
  });
}

/** Replies the same whether or not the address has an account. */
export async function sendPasswordReset(email: string): Promise<void> {
  const limit = { key: `passwordReset:${email}`, attempts: 5, windowMs: millisecondsInHour };
  if (!(await takeAttempt(limit))) {
    throw new Refusal('resource-exhausted', 'Too many requests. Try again in an hour.');
  }

  try {
    const [user] = await findRows(usersWithEmail(email), 1);
    if (user) await mailLink(user);
  } catch (error) {
    await returnAttempt(limit.key);
    throw error;
  }
}
