// ─── Hook: a clock that ticks every second ───────────────────────────────────

import { useCallback, useSyncExternalStore } from 'react';

/** Several looks a second, so that a late timer never skips a figure. */
const LOOK_EVERY_MS = 250;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Negative while the instant is still to come. */
export function useSecondsSince(instant: number): number {
  const read = useCallback(() => Math.floor((Date.now() - instant) / 1000), [instant]);
  return useSyncExternalStore(subscribe, read);
}
