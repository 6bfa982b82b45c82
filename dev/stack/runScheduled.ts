// ─── Dev stack: running a scheduled function now ─────────────────────────────

import { functionUrl } from '../addresses';

/** The emulator has no scheduler, but runs a scheduled function on request. */
export async function runScheduled(name: string): Promise<void> {
  const response = await fetch(functionUrl(`${name}-0`), { method: 'POST' });
  if (!response.ok) throw new Error(`${name} failed with status ${response.status}`);
}
