// ─── Call records: how a call turned out, judging by its events ──────────────

import { eventsOfType, type CallEvent, type CallEventOf } from '../../model/callEvent';
import type { CallOutcome } from '../../model/callRecord';
import type { RefusalCode } from '../../refusal';

const REFUSALS: Partial<Record<RefusalCode, CallOutcome>> = {
  'not-found': 'unknownNumber',
  'invalid-argument': 'unknownNumber',
  'permission-denied': 'barred',
  'resource-exhausted': 'barred',
};

export function answersIn(events: CallEvent[]): CallEventOf<'answered' | 'pickedUp'>[] {
  return eventsOfType(events, 'answered', 'pickedUp').sort((a, b) => a.at - b.at);
}

/** The outcome of a call that got no further than this event, if the event bears on it. */
function outcomeAt(event: CallEvent): CallOutcome | undefined {
  switch (event.type) {
    case 'refused':
      return REFUSALS[event.code] ?? 'failed';
    case 'placed':
      return 'noAnswer';
    case 'ringFailed':
      return event.reason;
    case 'serviceReached':
      return event.route === 'none' || event.route === 'conference' ? 'missed' : 'answered';
    case 'meetingJoined':
    case 'boxOpened':
      return 'answered';
    case 'menuReached':
      return 'gaveUpInMenu';
    case 'queueReached':
      return 'gaveUpInQueue';
    case 'numberReached':
    case 'extensionReached':
    case 'voicemailReached':
    case 'rotaReached':
    case 'closed':
    case 'noChoice':
    case 'queueUnstaffed':
    case 'ringBackRequested':
    case 'forwardedOutside':
    case 'forwardingLoop':
    case 'serverDown':
      return 'missed';
    default:
      return undefined;
  }
}

export function outcomeOf(events: CallEvent[]): CallOutcome {
  if (answersIn(events).length > 0) return 'answered';
  if (eventsOfType(events, 'messageLeft').length > 0) return 'voicemail';

  // To somebody ringing in, an extension that is busy or silent is only a call that was missed.
  const isPlaced = eventsOfType(events, 'placed').length > 0;
  const bearing = events.filter(({ type }) => isPlaced || type !== 'ringFailed');
  return bearing.map(outcomeAt).findLast(Boolean) ?? 'failed';
}
