// ─── Calls: changing a call from outside the switch's events ─────────────────

import { applyChange, type Change } from '#domain/callFlow/engine/advance';
import { tryJob } from '../jobs/tryJob';
import { CALL_EFFECT } from './effects/effectJob';
import { transact } from './store/transact';

export interface Changed<Result> {
  result: Result;
  /** False when a service was down. The change stands, and the rest is tried again. */
  effectsDone: boolean;
}

/**
 * `change` may run more than once, so it only edits its flow; if it throws, nothing is stored.
 * For an unknown id it is given a blank call, which is stored if it gains a leg.
 */
export async function changeCall<Result>(
  callId: string,
  change: Change<Result>,
): Promise<Changed<Result>> {
  const { result, jobs } = await transact(
    callId,
    (reader, call) => applyChange(reader, call, Date.now(), change),
    // A wake-up can take as long as its ring, so it follows the reply that starts that ring.
    { awaitsFollowUp: ({ kind }) => kind === 'wakeUp' },
  );
  const unfinished = await Promise.all(jobs.map((job) => tryJob(CALL_EFFECT, job)));
  return { result, effectsDone: !unfinished.some(Boolean) };
}
