// ─── Model: attempts counted within a window of time ─────────────────────────

import type { Collection } from '../collection';

export interface RateWindow {
  used: number;
  endsAt: number;
}

/** Server only. */
export const RATE_WINDOWS: Collection<RateWindow> = { path: 'rateWindows' };

export interface RateLimit {
  /** What is limited, and for whom. Only its hash is stored. */
  key: string;
  attempts: number;
  windowMs: number;
}

/** Undefined when no attempt is left. */
export function windowAfterAttempt(
  stored: RateWindow | undefined,
  { attempts, windowMs }: RateLimit,
  now: number,
): RateWindow | undefined {
  const { used, endsAt } =
    stored && stored.endsAt > now ? stored : { used: 0, endsAt: now + windowMs };
  return used < attempts ? { used: used + 1, endsAt } : undefined;
}
