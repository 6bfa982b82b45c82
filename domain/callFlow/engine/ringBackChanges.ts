// ─── Call flow: what any change to a call means for those owed a call ────────

import { ringBacksOf, type RingBack } from '../../model/ringBack';
import { conversationIn, missedAtOf } from '../../ringBack/conversation';
import { hasEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { recordsOf } from '../records/records';
import { findOpenRingBack, isOnAnotherCall, numbersEngagedBy } from '../ringing/ringBack';
import type { Call } from '../state/call';
import { colleagueOn, isLive } from '../state/selectors';

/** When one change moves the caller between two calls, the call that has them now wins. */
function store({ writes }: Flow, row: RingBack): void {
  const collection = ringBacksOf(row.companyId);
  const earlier = writes.find(
    (each) => each.collection.path === collection.path && each.id === row.id,
  );
  if (!earlier) writes.push({ collection, id: row.id, row });
  else if (row.liveCall) earlier.row = row;
}

/** Stored with the call and guarded by its read, so of two who dial at once the second is refused. */
async function engage(flow: Flow, e164: string): Promise<void> {
  const { id: callId, legs } = flow.call;
  const by = [...legs.filter(isLive), ...legs].map(colleagueOn).find(Boolean);
  const entry = by && (await findOpenRingBack(flow, e164));
  if (!entry || (await isOnAnotherCall(flow, entry))) return;
  store(flow, { ...entry, liveCall: { callId, by }, claim: { by, at: flow.at, dialled: true } });
}

async function release(flow: Flow, e164: string): Promise<void> {
  const entry = await findOpenRingBack(flow, e164);
  if (entry?.liveCall?.callId === flow.call.id) store(flow, { ...entry, liveCall: null });
}

/** A caller whom one person has blocked may still have been sent on to somebody else's box. */
function wasTurnedAway(call: Call): boolean {
  return hasEvent(call, 'blocked') && !hasEvent(call, 'voicemailReached');
}

/** Late news rewrites a call's rows, so each change to them is followed again. */
function requestFollowUp({ call, effects }: Flow, before: Call): void {
  if (call.endedAt === null) return;
  const [was, now] = [recordsOf(before), recordsOf(call)];
  const matters = now.callRecords.some(
    (record) => conversationIn(record) ?? (missedAtOf(record) && !wasTurnedAway(call)),
  );
  const isChanged =
    JSON.stringify([was.callRecords, was.callLogs]) !==
    JSON.stringify([now.callRecords, now.callLogs]);
  if (matters && isChanged) {
    effects.push({ kind: 'updateRingBack', companyId: call.companyId, callId: call.id });
  }
}

export async function followRingBacks(flow: Flow, before: Call): Promise<void> {
  const [was, now] = [numbersEngagedBy(before), numbersEngagedBy(flow.call)];
  await Promise.all([
    ...now.filter((e164) => !was.includes(e164)).map((e164) => engage(flow, e164)),
    ...was.filter((e164) => !now.includes(e164)).map((e164) => release(flow, e164)),
  ]);
  requestFollowUp(flow, before);
}
