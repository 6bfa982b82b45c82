// ─── Model: an invitation whose e-mail has not left yet ──────────────────────

import { companyCollection } from '../collection';

export interface UnsentInvitation {
  /** The invited user's. */
  id: string;
  /** Until then one request is sending it, and no other may. */
  claimedUntil?: number;
}

/** Importing a list again sends these, and no others. */
export const unsentInvitationsOf = companyCollection<UnsentInvitation>('unsentInvitations');
