// ─── Call records: the CallLog row of a participant ──────────────────────────

import type { CallLog } from '../../model/call';
import type { CallEvent } from '../../model/callEvent';
import type { CallOutcome } from '../../model/callRecord';
import { hasEvent } from '../flow/events';
import type { Call, Participant } from '../state/call';
import { connectedLegs, stateOf } from '../state/participantStatus';
import { legsOf } from '../state/selectors';
import { outcomeOf } from './outcome';
import { recordIdOf } from './recordId';
import { talkSeconds } from './talkTime';

/** With no extension, only the events that anyone in the call may see. */
export function eventsSeenBy(call: Call, extensionId: string | null): CallEvent[] {
  return call.events.filter(({ onlyFor }) => !onlyFor || onlyFor === extensionId);
}

/** A call that somebody else answered and then sent here can still be missed here. */
function outcomeFor(call: Call, { direction }: Participant, isMissed: boolean): CallOutcome {
  if (direction === 'out') return outcomeOf(call.events);
  if (!isMissed) return 'answered';
  return hasEvent(call, 'messageLeft') ? 'voicemail' : 'missed';
}

/** Undefined while the participant's outcome is open, and for a queue call that another member took. */
function callLogOf(call: Call, participant: Participant): CallLog | undefined {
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
    outcome: outcomeFor(call, participant, isMissed),
    events: eventsSeenBy(call, extensionId),
  };
}

/** Somebody who has talked on the call and then misses its return has a second row for that. */
export function callLogsFor(call: Call, participant: Participant): CallLog[] {
  const row = callLogOf(call, participant);
  const { missed, lastRing } = participant;
  if (!row) return [];
  if (row.direction === 'missed' || !missed || !lastRing) return [row];

  const missedReturn: CallLog = {
    ...row,
    id: `${row.id}-missed`,
    direction: 'missed',
    remoteE164: lastRing.caller.number,
    remoteName: lastRing.caller.name,
    startedAt: lastRing.at,
    durationSec: 0,
    outcome: outcomeFor(call, { ...participant, direction: 'in' }, true),
  };
  return [row, missedReturn];
}
