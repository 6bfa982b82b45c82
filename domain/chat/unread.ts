// ─── Domain: unread counts, from message numbers and a read mark ─────────────

import type { Membership, Message, Tally } from '../model/chat';

export type ReadNumbers = Required<Pick<Membership, 'readNumber' | 'alsoRead'>>;

type Counted = Pick<Message, 'senderId' | 'sentAt' | 'number'>;

/** Keeps a conversation small. A member with more deletions than this unread sees too high a count. */
const MOST_DELETIONS_KEPT = 500;

function ascending(numbers: Iterable<number>): number[] {
  return [...new Set(numbers)].sort((a, b) => a - b);
}

export function isUnread(
  { senderId, sentAt }: Counted,
  { userId, readAt }: Pick<Membership, 'userId' | 'readAt'>,
): boolean {
  return senderId !== userId && sentAt > readAt;
}

export function unreadCountOf(
  { lastNumber = 0, deletedNumbers = [], newest }: Tally,
  { readAt, readNumber = 0, alsoRead = [] }: Membership,
): number {
  // The device knows its own mark before the server has turned that into numbers.
  if (!newest || newest.sentAt <= readAt) return 0;
  const skipped = new Set([...deletedNumbers, ...alsoRead].filter((number) => number > readNumber));
  return Math.max(0, lastNumber - readNumber - skipped.size);
}

export function deletedNumbersWith({ deletedNumbers = [] }: Tally, number: number): number[] {
  return ascending([...deletedNumbers, number]).slice(-MOST_DELETIONS_KEPT);
}

/** The member's numbers, with those of `messages` that they wrote or have read. */
export function readNumbersWith(
  { deletedNumbers }: Tally,
  member: Membership,
  messages: Counted[],
): ReadNumbers {
  const added = messages.flatMap((message) =>
    isUnread(message, member) ? [] : (message.number ?? []),
  );
  const read = new Set([...(member.alsoRead ?? []), ...added]);
  const deleted = new Set(deletedNumbers);

  let readNumber = member.readNumber ?? 0;
  while (read.has(readNumber + 1) || deleted.has(readNumber + 1)) readNumber += 1;
  return { readNumber, alsoRead: ascending(read).filter((number) => number > readNumber) };
}

export function allRead({ lastNumber = 0 }: Tally): ReadNumbers {
  return { readNumber: lastNumber, alsoRead: [] };
}
