// ─── Hook: the time, for showing something that ends by itself ───────────────

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The time, renewed as each of the instants passes. With none ahead, it runs no timer. */
export function useNowAcross(...instants: (number | null | undefined)[]): number {
  const [now, setNow] = useState(Date.now);
  const next = Math.min(...instants.map((at) => (at && at > now ? at : Infinity)));

  useEffect(() => {
    if (next === Infinity) return undefined;
    // Timers stand still while a device sleeps, so a long one would fire late.
    const wait = Math.min(next - Date.now(), millisecondsInMinute);
    const timer = setTimeout(() => setNow(Math.max(Date.now(), now + 1)), wait);
    return () => clearTimeout(timer);
  }, [next, now]);

  return now;
}
