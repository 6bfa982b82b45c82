// ─── Call records: the ActiveCall of a line ──────────────────────────────────

import type { ActiveCall } from '../../model/call';
import { isLive, legsOf } from '../legs';
import type { Call, Line } from '../state';
import { connectedLegs, isScreened, recordIdOf, stateOf } from './lineStatus';

/** Undefined for a line on which no phone has rung or dialled. */
export function activeCallOf(call: Call, line: Line): ActiveCall | undefined {
  const connected = connectedLegs(call, line);
  const inUse = connected.findLast(isLive) ?? legsOf(call, line.extensionId).at(-1);
  const device = inUse?.device ?? line.rungDevice;
  if (!device) return undefined;

  const remote = line.successor ?? line.remote;
  return {
    id: recordIdOf(call, line),
    extensionId: line.extensionId,
    providerCallId: call.id,
    dialId: line.dialId,
    direction: line.direction,
    device,
    state: stateOf(call, line),
    remoteE164: remote.number,
    remoteName: remote.name,
    callerIdUsed: line.callerIdUsed,
    startedAt: line.startedAt,
    answeredAt: connected[0]?.connectedAt ?? null,
    others: line.others,
    notice: line.notice,
    ...(line.forwardedBy && { forwardedBy: line.forwardedBy }),
    ...(isScreened(call, line) && { screened: true }),
  };
}
