// ─── Call flow: counting wrong guesses at a PIN or a code ────────────────────

import {
  RATE_WINDOWS,
  windowAfterAttempt,
  windowEnd,
  type RateLimit,
} from '../../model/rateWindow';
import type { Flow } from './flow';

/**
 * Gives what `check` finds, or 'locked' without asking it. A right guess writes the count too, so
 * guesses made side by side are stored one at a time and cannot outrun the lock-out.
 */
export async function countGuess<Found>(
  { setup, at, writes }: Flow,
  limit: RateLimit,
  check: () => Promise<Found>,
): Promise<Found | 'locked'> {
  const id = setup.rateWindowId(limit.key);
  const counted = windowAfterAttempt(await setup.find(RATE_WINDOWS, id), limit, at);
  if (!counted) return 'locked';

  const found = await check();
  writes.push({
    collection: RATE_WINDOWS,
    id,
    row: found ? { used: 0, ...windowEnd(at) } : counted,
  });
  return found;
}
