// ─── Model: the documents behind a call, which only the server reads ─────────

import type { Collection } from '../collection';

export interface StoredCall {
  id: string;
  /** The Call as JSON: one field to index and to replace, however many legs there are. */
  state: string;
  endedAt: number | null;
}

export const CALLS: Collection<StoredCall> = { path: 'calls' };
