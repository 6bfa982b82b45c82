// ─── Calls: changing a call from outside the switch's events ─────────────────

import { applyChange, type Change } from '#domain/callFlow/engine/advance';
import { runEffects } from './effects/owedEffects';
import { transact } from './store/transact';

export interface Changed<Result> {
  result: Result;
  /** False when a service was down. The change stands, and the reconciler tries the rest again. */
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
  const { result, owed } = await transact(
    callId,
    (reader, call) => applyChange(reader, call, Date.now(), change),
    // A wake-up can take as long as its ring, so it follows the reply that starts that ring.
    { awaitsFollowUp: ({ kind }) => kind === 'wakeUp' },
  );
  return { result, effectsDone: await runEffects(owed.filter(({ followUp }) => !followUp)) };
}
