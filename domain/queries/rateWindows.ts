// ─── Queries: rate windows ───────────────────────────────────────────────────

import type { Query } from '../collection';
import { RATE_WINDOWS, type RateWindow } from '../model/rateWindow';

export function windowsEndedBefore(instant: number): Query<RateWindow> {
  return { from: RATE_WINDOWS, where: [['endsAt', '<', instant]] };
}
