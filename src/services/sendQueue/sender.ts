// ─── Send queue: the shape of a sender ───────────────────────────────────────

export interface Delivery {
  /** The item's id: the same on every try, so use it as the id of whatever is created. */
  id: string;
  queuedAt: number;
  /** Aborted when the user discards the item or signs out. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Safe to run twice. An `unavailable` Refusal keeps the item waiting; any other error fails it. */
export type Sender<Payload = never> = (payload: Payload, delivery: Delivery) => Promise<unknown>;
