// ─── Model: the documents behind a call, which only the server reads ─────────

import type { Collection, Expiring } from '../collection';

export interface StoredCall extends Expiring {
  id: string;
  /** The Call as JSON: one field to index and to replace, however many legs there are. */
  state: string;
  /** Absent, with `expireAt` in its place, while an ended call is kept for a late result. */
  endedAt?: number | null;
}

export const CALLS: Collection<StoredCall> = { path: 'calls', ttlField: 'expireAt' };

/** When the open calls were last compared with each switch, by its id. */
export const SWITCH_CHECKS: Collection<{ at: number }> = { path: 'switchChecks' };
