// ─── Call records: the CallLog row of a participant ─────────────────────────────────

import type { CallLog } from '../../model/call';
import type { CallEvent } from '../../model/callEvent';
import type { Call, Participant } from '../state/call';
import { connectedLegs, stateOf, type ConnectedLeg } from '../state/participantStatus';
import { legsOf } from '../state/selectors';
import { recordIdOf } from './recordId';

/** Two legs overlap while a call moves from one phone to another; that time counts once. */
function talkSeconds(legs: ConnectedLeg[]): number {
  let total = 0;
  let countedUntil = 0;
  for (const { connectedAt, endedAt } of legs) {
    const from = Math.max(connectedAt, countedUntil);
    countedUntil = Math.max(from, endedAt ?? from);
    total += countedUntil - from;
  }
  // Rounded up, so that only a call in which nobody spoke lasts no time.
  return Math.ceil(total / 1000);
}

/** With no extension, only the events that anyone in the call may see. */
export function eventsSeenBy(call: Call, extensionId: string | null): CallEvent[] {
  return call.events.filter(({ onlyFor }) => !onlyFor || onlyFor === extensionId);
}

/** Undefined while the participant's outcome is open, and for a queue call that another member took. */
export function callLogOf(call: Call, participant: Participant): CallLog | undefined {
  const { extensionId } = participant;
  const isRung = call.legs.some(({ rungIds }) => rungIds.includes(extensionId));
  if (isRung || stateOf(call, participant) !== 'ended') return undefined;

  const talked = connectedLegs(call, participant);
  const isMissed = participant.direction === 'in' && participant.missed && talked.length === 0;
  if (participant.viaQueue && talked.length === 0 && !isMissed) return undefined;

  return {
    id: recordIdOf(call, participant),
    extensionId,
    direction: isMissed ? 'missed' : participant.direction,
    remoteE164: participant.remote.number,
    remoteName: participant.remote.name,
    callerIdUsed: participant.callerIdUsed,
    mode: legsOf(call, extensionId)[0]?.device === 'mobile' ? 'carrier' : 'voip',
    startedAt: participant.startedAt,
    durationSec: talkSeconds(talked),
    events: eventsSeenBy(call, extensionId),
  };
}
