// ─── Functions: starting background jobs, and retrying unfinished ones ───────

import { millisecondsInSecond } from 'date-fns/constants';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { BACKGROUND_JOBS } from '#domain/model/job';
import { JOB_KINDS } from './kinds';
import { claimAndTry, runDueJobs } from './runJobs';
import { LEASE_MS } from './tryJob';

const LIMITS = { timeoutSeconds: LEASE_MS / millisecondsInSecond, memory: '1GiB' } as const;

export const startBackgroundJob = onDocumentCreated(
  { document: `${BACKGROUND_JOBS.path}/{id}`, concurrency: 4, ...LIMITS },
  async ({ data }) => data && claimAndTry(JOB_KINDS, data),
);

export const retryJobs = onSchedule({ schedule: 'every 1 minutes', ...LIMITS }, () =>
  runDueJobs(JOB_KINDS),
);
