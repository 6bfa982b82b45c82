// ─── Model: attempts counted within a window of time ─────────────────────────

import type { Collection, Expiring } from '../collection';

export interface RateWindow extends Expiring {
  used: number;
  endsAt: number;
}

/** Server only. Anyone can add one, by asking for a password reset for a made-up address. */
export const RATE_WINDOWS: Collection<RateWindow> = { path: 'rateWindows', ttlField: 'expireAt' };

export interface RateLimit {
  /** What is limited, and for whom. Only its hash is stored. */
  key: string;
  attempts: number;
  windowMs: number;
}

export function windowEnd(endsAt: number): Omit<RateWindow, 'used'> {
  return { endsAt, expireAt: new Date(endsAt) };
}

/** Undefined when no attempt is left. */
export function windowAfterAttempt(
  stored: RateWindow | undefined,
  { attempts, windowMs }: RateLimit,
  now: number,
): RateWindow | undefined {
  const { used, endsAt } =
    stored && stored.endsAt > now ? stored : { used: 0, endsAt: now + windowMs };
  return used < attempts ? { used: used + 1, ...windowEnd(endsAt) } : undefined;
}
