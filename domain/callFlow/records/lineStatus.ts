// ─── Call records: where a line stands, judging by the call's legs ───────────

import type { ActiveCall } from '../../model/call';
import { isLive, legsOf } from '../legs';
import { ringingTargets } from '../rings';
import type { Call, Leg, Line } from '../state';

export type ConnectedLeg = Leg & { connectedAt: number };

/** The id of the line's ActiveCall, and of its CallLog row. */
export function recordIdOf(call: Call, line: Line): string {
  return `${call.id}-${line.extensionId}`;
}

/** The line's legs that have had talk time, earliest first. */
export function connectedLegs(call: Call, line: Line): ConnectedLeg[] {
  return legsOf(call, line.extensionId)
    .filter((leg): leg is ConnectedLeg => leg.connectedAt !== null)
    .sort((a, b) => a.connectedAt - b.connectedAt);
}

function legsRinging(call: Call, line: Line): Leg[] {
  return call.legs.filter((leg) =>
    ringingTargets(leg).some(({ extensionId }) => extensionId === line.extensionId),
  );
}

/** Whoever picks up the line's ringing phone must still accept the call. */
export function isScreened(call: Call, line: Line): boolean {
  return legsRinging(call, line).some(({ step }) => step?.do === 'ring' && step.confirm);
}

export function stateOf(call: Call, line: Line): ActiveCall['state'] {
  if (connectedLegs(call, line).some(isLive)) return line.held ? 'held' : 'active';

  const isDialling = legsOf(call, line.extensionId).some(isLive);
  const isRung = legsRinging(call, line).length > 0;
  return isDialling || isRung ? 'ringing' : 'ended';
}
