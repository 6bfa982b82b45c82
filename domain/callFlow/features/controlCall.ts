// ─── Call features: a user's command ─────────────────────────────────────────

import type { CallCommand } from '../../api/callControl';
import { updateMember } from '../bridging/bridges';
import { dropLeg } from '../flow/commands';
import type { Flow } from '../flow/flow';
import type { Dialler } from '../ringing/dialler';
import { findMember } from '../state/members';
import { legsOf } from '../state/selectors';
import { addParty, dropParty } from './addedParties';
import { cancelTransfer, completeTransfer, startAttendedTransfer } from './attendedTransfer';
import { transfer, transferToLine, transferToVoicemail } from './blindTransfer';
import { requireOwnPart, type Controller } from './controller';
import { hold, resume } from './hold';
import { moveToCarrier, moveToDesk } from './moveToPhone';
import { park } from './park';
import { setRecording } from './recording';

function endOwnLegs(flow: Flow, { participant }: Controller): void {
  for (const leg of legsOf(flow.call, participant.extensionId)) {
    // The user means to end the call, so nobody on hold is to ring back.
    if (findMember(flow.call, leg)) updateMember(flow.call, leg, { holding: false });
    if (leg.activity.kind !== 'leaving') dropLeg(flow, leg);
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
    case 'transferToLine':
      return transferToLine(flow, controller, command.to);
    case 'park':
      return park(flow, controller);
    case 'attendedTransfer':
      return startAttendedTransfer(flow, controller, command.to);
    case 'completeTransfer':
      return completeTransfer(flow, controller);
    case 'cancelTransfer':
      return cancelTransfer(flow, controller);
    case 'addParty':
      return addParty(flow, controller, command.to);
    case 'dropParty':
      return dropParty(flow, controller, command.partyId);
    case 'moveToCarrier':
      return moveToCarrier(flow, controller);
    case 'moveToDesk':
      return moveToDesk(flow, controller);
    case 'record':
      return setRecording(flow, dialler, 'on');
    case 'pauseRecording':
      return setRecording(flow, dialler, 'paused');
    case 'hangUp':
      return endOwnLegs(flow, controller);
  }
}
