// ─── Call features: moving a call to the user’s mobile or desk phone ─────────

import { dismiss, joinBridge } from '../bridging/bridges';
import { originate } from '../flow/commands';
import { recordEvent } from '../flow/events';
import type { Behaviour, Flow } from '../flow/flow';
import { hangUp, SILENCE } from '../flow/legs';
import { otherSwitchOf } from '../flow/switches';
import type { Call, Leg } from '../state/call';
import { companionsOf, membersOf, type Member } from '../state/members';
import { findParticipant } from '../state/selectors';
import {
  addOwnPhone,
  ASK_NOTHING,
  isAccepted,
  markCallBackUnanswered,
  OWN_PHONE_RING_SECONDS,
  ringMobile,
} from './callBack';
import { notNow, requireTalking, type Controller } from './controller';

const DESK_UNANSWERED = 'Your desk phone was not answered.';

/** As a member, the ringing phone keeps the others in the call even if the first one hangs up. */
function joinBeside(call: Call, { bridge, addedBy, partyId }: Member, phone: Leg): void {
  joinBridge(call, bridge, phone, { addedBy, partyId });
}

export async function moveToCarrier(flow: Flow, controller: Controller): Promise<void> {
  const own = requireTalking(flow, controller.participant);
  if (own.leg.device === 'mobile') throw notNow('This call is on the carrier network already.');
  joinBeside(flow.call, own, await ringMobile(flow, controller, { kind: 'takingOver' }, null));
}

export async function moveToDesk(flow: Flow, controller: Controller): Promise<void> {
  const own = requireTalking(flow, controller.participant);
  const account = controller.extension.deskDeviceId;
  if (!account) throw notNow('You have no desk phone. Link one under My Phone.');
  if (own.leg.device === 'desk') throw notNow('This call is on your desk phone already.');

  const caller = companionsOf(flow.call, own.leg)[0]?.leg.party;
  const desk = addOwnPhone(flow, controller, 'desk', { kind: 'takingOver' });
  originate(flow, [desk, ASK_NOTHING], {
    account,
    ...(await otherSwitchOf(flow)),
    callerNumber: caller?.number ?? '',
    callerName: caller?.name ?? '',
    seconds: OWN_PHONE_RING_SECONDS,
  });
  joinBeside(flow.call, own, desk);
}

function markUnanswered(flow: Flow, phone: Leg): void {
  if (phone.device === 'mobile') return markCallBackUnanswered(flow, phone);
  const participant = findParticipant(flow.call, phone.extensionId);
  if (participant) participant.notice = DESK_UNANSWERED;
}

export const takingOver: Behaviour<'takingOver'> = {
  finished(flow, phone, _activity, event) {
    const { call } = flow;
    const { device, extensionId } = phone;
    if (!device || !isAccepted(phone, event)) {
      markUnanswered(flow, phone);
      return hangUp();
    }

    for (const { leg } of membersOf(call)) {
      if (leg !== phone && leg.extensionId === extensionId) dismiss(call, leg);
    }
    phone.connectedAt = flow.at;
    phone.activity = { kind: 'talking' };
    phone.connection = { kind: 'silence' };
    recordEvent(flow, { type: 'moved', device }, extensionId);
    return SILENCE;
  },
  ended: markUnanswered,
};
