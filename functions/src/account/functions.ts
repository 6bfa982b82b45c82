// ─── Functions: looking for resets that were made in Firebase itself ─────────

import { onSchedule } from 'firebase-functions/scheduler';

import { followRecentRevocations } from './revocations';

export const followFirebaseResets = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 300, maxInstances: 1 },
  () => followRecentRevocations(),
);
