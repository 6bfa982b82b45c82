// ─── Functions: the media store's schedule ───────────────────────────────────

import { onSchedule } from 'firebase-functions/scheduler';

import { sweepPendingUploads } from './pendingUploads';

export const sweepUploads = onSchedule(
  { schedule: 'every day 03:40', timeoutSeconds: 540 },
  sweepPendingUploads,
);
