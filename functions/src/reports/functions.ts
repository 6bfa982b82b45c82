// ─── Functions: the reports’ schedules ───────────────────────────────────────

import { onSchedule } from 'firebase-functions/scheduler';

import { tallyNewRecords } from './tally';
import { startWeeklyReports } from './weeklyMail';

export const tallyCalls = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300, maxInstances: 1 },
  tallyNewRecords,
);

export const sendWeeklyReports = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  () => startWeeklyReports(Date.now()),
);

export const measureStorage = onSchedule(
  { schedule: 'every day 04:20', timeoutSeconds: 540, memory: '1GiB' },
  // Loaded here, so that no other function's start pays for the XML parser.
  async () => (await import('./storage')).measureAllStorage(),
);
