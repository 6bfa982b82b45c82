// ─── Dev stack: wakes the functions that a call cannot wait for ──────────────

import { functionUrl } from '../addresses';

/** The emulator starts a worker for each request under way, and a call has a few at once. */
const WORKERS = 3;

/** Production keeps these warm; the emulator starts them only when asked. */
export async function warmUpFunctions(): Promise<void> {
  const names = ['switchEvents', 'perform', 'performInCall'].flatMap((name) =>
    Array<string>(WORKERS).fill(name),
  );
  names.push('guardSignIn');
  await Promise.all(names.map((name) => fetch(functionUrl(name), { method: 'OPTIONS' })));
}
