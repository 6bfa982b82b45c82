// ─── Call records: the ActiveCall of a participant ───────────────────────────

import type { ActiveCall } from '../../model/call';
import { hasEvent } from '../flow/events';
import type { Call, Participant } from '../state/call';
import {
  connectedLegs,
  isScreened,
  legInUse,
  legsRinging,
  stateOf,
} from '../state/participantStatus';
import { isAnnouncementDue, recordingStatusOf } from '../state/recorder';
import { isLive, legsOf } from '../state/selectors';
import { partiesSeenBy } from './parties';
import { recordIdOf } from './recordId';

/** Undefined for a participant whose phone has not rung or dialled, or has moved to another call. */
export function activeCallOf(call: Call, participant: Participant): ActiveCall | undefined {
  const connected = connectedLegs(call, participant);
  const legs = legsOf(call, participant.extensionId);
  const isRung = legsRinging(call, participant).length > 0;
  const inUse = isRung ? undefined : (legInUse(call, participant) ?? legs.at(-1));
  const device = inUse?.device ?? participant.rungDevice;
  if (!device || inUse?.movedTo) return undefined;

  const { remote, others } = partiesSeenBy(call, participant);
  const movingTo = legs.find((leg) => isLive(leg) && leg.activity.kind === 'takingOver')?.device;
  const recording = legInUse(call, participant) && recordingStatusOf(call);
  return {
    id: recordIdOf(call, participant),
    extensionId: participant.extensionId,
    providerCallId: call.id,
    dialId: participant.dialId,
    direction: isRung ? 'in' : participant.direction,
    device,
    state: stateOf(call, participant),
    remoteE164: remote.number,
    remoteName: remote.name,
    callerIdUsed: participant.callerIdUsed,
    startedAt: participant.startedAt,
    answeredAt: connected[0]?.connectedAt ?? null,
    others,
    notice: participant.notice,
    ...participant.origin,
    ...(participant.movedFrom && { movedFrom: participant.movedFrom }),
    ...(movingTo && movingTo !== 'app' && { movingTo }),
    ...(inUse?.deskHold?.isHeld && isLive(inUse) && { heldOnDesk: true }),
    ...(recording && { recording }),
    ...(isAnnouncementDue(call) && { announcementDue: true }),
    ...(isScreened(call, participant) && { screened: true }),
    ...(device === 'mobile' && hasEvent(call, 'placed') && { callBackAccepted: true }),
  };
}
