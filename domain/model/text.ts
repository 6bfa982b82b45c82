// ─── Model: texts between a business number and somebody outside ─────────────

import { companyCollection } from '../collection';

/** A business number that can text, keyed by its E.164. The server keeps these up to date. */
export interface TextLine {
  id: string;
  label: string;
  isShared: boolean;
  /** Those who answer the number today. */
  memberExtensionIds: string[];
}

export const textLinesOf = companyCollection<TextLine>('textLines');

export interface ThreadEnds {
  businessE164: string;
  /** In E.164, or else a short code or a sender's name, which takes no reply. */
  outsideNumber: string;
}

/** In the only order that a try moves through. `unconfirmed`: the gateway's reply was lost. */
export const TEXT_STATUSES = ['queued', 'unconfirmed', 'sent', 'failed', 'delivered'] as const;
export type TextStatus = (typeof TEXT_STATUSES)[number];

export interface TextMessage extends ThreadEnds {
  id: string;
  direction: 'in' | 'out';
  body: string;
  parts: number;
  at: number;
  /** Null for an incoming text, and for the automatic one to a missed caller. */
  sender: { id: string; name: string } | null;
  status: TextStatus;
  failure: string | null;
  /** Each Retry adds one. */
  attempt: number;
  /** How far this attempt has got in being given to the gateway. */
  handover: 'waiting' | 'begun' | 'done';
}

export const textsOf = companyCollection<TextMessage>('texts');

export interface TextThread extends ThreadEnds {
  id: string;
  activeAt: number;
  last: TextMessage;
  receivedCount: number;
  /** What one member has read, the whole team has. */
  readCount: number;
  isUnread: boolean;
}

export const textThreadsOf = companyCollection<TextThread>('textThreads');

export function threadIdOf({ businessE164, outsideNumber }: ThreadEnds): string {
  return `${businessE164}_${outsideNumber}`;
}

/** Keyed by the outside number, since both facts hold for all of the company's numbers. */
export interface TextRecipient {
  id: string;
  /** Their latest STOP or START. */
  consent?: { isStopped: boolean; at: number };
  autoTextedAt?: number;
}

export const textRecipientsOf = companyCollection<TextRecipient>('textRecipients');
