// ─── Stand-in switch: the one clock that moves all audio ─────────────────────

import { FRAME_MS } from './frames';

const CHECK_EVERY_MS = 5;
const MOST_CATCH_UP_MS = 300;

/** Frames are counted from the time, because timers drift. Returns what stops the clock. */
export function everyFrame(tick: () => void): () => void {
  let due = performance.now();
  const timer = setInterval(() => {
    const now = performance.now();
    for (due = Math.max(due, now - MOST_CATCH_UP_MS); due <= now; due += FRAME_MS) tick();
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
