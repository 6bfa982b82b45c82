// ─── Texts: how a text and its thread change ─────────────────────────────────

import {
  TEXT_STATUSES,
  threadIdOf,
  type TextMessage,
  type TextStatus,
  type TextThread,
  type ThreadEnds,
} from '../model/text';
import { sizeOfText } from './parts';

export type NewText = ThreadEnds & Pick<TextMessage, 'id' | 'body' | 'sender'>;

export const UNTRIED = { status: 'queued', failure: null, handover: 'waiting' } as const;

export function outgoingText(text: NewText, at: number): TextMessage {
  const { parts } = sizeOfText(text.body);
  return { ...text, ...UNTRIED, direction: 'out', parts, at, attempt: 1 };
}

export function incomingText(text: Omit<NewText, 'sender'>, at: number): TextMessage {
  const arrived = { direction: 'in', status: 'delivered', handover: 'done' } as const;
  return { ...outgoingText({ ...text, sender: null }, at), ...arrived };
}

export function threadAfter(text: TextMessage, before?: TextThread): TextThread {
  const { businessE164, outsideNumber } = text;
  const receivedCount = (before?.receivedCount ?? 0) + Number(text.direction === 'in');
  const readCount = before?.readCount ?? 0;
  return {
    id: threadIdOf(text),
    businessE164,
    outsideNumber,
    activeAt: text.at,
    last: text,
    receivedCount,
    readCount,
    isUnread: receivedCount > readCount,
  };
}

/** Reports come in any order. Of an earlier attempt, only its delivery is still news. */
export function isProgress(text: TextMessage, status: TextStatus, attempt: number): boolean {
  if (attempt !== text.attempt && status !== 'delivered') return false;
  return TEXT_STATUSES.indexOf(status) > TEXT_STATUSES.indexOf(text.status);
}

export function mayRetry({ status }: TextMessage): boolean {
  return status === 'failed' || status === 'unconfirmed';
}

export function takesReplies(outsideNumber: string): boolean {
  return outsideNumber.startsWith('+');
}
