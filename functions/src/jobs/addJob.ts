// ─── Jobs: storing one, with the change that calls for it or alone ───────────

import { createHash, randomUUID } from 'node:crypto';

import { millisecondsInSecond } from 'date-fns/constants';
import type { DocumentReference } from 'firebase-admin/firestore';

import { collectionOf, JOBS, type Job } from '#domain/model/job';
import { createOnce } from '../core/createOnce';
import { refTo } from '../core/database';
import type { JobKind, JobName, Unfinished } from './jobKind';
import { leased, tryJob } from './tryJob';

/** How long the schedule leaves a job to its follow-up. */
export const FOLLOW_UP_GRACE_MS = 15 * millisecondsInSecond;

/** A batch or a transaction. */
interface Writer {
  create(reference: DocumentReference<Job>, job: Job): unknown;
}

/** To be called once the job has been committed. It never rejects. */
export type FirstTry<Payload = unknown> = () => Promise<Unfinished<Payload> | undefined>;

export function newJob<Payload>(
  { name }: JobName<Payload>,
  payload: Payload,
  onceKey?: string,
): Job<Payload> {
  const now = Date.now();
  return {
    id: onceKey ? createHash('sha256').update(`${name}/${onceKey}`).digest('hex') : randomUUID(),
    kind: name,
    payload,
    createdAt: now,
    dueAt: now,
    tries: 0,
    followUp: null,
    isOnceOnly: Boolean(onceKey),
  };
}

export function storeJob(writer: Writer, job: Job): void {
  writer.create(refTo(collectionOf(job), job.id), job);
}

/** Stores a job whose first try is the caller's to make. */
export function addJob<Payload>(
  writer: Writer,
  kind: JobKind<Payload>,
  payload: Payload,
): FirstTry<Payload> {
  const job = leased(newJob(kind, payload));
  storeJob(writer, job);
  return () => tryJob(kind, job);
}

/** Stores a job whose first try another request will make, by calling `runFollowUp`. */
export function addJobForFollowUp<Payload>(
  writer: Writer,
  kind: JobName<Payload>,
  payload: Payload,
  followUp: string,
): void {
  storeJob(writer, { ...newJob(kind, payload), followUp, dueAt: Date.now() + FOLLOW_UP_GRACE_MS });
}

export function addBackgroundJob<Payload>(
  writer: Writer,
  kind: JobName<Payload>,
  payload: Payload,
): void {
  storeJob(writer, { ...newJob(kind, payload), isBackground: true });
}

/** Stores a job and tries it, unless one of its kind has had this `onceKey` in the last week. */
export async function startJobOnce<Payload>(
  kind: JobKind<Payload>,
  payload: Payload,
  onceKey: string,
): Promise<void> {
  const job = leased(newJob(kind, payload, onceKey));
  if (await createOnce<Job>(JOBS, job)) await tryJob(kind, job);
}
