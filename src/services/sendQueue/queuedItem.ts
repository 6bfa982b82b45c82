// ─── Send queue: one waiting item ────────────────────────────────────────────

import type { senders } from './senders';

export type QueuedKind = keyof typeof senders;

export type PayloadOf<Kind extends QueuedKind> = Parameters<(typeof senders)[Kind]['send']>[0];

export interface QueuedItem<Kind extends QueuedKind = QueuedKind> {
  id: string;
  kind: Kind;
  payload: PayloadOf<Kind>;
  /** Items in one lane go out in order; lanes do not wait for each other. */
  lane: string;
  queuedAt: number;
  /** A failed item stays for the user to retry or discard. Otherwise a toast reports it. */
  keepIfFailed: boolean;
  failure: string | null;
  /** Queued offline and not tried since, so the server cannot have it. */
  untried?: boolean;
}
