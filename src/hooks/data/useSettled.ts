// ─── Hook: a value once it has stopped changing ──────────────────────────────

import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

/** Spares the server a query for every keystroke. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
