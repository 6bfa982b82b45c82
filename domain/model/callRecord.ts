// ─── Model: CallRecord, the company’s one account of a call ──────────────────

import { companyCollection } from '../collection';
import type { CallEvent, Named } from './callEvent';
import type { Place } from './callHandling';

export type CallOutcome =
  /** A person picked up, whatever happened afterwards. Also a call that a service took. */
  | 'answered'
  | 'voicemail'
  | 'gaveUpInQueue'
  | 'gaveUpInMenu'
  /** It reached nobody in the company, and left no message. */
  | 'missed'
  /** The rest are of calls that an employee made. */
  | 'noAnswer'
  | 'busy'
  | 'unreachable'
  | 'unknownNumber'
  | 'barred'
  | 'failed';

/** The first real conversation with a missed caller after their call: who had it, and when. */
export interface Returned {
  by: Named;
  at: number;
}

/** Its id is the call's. It is written when the call ends, and late news corrects it. */
export interface CallRecord {
  id: string;
  /** A `service` call wanted no person: it checked voicemail or keyed a code. */
  kind: 'voice' | 'fax' | 'meeting' | 'service';
  direction: 'in' | 'out' | 'internal';
  outcome: CallOutcome;

  /** Empty when withheld, and null for an internal or a service call. */
  outsideE164: string | null;
  outsideName: string | null;
  /** The company's number that the outside party dialled, or was shown. */
  businessE164: string | null;
  /** Whom the caller was ringing: the first extension, queue, menu or box that it reached. */
  lineKind: Place['kind'] | null;
  lineId: string | null;
  lineName: string | null;
  /** The last queue and the last voicemail box that it reached. Their members may read it. */
  queueId: string | null;
  queueName: string | null;
  boxId: string | null;
  voicemailId: string | null;

  placedBy: Named | null;
  /** The first in the company to pick up. */
  answeredBy: Named | null;
  /** The extensions that made it, were called or rung, or spoke. Their holders may read it. */
  participantIds: string[];

  startedAt: number;
  answeredAt: number | null;
  endedAt: number;
  /** From the start until it was answered, reached voicemail or ended. */
  waitSec: number;
  /** The time spent in the last queue. */
  queueWaitSec: number | null;
  /** While anybody who answered was on it, hold included. */
  talkSec: number;
  /** Everybody in the company who spoke, with their own time on the call. */
  speakers?: (Named & { talkSec: number })[];
  /** Seconds on the carrier's lines, by destination. */
  carrierSec?: Partial<Record<string, number>>;
  /** Whoever writes or changes a record sets this to false, and the reports then count it anew. */
  isTallied: boolean;

  /** Without those that tell of one person's own settings. */
  events: CallEvent[];
  returned?: Returned | null;
}

export const callRecordsOf = companyCollection<CallRecord>('callRecords');
