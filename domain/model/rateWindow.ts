// ─── Model: attempts counted within a window of time ─────────────────────────

import type { Collection } from '../collection';

export interface RateWindow {
  used: number;
  endsAt: number;
}

/** Server only. */
export const RATE_WINDOWS: Collection<RateWindow> = { path: 'rateWindows' };
