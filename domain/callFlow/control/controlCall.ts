// ─── Call control: a user's command ──────────────────────────────────────────

import type { CallCommand } from '../../api/callControl';
import { dropLeg } from '../commands';
import type { Flow } from '../flow';
import { legsOf } from '../legs';
import type { Dialler } from '../outbound/dialler';
import { moveToCarrier } from './callBack';
import { dropParticipant, invite } from './invitations';
import { notNow, requireOwnLine, requireSteadyLeg, type Controller } from './ownLine';
import { isLeaving, seatWithPartner } from './seats';
import {
  askFirst,
  cancelTransfer,
  completeTransfer,
  refuseWhileAsking,
  transfer,
  transferToVoicemail,
} from './transfers';

function hold(flow: Flow, { line }: Controller): void {
  const own = requireSteadyLeg(flow, line);
  // A desk phone's own attended transfer leaves the other party in a call of their own.
  const isOutOfReach = own.partnerId !== null && !seatWithPartner(flow.call, own);
  if (isOutOfReach) throw notNow('This call can’t be put on hold. Mute it instead.');
  line.held = true;
}

function resume(flow: Flow, { line }: Controller): void {
  refuseWhileAsking(flow, requireSteadyLeg(flow, line));
  line.held = false;
}

function endOwnLegs(flow: Flow, { line }: Controller): void {
  for (const leg of legsOf(flow.call, line.extensionId)) {
    if (!isLeaving(leg)) dropLeg(flow, leg);
  }
}

export async function controlCall(
  flow: Flow,
  dialler: Dialler,
  command: CallCommand,
): Promise<void> {
  const line = requireOwnLine(flow, dialler);
  const controller = { ...dialler, line };
  line.notice = null;

  switch (command.kind) {
    case 'hold':
      return hold(flow, controller);
    case 'resume':
      return resume(flow, controller);
    case 'transfer':
      return transfer(flow, controller, command.to);
    case 'transferToVoicemail':
      return transferToVoicemail(flow, controller, command.to);
    case 'askFirst':
      return askFirst(flow, controller, command.to);
    case 'completeTransfer':
      return completeTransfer(flow, controller);
    case 'cancelTransfer':
      return cancelTransfer(flow, controller);
    case 'addParticipant':
      return invite(flow, controller, 'added', command.to);
    case 'dropParticipant':
      return dropParticipant(flow, controller, command.participantId);
    case 'moveToCarrier':
      return moveToCarrier(flow, controller);
    case 'hangUp':
      return endOwnLegs(flow, controller);
  }
}
