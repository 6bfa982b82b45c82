// ─── Functions: the one schedule that retries unfinished work ────────────────

import { millisecondsInSecond } from 'date-fns/constants';
import { onSchedule } from 'firebase-functions/scheduler';

import { JOB_KINDS } from './kinds';
import { runDueJobs } from './runJobs';
import { LEASE_MS } from './tryJob';

export const retryJobs = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: LEASE_MS / millisecondsInSecond, memory: '1GiB' },
  () => runDueJobs(JOB_KINDS),
);
