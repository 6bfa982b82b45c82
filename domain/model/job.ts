// ─── Model: work that is tried until it has been done (server only) ──────────

import type { Collection, Expiring } from '../collection';

export interface Job<Payload = unknown> {
  id: string;
  kind: string;
  /** What is left to do. */
  payload: Payload;
  createdAt: number;
  /** When the schedule may take it. During a try this is the end of that try's lease. */
  dueAt: number;
  tries: number;
  /** Names the request that is to make the first try. Null once a try has begun. */
  followUp: string | null;
  /** Whether it leaves a receipt. */
  isOnceOnly: boolean;
  isBackground?: true;
}

export const JOBS: Collection<Job> = { path: 'jobs' };

/** A trigger makes the first try at each of these, so that no request does the work or waits. */
export const BACKGROUND_JOBS: Collection<Job> = { path: 'jobs/background/jobs' };

export function collectionOf({ isBackground }: Job): Collection<Job> {
  return isBackground ? BACKGROUND_JOBS : JOBS;
}

/** Takes a finished job's place, so that the same job cannot be started again. */
export interface JobReceipt extends Expiring {
  kind: string;
}

export const JOB_RECEIPTS: Collection<JobReceipt> = { path: JOBS.path, ttlField: 'expireAt' };
