// ─── Service: signing in and choosing a password ─────────────────────────────

import type { FirebaseError } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { ADDRESS_NOT_VERIFIED, NOT_INVITED, Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { withDeadline } from '../../utils/deadline';
import { unreachable } from '../../utils/failure';
import { perform } from '../server';
import { changingSignIn } from './ownSignIn';
import { leaveSession } from './session';
import { confirmAndSignOut, mayCutCall } from './signOut';

export const SIGN_IN_DEADLINE_MS = 15_000;

const WRONG_LOGIN = 'That e-mail and password don’t match. Check them and try again.';

const MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/invalid-email': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/user-disabled': 'This account is switched off. Ask your admin.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/account-exists-with-different-credential': ADDRESS_NOT_VERIFIED,
};

function toRefusal(error: FirebaseError): never {
  const message = error.message.includes(NOT_INVITED) ? NOT_INVITED : MESSAGES[error.code];
  throw message ? new Refusal('unauthenticated', message) : unreachable();
}

/** Gives a request to Firebase Authentication its time limit and its plain-words failure. */
export function authRequest<Value>(request: Promise<Value>): Promise<Value> {
  const late = new Refusal('unavailable', 'Signing in is taking too long. Check your connection.');
  return withDeadline(request.catch(toRefusal), SIGN_IN_DEADLINE_MS, late);
}

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await authRequest(signInWithEmailAndPassword(appServices().backend.auth, email, password));
}

/** Signing in over somebody else would drop their unsent items and leave their line open. */
async function makeWayFor(email: string): Promise<void> {
  const { auth } = appServices().backend;
  await auth.authStateReady();
  if (!auth.currentUser) return;
  if (auth.currentUser.email === email) {
    if (await mayCutCall()) return;
    throw new Refusal('failed-precondition', 'Save your new password once you have hung up.');
  }
  if (!(await confirmAndSignOut())) {
    throw new Refusal('failed-precondition', `This link is for ${email}. Sign out to use it.`);
  }
}

/** `code` comes from an invitation or a reset e-mail. */
export async function choosePassword(code: string, password: string): Promise<void> {
  const { email } = await perform('checkPasswordCode', { code }, { timeout: SIGN_IN_DEADLINE_MS });
  await makeWayFor(email);
  // The new password ends this device's sign-in too, but its unsent items stay.
  await changingSignIn(async () => {
    await perform('choosePassword', { code, password });
    if (appServices().backend.auth.currentUser) await leaveSession();
  });
  await signInWithPassword(email, password);
}
