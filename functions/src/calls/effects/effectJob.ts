// ─── Call effects: the job that carries one out, while it is wanted ──────────

import type { Effect } from '#domain/callFlow/flow/effects';
import { findLeg, isLive } from '#domain/callFlow/state/selectors';
import type { Job } from '#domain/model/job';
import { FOLLOW_UP_GRACE_MS } from '../../jobs/addJob';
import type { JobKind } from '../../jobs/jobKind';
import { CALL_EFFECT_NAME } from '../store/effectWrites';
import { findCall } from '../store/storedCalls';
import { carryOut } from './carryOut';

function commandIn(effect: Effect): { callId: string; legId: string } | undefined {
  if (effect.kind === 'originate') return effect.origination;
  return effect.kind === 'redirect' ? { ...effect.first, callId: effect.callId } : undefined;
}

/** A command is not safe to repeat once its leg has taken its step, or has gone. */
async function isStillAwaited(command: { callId: string; legId: string }): Promise<boolean> {
  const call = await findCall(command.callId);
  const leg = call && findLeg(call, command.legId);
  return leg !== undefined && isLive(leg) && leg.redirecting;
}

async function isObsolete({ payload: effect, tries, createdAt }: Job<Effect>): Promise<boolean> {
  if (tries === 1 && Date.now() - createdAt < FOLLOW_UP_GRACE_MS) return false;
  // A wake-up does its own retrying, and a late one would ring for nobody.
  if (effect.kind === 'wakeUp') return true;

  const command = commandIn(effect);
  return command !== undefined && !(await isStillAwaited(command));
}

export const CALL_EFFECT: JobKind<Effect> = {
  ...CALL_EFFECT_NAME,
  // A caller's message may be on a switch that is away for long.
  giveUpAfterMs: Infinity,
  async run(effect, job) {
    if (!(await isObsolete(job))) await carryOut(effect, CALL_EFFECT);
  },
};
