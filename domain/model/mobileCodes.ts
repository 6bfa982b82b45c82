// ─── Model: the codes that prove a user's own mobile (server only) ───────────

import type { Collection } from '../collection';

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

/** One user's codes for the access number, oldest first. Its id is theirs. */
export const ACCESS_CODES: Collection<{ codes: AccessCode[] }> = { path: 'accessCodes' };
