// ─── Call records: every document that follows from a call's state ───────────

import type { ActiveCall, CallLog } from '../../model/call';
import type { CallRecord } from '../../model/callRecord';
import type { QueueTicket, QueueTurn } from '../../model/queueState';
import type { ParkedCall, RingingCall } from '../../model/takeableCall';
import type { Call } from '../state/call';
import { ticketsIn, turnsIn } from '../state/queueing';
import { extensionsOn, isLive } from '../state/selectors';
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

export function recordsOf(call: Call): CallRecords {
  return {
    activeCalls: call.participants.flatMap((participant) => activeCallOf(call, participant) ?? []),
    callLogs: call.participants.flatMap((participant) => callLogsFor(call, participant)),
    callRecords: [callRecordOf(call) ?? []].flat(),
    parkedCalls: parkedCallsIn(call),
    ringingCalls: ringingCallsIn(call),
    tickets: ticketsIn(call),
    turns: turnsIn(call),
    busyExtensionIds: extensionsOn(call),
    payerIds: call.legs.some(isLive) ? call.payerIds : [],
  };
}
