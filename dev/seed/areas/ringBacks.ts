// ─── Seed: callers to ring back ──────────────────────────────────────────────

import { subMinutes } from 'date-fns/subMinutes';

import { named } from '#domain/callFlow/flow/events';
import type { CallLog } from '#domain/model/call';
import { eventsOfType, type CallEvent, type Named } from '#domain/model/callEvent';
import { callRecordsOf, type CallRecord } from '#domain/model/callRecord';
import { queuesByName } from '#domain/queries/admin';
import { recentCalls } from '#domain/queries/calls';
import { findRows, refTo } from '#functions/src/core/database';
import { followCall } from '#functions/src/ringBacks/followCall';
import { reviseRingBack } from '#functions/src/ringBacks/revise';
import { COMPANY_NUMBERS, TEST_NUMBERS } from '../../testNumbers';
import type { Sample } from '../company';
import { missedRecord, placedRecord } from '../outsideCalls';

const MOST_ROWS = 50;
const ASKED = '+447700900461';

/** The record behind a sample row, so that ringing its caller back marks that row too. */
function recordBehind(row: CallLog, person: Named): CallRecord[] {
  const { remoteE164, startedAt, durationSec: talkSec, events = [] } = row;
  const message = eventsOfType(events, 'messageLeft')[0];
  const shared = {
    id: row.id.replace(`-${person.id}`, ''),
    outsideName: row.remoteName,
    businessE164: row.callerIdUsed,
    events,
  };
  if (!remoteE164.startsWith('+')) return [];
  if (row.direction === 'out' && talkSec > 0) {
    const endedAt = startedAt + talkSec * 1000;
    return [{ ...placedRecord(remoteE164, startedAt, person), ...shared, talkSec, endedAt }];
  }
  if (!message) return [];

  const { boxId, voicemailId } = message;
  const line = { lineKind: 'extension', lineId: person.id, lineName: person.name } as const;
  const left = { outcome: 'voicemail', boxId, voicemailId } as const;
  return [
    missedRecord(remoteE164, startedAt, {
      ...shared,
      ...line,
      ...left,
      participantIds: [person.id],
    }),
  ];
}

function leftQueue(queue: Named, e164: string, minutesAgo: number): CallRecord {
  const at = subMinutes(Date.now(), minutesAgo).getTime();
  const request: CallEvent[] =
    e164 === ASKED ? [{ at: at + 20_000, type: 'ringBackRequested' }] : [];
  return missedRecord(e164, at, {
    outcome: 'gaveUpInQueue',
    businessE164: COMPANY_NUMBERS.sales.e164,
    lineKind: 'queue',
    lineId: queue.id,
    lineName: queue.name,
    queueId: queue.id,
    queueName: queue.name,
    queueWaitSec: 20,
    events: [{ at, type: 'queueReached', queue }, ...request],
  });
}

export async function seed({ company, people: { amara, tom, priya } }: Sample): Promise<void> {
  const [queue] = await findRows(queuesByName(company.id), 1);
  const sales = named(queue ?? { id: 'sales', name: 'Sales' });
  const records = [leftQueue(sales, ASKED, 48), leftQueue(sales, TEST_NUMBERS.tone.e164, 31)];
  for (const { extension } of [amara, tom]) {
    const rows = await findRows(recentCalls(company.id, extension.id), MOST_ROWS);
    records.push(...rows.flatMap((row) => recordBehind(row, named(extension))));
  }
  for (const record of records) {
    await refTo(callRecordsOf(company.id), record.id).set(record);
    await followCall(company.id, record.id);
  }

  const assignee = { ...named(priya.extension), userId: priya.user.id };
  await reviseRingBack(company.id, ASKED, ({ entry }) => ({
    entry: entry && { ...entry, assignee },
  }));
}
