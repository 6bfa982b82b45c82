// ─── Jobs: taking stored ones, for a follow-up or the schedule ───────────────

import { millisecondsInSecond } from 'date-fns/constants';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Query } from '#domain/collection';
import type { Job } from '#domain/model/job';
import { jobsAwaiting, jobsDueBefore } from '#domain/queries/jobs';
import { isConflict } from '../core/conflicts';
import { rowOf, toFirestoreQuery } from '../core/database';
import type { JobKind } from './jobKind';
import { leased, tryJob } from './tryJob';

type Kinds = JobKind<unknown>[];

const JOBS_IN_A_FOLLOW_UP = 100;
const RETRIES_AT_ONCE = 20;
/** After this a run starts no more jobs, and leaves them to the next. */
const RUN_MS = 50 * millisecondsInSecond;

/** Undefined when something else has taken the job since it was read. */
async function claim(snapshot: QueryDocumentSnapshot): Promise<Job | undefined> {
  const job = leased(rowOf<Job>(snapshot));
  const { dueAt, tries, followUp } = job;
  try {
    await snapshot.ref.update({ dueAt, tries, followUp }, { lastUpdateTime: snapshot.updateTime });
    return job;
  } catch (error) {
    if (isConflict(error)) return undefined;
    throw error;
  }
}

export async function claimAndTry(kinds: Kinds, snapshot: QueryDocumentSnapshot): Promise<void> {
  const job = await claim(snapshot);
  // A kind that only a newer deployment knows waits out its lease.
  const kind = kinds.find(({ name }) => name === job?.kind);
  if (job && kind) await tryJob(kind, job);
}

/** Gives how many it found. */
async function tryEach(kinds: Kinds, query: Query<Job>, limit: number): Promise<number> {
  const { docs } = await toFirestoreQuery(query).limit(limit).get();
  await Promise.all(docs.map((snapshot) => claimAndTry(kinds, snapshot)));
  return docs.length;
}

/** Makes the first try at the jobs that were left to this follow-up. */
export async function runFollowUp(kind: JobKind<unknown>, followUp: string): Promise<void> {
  await tryEach([kind], jobsAwaiting(followUp), JOBS_IN_A_FOLLOW_UP);
}

/** Tries each due job once. One that fails goes to the back, so that it holds up no other. */
export async function runDueJobs(kinds: Kinds): Promise<void> {
  const startedAt = Date.now();
  let found: number;
  do {
    found = await tryEach(kinds, jobsDueBefore(startedAt), RETRIES_AT_ONCE);
  } while (found === RETRIES_AT_ONCE && Date.now() - startedAt < RUN_MS);
}
