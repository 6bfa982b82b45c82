// ─── Test support: waiting for a condition ───────────────────────────────────

import { setTimeout as delay } from 'node:timers/promises';

type Falsy = undefined | null | false;

/** Polls until `look` gives something, and returns it. */
export async function eventually<Value>(
  look: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = 30_000,
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await look();
    if (value) return value;
    await delay(50);
  }
  throw new Error(`Never happened: ${look}`);
}
