// ─── Call records: every document that follows from a call's state ───────────

import type { ActiveCall, CallLog } from '../../model/call';
import type { CallRecord } from '../../model/callRecord';
import type { QueueTicket, QueueTurn } from '../../model/queueState';
import type { ParkedCall, RingingCall } from '../../model/takeableCall';
import type { Call } from '../state/call';
import { ticketsIn, turnsIn } from '../state/queueing';
import { isLive } from '../state/selectors';
import { activeCallOf } from './activeCall';
import { callLogsFor } from './callLog';
import { callRecordOf } from './callRecord';
import { presenceIn, type CallPresence } from './presence';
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
  presence: CallPresence;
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
    presence: presenceIn(call),
    payerIds: call.legs.some(isLive) ? call.payerIds : [],
  };
}
