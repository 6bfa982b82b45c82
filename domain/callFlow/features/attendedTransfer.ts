// ─── Call features: asking somebody before handing them a call ───────────────

import { HELD_PARTY_LEFT } from '../../model/call';
import type { Named } from '../../model/callEvent';
import { dismiss, joinBridge, openBridge, updateMember } from '../bridging/bridges';
import { dropLeg } from '../flow/commands';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { assignStep } from '../flow/legs';
import { findDialler } from '../ringing/dialler';
import type { Bridge } from '../state/bridge';
import type { Call, Leg } from '../state/call';
import {
  consultationOf,
  findMember,
  isConsulted,
  isTransferor,
  membersOf,
  type Member,
} from '../state/members';
import { findLeg, findParticipant } from '../state/selectors';
import { cancelRinging, ringIntoBridge } from './addedParties';
import { orRingSender, ringSender, sendToNumber } from './blindTransfer';
import { notNow, requireOneToOne, requireSteadyLeg, type Controller } from './controller';

const CONSULTED_LEFT = 'They hung up. Your call is still on hold.';

export async function startAttendedTransfer(
  flow: Flow,
  controller: Controller,
  to: string,
): Promise<void> {
  const { own } = requireOneToOne(flow, controller.participant);
  recordEvent(flow, { type: 'consulted', by: named(controller.extension) });
  openBridge(flow.call, own.leg, own.bridge.id);
  await ringIntoBridge(flow, controller, own.leg, to);
}

function heldPartyOf(call: Call): Member | undefined {
  return membersOf(call).find(({ bridge }) => !bridge.consultationFor);
}

function handOver(flow: Flow, sender: Named, held: Member, consulted: Leg): void {
  const { call } = flow;
  recordEvent(flow, { type: 'transferred', by: sender });
  const holding = Boolean(findMember(call, consulted)?.holding);
  joinBridge(call, held.bridge, consulted, { holding });
  updateMember(call, held.leg, { addedBy: undefined });

  // Their log names the person whom they were handed, not the one who asked.
  const participant = findParticipant(call, consulted.extensionId);
  if (participant?.direction !== 'in') return;
  participant.remote = held.leg.party;
  participant.origin = { transferredBy: sender.name };
}

export function completeTransfer(flow: Flow, { participant, extension }: Controller): void {
  const { call } = flow;
  const own = findMember(call, requireSteadyLeg(flow, participant));
  const held = heldPartyOf(call);
  if (!own || !held || !isTransferor(own)) throw notNow('There is no transfer to complete.');
  const consulted = membersOf(call).find(isConsulted);
  if (!consulted) throw notNow('You can complete the transfer once they answer.');

  dismiss(call, own.leg);
  handOver(flow, named(extension), held, consulted.leg);
}

export function cancelTransfer(flow: Flow, { participant }: Controller): void {
  const { call } = flow;
  const own = findMember(call, requireSteadyLeg(flow, participant));
  const held = heldPartyOf(call);
  if (!own) return;
  if (!held || !isTransferor(own)) return updateMember(call, own.leg, { holding: false });

  for (const { leg } of membersOf(call).filter(isConsulted)) dismiss(call, leg);
  cancelRinging(flow, own.leg);
  joinBridge(call, held.bridge, own.leg);
}

/** Hanging up completes the transfer, as on a desk phone. Before an answer it makes a blind one. */
async function completeByHangUp(flow: Flow, consultation: Bridge, held: Member): Promise<void> {
  const { call } = flow;
  const transferor = findLeg(call, consultation.members[0]?.legId ?? null);
  const userId = findParticipant(call, transferor?.extensionId ?? null)?.userId;
  const sender = userId ? await findDialler(flow, userId) : undefined;
  const consulted = membersOf(call).find(isConsulted)?.leg;

  // Until the two have been moved to a conference, the switch ends one with the other.
  if (sender && consulted && consulted.connection.kind !== 'direct') {
    return handOver(flow, named(sender.extension), held, consulted);
  }
  if (consulted) dropLeg(flow, consulted);
  if (!sender) return;

  const to = (consultation.ringing ?? consulted)?.party.number;
  const step = to
    ? await orRingSender(flow, sender, held.leg, sendToNumber(flow, sender, held.leg, to))
    : await ringSender(flow, held.leg, named(sender.extension), 'transfer');
  assignStep(flow, held.leg, step);
}

/** Ends a consultation that has lost one of its three people. */
export async function followConsultation(flow: Flow): Promise<void> {
  const { call } = flow;
  const consultation = consultationOf(call);
  if (!consultation) return;

  const held = heldPartyOf(call);
  const transferor = membersOf(call).find(isTransferor)?.leg;
  const participant = findParticipant(call, transferor?.extensionId ?? null);
  if (!held) {
    consultation.consultationFor = null;
    if (participant) participant.notice = HELD_PARTY_LEFT;
  } else if (!transferor) {
    await completeByHangUp(flow, consultation, held);
  } else if (!consultation.ringing && !membersOf(call).some(isConsulted)) {
    const hasHungUp = consultation.members.length > 1;
    if (participant && hasHungUp) participant.notice = CONSULTED_LEFT;
    joinBridge(call, held.bridge, transferor, { holding: true });
  }
}
