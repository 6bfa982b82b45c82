// ─── Test support: the server's own view of the data ─────────────────────────

import './environment';

import { functionUrl } from '#dev/addresses';

export * from '#functions/src/core/database';
export { settings } from '#functions/src/core/settings';

/** The emulator has no scheduler, but runs a scheduled function on request. */
export async function runScheduled(name: string) {
  const response = await fetch(functionUrl(`${name}-0`), { method: 'POST' });
  if (!response.ok) throw new Error(`${name} failed with status ${response.status}`);
}
export { reconcileMeetings } from '#functions/src/meetings/reconciling';
