// ─── Call flow: calls to emergency and other public services ─────────────────

import type { Flow } from '../flow/flow';
import type { RingPlan } from '../state/activity';
import { chooseCallerId, chooseEmergencyCallerId } from './callerIds';
import type { Dialler } from './dialler';
import { OUTSIDE_RING_SECONDS, outsider, planOutsideRing } from './outside';

const EMERGENCY_RING_SECONDS = 600;

export async function planEmergencyCall(
  flow: Flow,
  dialler: Dialler,
  number: string,
): Promise<RingPlan> {
  flow.call.isEmergency = true;
  return planOutsideRing(flow, null, {
    number,
    callerId: await chooseEmergencyCallerId(flow, dialler),
    seconds: EMERGENCY_RING_SECONDS,
    occupant: outsider({ number, name: null }),
  });
}

export async function planServiceCall(
  flow: Flow,
  { dialler, callerId }: { dialler: Dialler; callerId: string | null },
  number: string,
): Promise<RingPlan> {
  return planOutsideRing(flow, dialler.user.id, {
    number,
    // A helpline also takes a caller who has no number to show.
    callerId: await chooseCallerId(flow, dialler, callerId).catch(() => ''),
    seconds: OUTSIDE_RING_SECONDS,
    occupant: outsider({ number, name: null }),
  });
}
