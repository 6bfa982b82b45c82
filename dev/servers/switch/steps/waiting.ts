// ─── Stand-in switch: waits that stop when their leg ends or is taken over ───

import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOK_EVERY_SECONDS = 0.02;

/** Throws when the signal aborts. */
export function wait(seconds: number, signal: AbortSignal): Promise<void> {
  return sleep(seconds * 1000, undefined, { signal });
}

/** Waits for `begin` to call `finish`. Throws when the signal aborts. */
export function waitFor<Value = void>(
  signal: AbortSignal,
  begin: (finish: (value: Value) => void) => void,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
    begin(resolve);
  });
}

export async function abortOf(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

/** Returns early when the signal aborts. */
export function pause(seconds: number, signal: AbortSignal): Promise<void> {
  return wait(seconds, signal).catch(() => undefined);
}

/** Gives nothing once the signal aborts or the time is up. */
export async function lookFor<Found>(
  look: () => Found | undefined | false,
  signal: AbortSignal,
  seconds: number = Infinity,
): Promise<Found | undefined> {
  const deadline = Date.now() + seconds * 1000;
  while (!signal.aborted && Date.now() < deadline) {
    const found = look();
    if (found) return found;
    await pause(LOOK_EVERY_SECONDS, signal);
  }
  return undefined;
}
