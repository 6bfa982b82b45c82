// ─── Call effects: trying each one until it has been done ────────────────────

import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import type { Effect } from '#domain/callFlow/effects';
import { findLeg, isLive } from '#domain/callFlow/legs';
import { OWED_EFFECTS, type OwedEffect } from '#domain/model/callState';
import { effectsByLastTry } from '#domain/queries/calls';
import { findRows, refTo } from '../../core/database';
import { logFailure } from '../../core/log';
import { findCall } from '../store/storedCalls';
import type { Committed } from '../store/transact';
import { carryOut } from './carryOut';

const RETRIES_PER_RUN = 100;
const GIVE_UP_AFTER_MS = millisecondsInWeek;
/** By now the first try at a command has finished, one way or the other. */
const COMMAND_SETTLED_MS = millisecondsInMinute / 4;

/** False when it failed, and so is still owed. */
async function settle({ id, effect }: OwedEffect): Promise<boolean> {
  try {
    await carryOut(effect);
    await refTo(OWED_EFFECTS, id).delete();
    return true;
  } catch (error) {
    logFailure('A call effect failed', error, { effectId: id, kind: effect.kind });
    return false;
  }
}

/** The first try, straight after the change is stored. It never rejects. */
export async function runEffects({ effects, owed }: Committed<unknown>): Promise<boolean> {
  const wakeUps = effects.filter(({ kind }) => kind === 'wakeUp');
  const [done] = await Promise.all([Promise.all(owed.map(settle)), ...wakeUps.map(carryOut)]);
  return done.every(Boolean);
}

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

async function retry(entry: OwedEffect): Promise<void> {
  const reference = refTo(OWED_EFFECTS, entry.id);
  const age = Date.now() - entry.createdAt;
  const command = commandIn(entry.effect);
  if (command && age < COMMAND_SETTLED_MS) return;

  if (age > GIVE_UP_AFTER_MS || (command && !(await isStillAwaited(command)))) {
    await reference.delete();
  } else if (!(await settle(entry))) {
    // To the back of the line, so that one which keeps failing holds up no other.
    await reference.set({ ...entry, triedAt: Date.now() });
  }
}

export async function retryOwedEffects(): Promise<void> {
  for (const entry of await findRows(effectsByLastTry(), RETRIES_PER_RUN)) await retry(entry);
}
