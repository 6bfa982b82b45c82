// ─── History: its wording ────────────────────────────────────────────────────

import type { CallOutcome, CallRecord } from '#domain/model/callRecord';
import type { LastContact } from '#domain/model/history';
import type { TextMessage } from '#domain/model/text';
import { lengthInUnits, momentText } from '../../utils/timeText';
import { OUTGOING } from '../calls/callLogLooks';

const UNANSWERED: Partial<Record<CallOutcome, string>> = {
  voicemail: 'Voicemail',
  gaveUpInQueue: 'Gave up waiting',
  gaveUpInMenu: 'Hung up in the menu',
};

export function lastContactText({ by, at }: LastContact, ownExtensionId: string | null): string {
  return `${by.id === ownExtensionId ? 'You' : by.name} · ${momentText(at)}`;
}

export function textTitle({ direction, sender }: TextMessage): string {
  if (direction === 'in') return 'Incoming text';
  return sender ? `Text by ${sender.name}` : 'Automatic text';
}

export function recordTitle({ direction, placedBy, answeredBy, outcome }: CallRecord): string {
  if (direction === 'out') return placedBy ? `Called by ${placedBy.name}` : 'Outgoing call';
  if (answeredBy) return `Answered by ${answeredBy.name}`;
  return outcome === 'answered' ? 'Answered on an outside number' : 'Missed call';
}

export function recordOutcome({ direction, outcome, talkSec }: CallRecord): string | undefined {
  if (outcome === 'answered') return lengthInUnits(talkSec);
  return (direction === 'out' ? OUTGOING : UNANSWERED)[outcome];
}
