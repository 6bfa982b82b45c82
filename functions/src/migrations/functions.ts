// ─── Functions: migrating stored data after a deployment ─────────────────────

import { onSchedule } from 'firebase-functions/scheduler';

import { migrateEveryCompany } from './migrate';

/** Costs one read a minute once there is nothing left to do. */
export const migrateStoredData = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 540, maxInstances: 1, concurrency: 1 },
  () => migrateEveryCompany(Date.now()),
);
