// ─── Service: this device's sign-in, as the server knows it ──────────────────

import { millisecondsInSecond } from 'date-fns/constants';
import { Platform } from 'react-native';

import type { SignOutCause } from '#domain/model/signIn';
import type { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import type { SignOutReason } from '../../stores/sessionStore';
import { deviceId } from '../deviceId';
import { perform } from '../server';

let isChanging = false;

function deviceName(): string {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.OS === 'android' ? `Android ${Platform.constants.Model}` : 'Web browser';
}

export async function ownSignInId(): Promise<string | null> {
  const token = await appServices().backend.auth.currentUser?.getIdTokenResult();
  if (!token) return null;
  const { signedInAt, auth_time } = token.claims;
  return String(signedInAt ?? Number(auth_time) * millisecondsInSecond);
}

export async function endOwnSignIn(): Promise<void> {
  const signInId = await ownSignInId();
  if (signInId) await perform('signOutDevice', { signInId });
}

/** While `work` ends this device's sign-in on purpose, that is not taken for someone else's doing. */
export async function changingSignIn(work: () => Promise<void>): Promise<void> {
  isChanging = true;
  try {
    await work();
  } finally {
    isChanging = false;
  }
}

/** Tells the server that this device is in use. Gives the reason if it has been signed out. */
export async function reportToServer(): Promise<SignOutReason | undefined> {
  const { auth } = appServices().backend;
  const asker = auth.currentUser;
  try {
    await perform('describeDevice', { deviceId: await deviceId(), deviceName: deviceName() });
    return undefined;
  } catch (error) {
    // A late refusal of the last sign-in must not end the next.
    if (isChanging || auth.currentUser !== asker) return undefined;
    const { code, details } = error as Refusal;
    if (code === 'permission-denied') return 'removed';
    return code === 'unauthenticated'
      ? (details.signOutCause as SignOutCause | undefined)
      : undefined;
  }
}
