// ─── Call records: every document that follows from a call's state ───────────

import type { ActiveCall, CallLog } from '../../model/call';
import type { CallRecord } from '../../model/callRecord';
import type { QueueTicket, QueueTurn } from '../../model/callState';
import type { ParkedCall, RingingCall } from '../../model/takeableCall';
import type { Call, Leg } from '../state/call';
import { currentRing, isLive } from '../state/selectors';
import { activeCallOf } from './activeCall';
import { callLogsFor } from './callLog';
import { callRecordOf } from './callRecord';
import { parkedCallsIn, ringingCallsIn } from './takeableCalls';

export interface CallRecords {
  activeCalls: ActiveCall[];
  callLogs: CallLog[];
  /** None until the call has ended, and then one. */
  callRecords: CallRecord[];
  parkedCalls: ParkedCall[];
  ringingCalls: RingingCall[];
  tickets: QueueTicket[];
  turns: QueueTurn[];
  /** Extensions that show as on this call. */
  busyExtensionIds: string[];
  /** Payers whose cap on simultaneous calls it still counts against. */
  payerIds: string[];
}

function ticketsOf(leg: Leg): QueueTicket[] {
  const { id, activity } = leg;
  if (activity.kind !== 'queued' || !isLive(leg) || currentRing(leg)?.answered) return [];
  const { queueId, joinedAt, expiresAt } = activity;
  return joinedAt === null ? [] : [{ id, queueId, joinedAt, expiresAt }];
}

function turnsOf({ activity }: Leg): QueueTurn[] {
  if (activity.kind !== 'queued' || !activity.offeredTo) return [];
  return [{ id: activity.queueId, extensionId: activity.offeredTo }];
}

export function recordsOf(call: Call): CallRecords {
  const busy = call.legs.filter(isLive).flatMap(({ extensionId }) => extensionId ?? []);
  return {
    activeCalls: call.participants.flatMap((participant) => activeCallOf(call, participant) ?? []),
    callLogs: call.participants.flatMap((participant) => callLogsFor(call, participant)),
    callRecords: [callRecordOf(call) ?? []].flat(),
    parkedCalls: parkedCallsIn(call),
    ringingCalls: ringingCallsIn(call),
    tickets: call.legs.flatMap(ticketsOf),
    turns: call.legs.flatMap(turnsOf),
    busyExtensionIds: [...new Set(busy)],
    payerIds: call.legs.some(isLive) ? call.payerIds : [],
  };
}
