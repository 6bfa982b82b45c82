// ─── Model: an invitation whose e-mail has not left yet ──────────────────────

import { companyCollection, type Identified } from '../collection';

/** Server only, keyed by user. Importing a list again sends these, and no others. */
export const unsentInvitationsOf = companyCollection<Identified>('unsentInvitations');
