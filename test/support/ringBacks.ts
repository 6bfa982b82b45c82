// ─── Test support: callers who are owed a call ───────────────────────────────

import { missedRecord } from '#dev/seed/outsideCalls';
import { named } from '#domain/callFlow/flow/events';
import { callIn } from '#domain/callFlow/state/storedCall';
import { callRecordsOf, type CallRecord } from '#domain/model/callRecord';
import { openCalls } from '#domain/queries/calls';
import { openRingBacks } from '#domain/queries/ringBacks';
import { someMobile, type Employee } from './company';
import { eventually } from './eventually';
import { findRows, followCall, refTo } from './server';

export async function addCallRecord(companyId: string, record: CallRecord) {
  await refTo(callRecordsOf(companyId), record.id).set(record);
  await followCall(companyId, record.id);
  return record;
}

export async function addMissedCaller({ companyId, extension }: Employee) {
  const [number, at] = [someMobile(), Date.now() - 60_000];
  const events = [
    {
      type: 'extensionReached',
      at,
      extension: named(extension),
      number: extension.number,
    } as const,
  ];
  await addCallRecord(companyId, missedRecord(number, at, { events }));
  return { number, lastMissedAt: at };
}

/** Waits until a queue's caller is being offered a call back. */
export const untilOffered = (calledNumber: string) =>
  eventually(async () => {
    const calls = (await findRows(openCalls(), 1000)).map(callIn);
    return calls.some(
      (call) => call.calledNumber === calledNumber && call.legs[0].step?.do === 'gather',
    );
  });

export const waitingCallersOf = ({ id }: { id: string }) => findRows(openRingBacks(id), 100);
