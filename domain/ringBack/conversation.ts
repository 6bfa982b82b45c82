// ─── Ringing back: whether a call was a conversation, or a miss ──────────────

import { eventsOfType } from '../model/callEvent';
import type { CallRecord, Returned } from '../model/callRecord';

export interface RealConversation extends Returned {
  callId: string;
  e164: string;
  direction: 'in' | 'out';
}

/** Undefined for a fax, a meeting, a service, a colleague, a withheld caller or a short number. */
export function outsideNumberOf({ kind, outsideE164 }: CallRecord): string | undefined {
  return kind === 'voice' && outsideE164?.startsWith('+') ? outsideE164 : undefined;
}

/** Somebody in the company was connected to an outside number. An answering service is not. */
export function conversationIn(record: CallRecord): RealConversation | undefined {
  const { id: callId, direction, answeredAt: at, talkSec } = record;
  const e164 = outsideNumberOf(record);
  if (!e164 || direction === 'internal' || at === null || talkSec === 0) return undefined;

  const by = direction === 'in' ? record.answeredBy : record.placedBy;
  return by ? { callId, e164, direction, by, at } : undefined;
}

/** Since when this call's outside caller has been owed a call, if they were. */
export function missedAtOf(record: CallRecord): number | undefined {
  const { direction, events, talkSec, startedAt } = record;
  if (!outsideNumberOf(record) || direction !== 'in') return undefined;
  // Somebody who was answered and then transferred to a queue can still ask for a call.
  return talkSec === 0 ? startedAt : eventsOfType(events, 'ringBackRequested')[0]?.at;
}
