// ─── Call records: the CallLog row of a line ─────────────────────────────────

import type { CallLog } from '../../model/call';
import { legsOf } from '../legs';
import type { Call, Line } from '../state';
import { connectedLegs, recordIdOf, stateOf, type ConnectedLeg } from './lineStatus';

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

export function pathSeenBy(call: Call, extensionId: string | null): string[] {
  return call.path
    .filter(({ onlyFor }) => onlyFor === null || onlyFor === extensionId)
    .map(({ text }) => text);
}

/** Undefined while the line's outcome is open, and for a queue call that another member took. */
export function callLogOf(call: Call, line: Line): CallLog | undefined {
  const { extensionId } = line;
  const isSought = call.legs.some(({ soughtIds }) => soughtIds.includes(extensionId));
  if (isSought || stateOf(call, line) !== 'ended') return undefined;

  const talked = connectedLegs(call, line);
  const isMissed = line.direction === 'in' && line.missed && talked.length === 0;
  if (line.viaQueue && talked.length === 0 && !isMissed) return undefined;

  return {
    id: recordIdOf(call, line),
    extensionId,
    direction: isMissed ? 'missed' : line.direction,
    remoteE164: line.remote.number,
    remoteName: line.remote.name,
    callerIdUsed: line.callerIdUsed,
    mode: legsOf(call, extensionId)[0]?.device === 'mobile' ? 'carrier' : 'voip',
    startedAt: line.startedAt,
    durationSec: talkSeconds(talked),
    path: pathSeenBy(call, extensionId),
  };
}
