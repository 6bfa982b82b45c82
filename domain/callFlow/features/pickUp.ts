// ─── Call features: picking up a teammate’s ringing call ─────────────────────

import { teammatesCalls } from '../../queries/takeableCalls';
import type { Step } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { markMissed } from '../flow/participants';
import { currentRing, hasLiveLeg, isLive, ringingTargets } from '../state/selectors';
import { nothingToTake, takeCall, type CodeCall } from './takeCall';

const CALLS_CONSIDERED = 50;

/** With no extension after the code, the call that has rung longest. */
export async function findRingingCall(
  { setup, call }: Flow,
  { event, dialler, argument }: CodeCall,
): Promise<string | undefined> {
  const rows = await setup.list(
    teammatesCalls(call.companyId, dialler.extension.id),
    CALLS_CONSIDERED,
  );
  return rows.find(({ code }) => !argument || code === event.to)?.callId;
}

export function pickUp(flow: Flow, code: CodeCall): Step {
  const { extension } = code.dialler;
  const far = flow.call.legs.find(
    (leg) => isLive(leg) && currentRing(leg)?.teammateIds?.includes(extension.id),
  );
  const rungId = far && ringingTargets(far)[0]?.extensionId;
  if (!rungId || hasLiveLeg(flow.call, code.dialler.extension.id)) return nothingToTake();

  markMissed(flow.call, far.rungIds.splice(0), false);
  recordEvent(flow, { type: 'pickedUp', by: named(extension) });
  return takeCall(flow, code, far, rungId);
}
