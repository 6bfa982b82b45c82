// ─── Hook: a typed value, less what a burst of keys passes through ───────────

import { useEffect, useRef, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** A change after a pause counts at once. Only fast typing waits, to spare the server. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  const changedAt = useRef(0);

  useEffect(() => {
    const isBurst = Date.now() - changedAt.current < TYPING_PAUSE_MS;
    changedAt.current = Date.now();
    const timer = setTimeout(() => setSettled(value), isBurst ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [value]);

  return settled;
}
