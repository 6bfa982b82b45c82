// ─── Call control: a user's command ──────────────────────────────────────────

import type { CallCommand } from '../../api/callControl';
import { isLeaving, seatWithPartner } from '../bridging/seats';
import { dropLeg } from '../flow/commands';
import type { Flow } from '../flow/flow';
import type { Dialler } from '../ringing/dialler';
import { legsOf } from '../state/selectors';
import { moveToCarrier } from './callBack';
import { notNow, requireOwnPart, requireSteadyLeg, type Controller } from './controller';
import { dropParty, invite } from './invitations';
import {
  attendedTransfer,
  cancelTransfer,
  completeTransfer,
  refuseWhileAsking,
  transfer,
  transferToVoicemail,
} from './transfers';

function hold(flow: Flow, { participant }: Controller): void {
  const own = requireSteadyLeg(flow, participant);
  // A desk phone's own attended transfer leaves the other party in a call of their own.
  const isOutOfReach = own.partnerId !== null && !seatWithPartner(flow.call, own);
  if (isOutOfReach) throw notNow('This call can’t be put on hold. Mute it instead.');
  participant.held = true;
}

function resume(flow: Flow, { participant }: Controller): void {
  refuseWhileAsking(flow, requireSteadyLeg(flow, participant));
  participant.held = false;
}

function endOwnLegs(flow: Flow, { participant }: Controller): void {
  for (const leg of legsOf(flow.call, participant.extensionId)) {
    if (!isLeaving(leg)) dropLeg(flow, leg);
  }
}

export async function controlCall(
  flow: Flow,
  dialler: Dialler,
  command: CallCommand,
): Promise<void> {
  const participant = requireOwnPart(flow, dialler);
  const controller = { ...dialler, participant };
  participant.notice = null;

  switch (command.kind) {
    case 'hold':
      return hold(flow, controller);
    case 'resume':
      return resume(flow, controller);
    case 'transfer':
      return transfer(flow, controller, command.to);
    case 'transferToVoicemail':
      return transferToVoicemail(flow, controller, command.to);
    case 'attendedTransfer':
      return attendedTransfer(flow, controller, command.to);
    case 'completeTransfer':
      return completeTransfer(flow, controller);
    case 'cancelTransfer':
      return cancelTransfer(flow, controller);
    case 'addParty':
      return invite(flow, controller, 'added', command.to);
    case 'dropParty':
      return dropParty(flow, controller, command.partyId);
    case 'moveToCarrier':
      return moveToCarrier(flow, controller);
    case 'hangUp':
      return endOwnLegs(flow, controller);
  }
}
