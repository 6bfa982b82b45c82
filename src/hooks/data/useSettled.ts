// ─── Hook: a typed value, less what a burst of keys passes through ───────────

import { useEffect, useRef, useState } from 'react';

const TYPING_PAUSE_MS = 150;
/** Longer than a thumb takes between keys, for a list so large that every key fetches a full page. */
export const THUMB_PAUSE_MS = 350;

/** A change after a pause counts at once. Only fast typing waits, to spare the server. */
export function useSettled<Value>(value: Value, pauseMs: number = TYPING_PAUSE_MS): Value {
  const [settled, setSettled] = useState(value);
  const changedAt = useRef(0);

  useEffect(() => {
    const isBurst = Date.now() - changedAt.current < pauseMs;
    changedAt.current = Date.now();
    const timer = setTimeout(() => setSettled(value), isBurst ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);

  return settled;
}
