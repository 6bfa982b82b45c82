// ─── Model: the code in an invitation or a password reset ────────────────────

import type { Collection } from '../collection';

export const PASSWORD_CODE_PURPOSES = ['invitation', 'reset'] as const;
export type PasswordCodePurpose = (typeof PASSWORD_CODE_PURPOSES)[number];

/** Server only. A user has one for each purpose at most, so a new code voids the last. */
export interface PasswordCode {
  id: string;
  userId: string;
  /** Where it was sent. It is void once the user has another address. */
  email: string;
  codeHash: string;
  expiresAt: number;
}

export const PASSWORD_CODES: Collection<PasswordCode> = { path: 'passwordCodes' };
