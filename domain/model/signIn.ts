// ─── Model: a sign-in, and those that have been ended ────────────────────────

import type { Collection } from '../collection';

/** How many of a user's sign-ins, the most recently seen first, outlive the ending of another. */
export const MAX_SIGN_INS = 50;

/** Written by the server for every sign-in that it lets through, and deleted when that ends. */
export interface SignIn {
  /** `signedInAt` as text. */
  id: string;
  /** Identifies the sign-in: each of its tokens carries this as a claim. */
  signedInAt: number;
  seenAt: number;
  /** Both are null until the app has described itself. */
  deviceId: string | null;
  deviceName: string | null;
}

export function signInsOf(userId: string): Collection<SignIn> {
  return { path: `users/${userId}/signIns` };
}

export type SignOutEverywhereCause = 'password' | 'admin';
export type SignOutCause = SignOutEverywhereCause | 'otherDevice';

/** A span of time with exceptions, which stays small however many sign-ins have been ended. */
export interface EndedSignIns {
  from: number;
  until: number;
  except: number[];
  /** The last time that all were ended together. */
  everywhere: { at: number; cause: SignOutEverywhereCause } | null;
}
