// ─── Send queue: the shape of a sender ───────────────────────────────────────

import type { Account } from '../../stores/sessionStore';
import type { RowChange } from '../data/rowChanges';

interface ItemFacts {
  /** The item's id: the same on every try, so use it as the id of whatever is created. */
  id: string;
  queuedAt: number;
}

export interface Delivery extends ItemFacts {
  /** Aborted when the user discards the item or signs out. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ItemContext extends ItemFacts {
  failure: string | null;
  /** Of the user who queued it. */
  account: Account;
}

export interface Sender<Payload = never> {
  /** Safe to run twice. An `unavailable` Refusal keeps the item waiting; any other fails it. */
  send(payload: Payload, delivery: Delivery): Promise<unknown>;
  /** What sending does to rows. Live hooks show it until their listeners have caught up. */
  changes(payload: Payload, item: ItemContext): RowChange[];
  /** Only for changes that a trigger writes after `send` is over: resolves once they show. */
  confirm?(payload: Payload, sent: Pick<Delivery, 'id' | 'signal'>): Promise<unknown>;
}
