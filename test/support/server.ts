// ─── Test support: the server's own view of the data ─────────────────────────

import './environment';

import { runScheduled } from '#dev/stack/runScheduled';

export * from '#functions/src/core/database';
export { settings } from '#functions/src/core/settings';

export { runScheduled };

/** Stands for a minute, in which the reconciler and the retries each run once. */
export async function passMinute() {
  await runScheduled('reconcileCalls');
  await runScheduled('retryJobs');
}
export { tidyMeetings } from '#functions/src/meetings/tidying';
export { followCall } from '#functions/src/ringBacks/followCall';
