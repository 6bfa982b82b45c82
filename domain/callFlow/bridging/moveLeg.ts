// ─── Bridging: moving a leg from one call to another ─────────────────────────

import { USAGE } from '../../destinationPolicy';
import type { Flow } from '../flow/flow';
import { addLeg, endLeg } from '../flow/legs';
import { ensureParticipant } from '../flow/participants';
import { carryRecorder } from '../flow/recorder';
import type { Leg, Participant } from '../state/call';
import { findParticipant } from '../state/selectors';
import { leaveBridge } from './bridges';

/** An outside leg goes on counting against its payer's cap on simultaneous calls. */
async function movePayers(from: Flow, to: Flow): Promise<void> {
  for (const payerId of from.call.payerIds.filter((id) => !to.call.payerIds.includes(id))) {
    const usage = await to.setup.find(USAGE, payerId);
    if (usage) to.usage.set(payerId, { ...usage, openCallIds: [...usage.openCallIds, to.call.id] });
    to.call.payerIds.push(payerId);
  }
}

/** The old call relays the leg's events until a step has given the switch the new call's id. */
export async function moveLeg(
  from: Flow,
  to: Flow,
  leg: Leg,
  arrival: Pick<Participant, 'remote' | 'origin'>,
): Promise<Leg> {
  leaveBridge(from.call, leg);
  endLeg(from, leg);
  leg.movedTo = to.call.id;
  await movePayers(from, to);
  carryRecorder(from.call, to.call);

  const { id, party, extensionId, device, replies } = leg;
  const { userId = null, dialId = null } = findParticipant(from.call, extensionId) ?? {};
  if (extensionId) {
    const participant = ensureParticipant(
      to,
      { id: extensionId, userId },
      { direction: 'in', ...arrival },
    );
    Object.assign(participant, { origin: arrival.origin, dialId, movedFrom: from.call.id });
  }
  return addLeg(to, {
    id,
    role: 'callee',
    party,
    extensionId,
    device,
    replies,
    connectedAt: to.at,
  });
}
