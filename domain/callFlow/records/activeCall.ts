// ─── Call records: the ActiveCall of a participant ──────────────────────────────────

import type { ActiveCall } from '../../model/call';
import { hasEvent } from '../flow/events';
import type { Call, Participant } from '../state/call';
import { connectedLegs, isScreened, stateOf } from '../state/participantStatus';
import { isLive, legsOf } from '../state/selectors';
import { recordIdOf } from './recordId';

/** Undefined for a participant on which no phone has rung or dialled. */
export function activeCallOf(call: Call, participant: Participant): ActiveCall | undefined {
  const connected = connectedLegs(call, participant);
  const inUse = connected.findLast(isLive) ?? legsOf(call, participant.extensionId).at(-1);
  const device = inUse?.device ?? participant.rungDevice;
  if (!device) return undefined;

  const remote = participant.successor ?? participant.remote;
  return {
    id: recordIdOf(call, participant),
    extensionId: participant.extensionId,
    providerCallId: call.id,
    dialId: participant.dialId,
    direction: participant.direction,
    device,
    state: stateOf(call, participant),
    remoteE164: remote.number,
    remoteName: remote.name,
    callerIdUsed: participant.callerIdUsed,
    startedAt: participant.startedAt,
    answeredAt: connected[0]?.connectedAt ?? null,
    others: participant.others,
    notice: participant.notice,
    ...(participant.forwardedBy && { forwardedBy: participant.forwardedBy }),
    ...(isScreened(call, participant) && { screened: true }),
    ...(device === 'mobile' && hasEvent(call, 'placed') && { callBackAccepted: true }),
  };
}
