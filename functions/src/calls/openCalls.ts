// ─── Calls: checking every call that is open ─────────────────────────────────

import { applyChange, type Change } from '#domain/callFlow/engine/advance';
import type { Call } from '#domain/callFlow/state/call';
import { switchIdOf } from '#domain/callFlow/state/selectors';
import { callIn } from '#domain/callFlow/state/storedCall';
import { openCalls } from '#domain/queries/calls';
import { inBatches } from '../core/inBatches';
import { findAllRows } from '../core/pages';
import { changeCall } from './changeCall';
import { DocumentReader } from './store/documentReader';
import { isWorthStoring } from './store/transact';

export async function findOpenCalls(): Promise<Call[]> {
  return (await findAllRows(openCalls())).map(callIn);
}

export function callsOn(switchId: string, calls: Call[]): Call[] {
  return calls.filter((call) => switchIdOf(call) === switchId);
}

/**
 * Tries the check on the copy in hand first, so that a healthy call costs nothing more. Gives the
 * calls whose check failed.
 */
export async function checkEach(
  calls: Call[],
  checkOf: (call: Call) => Change<void>,
): Promise<Call[]> {
  return inBatches('Checking a call', calls, async (call) => {
    const check = checkOf(call);
    const trial = await applyChange(new DocumentReader(), call, Date.now(), check);
    if (isWorthStoring(call, trial)) await changeCall(call.id, check);
  });
}
