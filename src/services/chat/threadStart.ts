// ─── Service: which message a conversation opens at ──────────────────────────

import { isUnread } from '#domain/chat/unread';
import type { Membership, Message } from '#domain/model/chat';
import type { Pages } from '../data/pagedListener';

/** What the user has yet to read, leaving out whatever arrives after the screen has opened. */
export interface Backlog extends Pick<Membership, 'userId' | 'readAt'> {
  until: number;
  count: number;
}

export function isInBacklog(message: Message, backlog: Backlog): boolean {
  return isUnread(message, backlog) && message.sentAt <= backlog.until;
}

/** The oldest of the newest messages is not drawn, so it counts as beyond them. */
export function isBeyond({ rows, hasMore }: Pages<Message>, instant: number): boolean {
  return hasMore && instant <= (rows.at(-1)?.sentAt ?? 0);
}

/** The moment to read from, if the backlog begins before the newest messages do. */
export function backlogStart(newest: Pages<Message>, backlog: Backlog): number | null {
  const from = backlog.readAt + 1;
  const oldest = newest.rows.at(-1);
  if (!oldest || !isBeyond(newest, from) || oldest.sentAt > backlog.until) return null;
  // A read mark passes over nobody's own messages, so only the count tells what lies beyond those.
  const listed = newest.rows.filter((message) => isUnread(message, backlog));
  return listed.includes(oldest) || backlog.count > listed.length ? from : null;
}
