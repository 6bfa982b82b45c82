// ─── Jobs: one try, under a lease ────────────────────────────────────────────

import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { collectionOf, JOB_RECEIPTS, type Job } from '#domain/model/job';
import { refTo } from '../core/database';
import { logFailure } from '../core/log';
import type { JobKind, Unfinished } from './jobKind';

/** Longer than a try can take, so that two tries of one job never overlap. */
export const LEASE_MS = 2 * millisecondsInMinute;
const LONGEST_PAUSE_MINUTES = 15;

export function leased<Payload>(job: Job<Payload>): Job<Payload> {
  return { ...job, dueAt: Date.now() + LEASE_MS, tries: job.tries + 1, followUp: null };
}

/** A job waits a minute longer for every ten minutes of its age. */
function backOffMs({ createdAt }: Job): number {
  const minutes = Math.floor((Date.now() - createdAt) / millisecondsInMinute / 10);
  return Math.min(minutes, LONGEST_PAUSE_MINUTES) * millisecondsInMinute;
}

async function runOrGiveUp<Payload>(
  kind: JobKind<Payload>,
  job: Job<Payload>,
): Promise<Unfinished<Payload> | undefined> {
  if (Date.now() - job.createdAt < kind.giveUpAfterMs) {
    return (await kind.run(job.payload, job)) ?? undefined;
  }
  logFailure('A job was given up', { code: 'GIVEN_UP' }, { jobId: job.id, kind: job.kind });
  await kind.giveUp?.(job.payload);
  return undefined;
}

function storeOutcome(job: Job, unfinished: Unfinished<unknown> | undefined): Promise<unknown> {
  const { id, kind, isOnceOnly } = job;
  if (unfinished) {
    const { left, pauseMs = backOffMs(job) } = unfinished;
    return refTo(collectionOf(job), id).set({ ...job, payload: left, dueAt: Date.now() + pauseMs });
  }
  if (!isOnceOnly) return refTo(collectionOf(job), id).delete();
  return refTo(JOB_RECEIPTS, id).set({ kind, expireAt: new Date(Date.now() + millisecondsInWeek) });
}

/** Takes a job that is stored as leased, and gives what is left of it. It never rejects. */
export async function tryJob<Payload>(
  kind: JobKind<Payload>,
  job: Job<Payload>,
): Promise<Unfinished<Payload> | undefined> {
  const ids = { jobId: job.id, kind: job.kind };
  const unfinished = await runOrGiveUp(kind, job).catch((error: unknown) => {
    logFailure('A job failed', error, ids);
    return { left: job.payload };
  });
  await storeOutcome(job, unfinished).catch((error: unknown) =>
    logFailure('A job’s outcome was not stored', error, ids),
  );
  return unfinished;
}
