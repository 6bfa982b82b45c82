// ─── Model: the codes that prove a user's own mobile (server only) ───────────

import type { Collection } from '../collection';
import type { User } from './user';

/** The code that was last texted to a user. Its id is theirs. */
export interface MobileCheck {
  mobileNumber: string;
  salt: string;
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

export const MOBILE_CHECKS: Collection<MobileCheck> = { path: 'mobileChecks' };

export interface AccessCode {
  deviceId: string;
  codeHash: string;
  expiresAt: number;
  /** The leg that used it. */
  spentBy: string | null;
}

/** It holds the mobile, so that a code is no use once its user has verified another. */
export function accessCodeSalt({ id, mobileNumber }: User): string {
  return `${id}/${mobileNumber}`;
}

/** One user's codes for the access number, oldest first. Its id is theirs. */
export const ACCESS_CODES: Collection<{ codes: AccessCode[] }> = { path: 'accessCodes' };
