// ─── Account: choosing a password from an invitation or a reset ──────────────

import type { FirebaseError } from 'firebase-admin/app';

import { Refusal } from '#domain/refusal';
import { logChange } from '../admin/changeLog';
import { openSignInAccount } from '../admin/signInAccounts';
import { auth } from '../core/database';
import { spendCode } from './passwordCodes';
import { endEverySignIn } from './signOut';

/** The operator can set a password policy in Firebase. The Admin SDK has no code for its refusal. */
function explainPolicy(error: FirebaseError): never {
  if (!error.message.includes('PASSWORD_DOES_NOT_MEET_REQUIREMENTS')) throw error;
  throw new Refusal('invalid-argument', 'Choose a longer, more varied password.', {
    field: 'password',
  });
}

export function choosePassword(code: string, password: string): Promise<void> {
  return spendCode(code, async (user) => {
    // Firebase lets an account's owner delete it, or move it to another address.
    await openSignInAccount(user);
    await auth.updateUser(user.id, { password, emailVerified: true }).catch(explainPolicy);
    await endEverySignIn(user.id, 'password');
    if (user.invitedAt === null) {
      await logChange(user, 'person', `${user.displayName} reset their password`);
    }
  });
}
