// ─── Call effects: trying each one until it has been done ────────────────────

import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Effect } from '#domain/callFlow/flow/effects';
import { findLeg, isLive } from '#domain/callFlow/state/selectors';
import { OWED_EFFECTS, type OwedEffect } from '#domain/model/callState';
import { effectsAwaiting, effectsByLastTry } from '#domain/queries/calls';
import { findRows, refTo, rowOf, toFirestoreQuery } from '../../core/database';
import { logFailure } from '../../core/log';
import { findCall } from '../store/storedCalls';
import { isConflict } from '../store/transact';
import { carryOut } from './carryOut';

const EFFECTS_PER_RUN = 100;
const GIVE_UP_AFTER_MS = millisecondsInWeek;
/** By now the first try at a command has finished, one way or the other. */
const FIRST_TRY_MS = millisecondsInMinute / 4;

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

/** False when any is still owed. It never rejects. */
export async function runEffects(owed: OwedEffect[]): Promise<boolean> {
  return (await Promise.all(owed.map(settle))).every(Boolean);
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

function isFresh({ createdAt }: OwedEffect): boolean {
  return Date.now() - createdAt < FIRST_TRY_MS;
}

async function isObsolete(entry: OwedEffect): Promise<boolean> {
  const { effect, createdAt } = entry;
  if (isFresh(entry)) return false;
  if (Date.now() - createdAt > GIVE_UP_AFTER_MS) return true;

  const command = commandIn(effect);
  return command !== undefined && !(await isStillAwaited(command));
}

/** False when another follow-up, or the reconciler, has taken it since it was read. */
async function claim({ ref, updateTime }: QueryDocumentSnapshot): Promise<boolean> {
  try {
    await ref.update({ followUp: null }, { lastUpdateTime: updateTime });
    return true;
  } catch (error) {
    if (isConflict(error)) return false;
    throw error;
  }
}

/** Makes the first try at the effects that a reply left pending. See SwitchReply. */
export async function runFollowUp(followUp: string): Promise<void> {
  const { docs } = await toFirestoreQuery(effectsAwaiting(followUp)).limit(EFFECTS_PER_RUN).get();
  await Promise.all(
    docs.map(async (snapshot) => {
      const entry = rowOf<OwedEffect>(snapshot);
      if ((await claim(snapshot)) && !(await isObsolete(entry))) await settle(entry);
    }),
  );
}

async function retry(entry: OwedEffect): Promise<void> {
  const reference = refTo(OWED_EFFECTS, entry.id);
  // A wake-up does its own retrying, and only during a follow-up.
  const isWakeUp = entry.effect.kind === 'wakeUp';
  if (isFresh(entry) && (isWakeUp || commandIn(entry.effect))) return;

  if (isWakeUp || (await isObsolete(entry))) {
    await reference.delete();
  } else if (!(await settle(entry))) {
    // To the back of the line, so that one which keeps failing holds up no other.
    await reference.set({ ...entry, triedAt: Date.now(), followUp: null });
  }
}

export async function retryOwedEffects(): Promise<void> {
  for (const entry of await findRows(effectsByLastTry(), EFFECTS_PER_RUN)) await retry(entry);
}
