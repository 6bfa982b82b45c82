// ─── Seed: records of calls with outside numbers ─────────────────────────────

import { randomUUID } from 'node:crypto';

import type { Named } from '#domain/model/callEvent';
import type { CallRecord } from '#domain/model/callRecord';

export function missedRecord(
  outsideE164: string,
  startedAt: number,
  details: Partial<CallRecord> = {},
): CallRecord {
  return {
    id: randomUUID(),
    kind: 'voice',
    direction: 'in',
    outcome: 'missed',
    outsideE164,
    outsideName: null,
    businessE164: null,
    lineKind: null,
    lineId: null,
    lineName: null,
    queueId: null,
    queueName: null,
    boxId: null,
    voicemailId: null,
    placedBy: null,
    answeredBy: null,
    participantIds: [],
    startedAt,
    answeredAt: null,
    endedAt: startedAt + 25_000,
    waitSec: 25,
    queueWaitSec: null,
    talkSec: 0,
    events: [],
    isTallied: false,
    ...details,
  };
}

/** A call that `by` made, and that was answered at `answeredAt`. */
export function placedRecord(outsideE164: string, answeredAt: number, by: Named): CallRecord {
  return missedRecord(outsideE164, answeredAt - 5000, {
    direction: 'out',
    outcome: 'answered',
    placedBy: by,
    participantIds: [by.id],
    answeredAt,
    waitSec: 5,
    talkSec: 20,
  });
}
