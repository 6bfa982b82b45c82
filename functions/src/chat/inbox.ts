// ─── Server: keeps each member's inbox entry true ────────────────────────────

import { GrpcStatus, type QueryDocumentSnapshot, type Timestamp } from 'firebase-admin/firestore';

import { conversationTitle } from '#domain/chat/conversations';
import { previewFor } from '#domain/chat/previews';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import type { Query } from '#domain/collection';
import {
  conversationsOf,
  MAX_TEAM_MEMBERS,
  readMarksOf,
  type Conversation,
  type ConversationPlace,
  type InboxEntry,
  type Message,
} from '#domain/model/chat';
import {
  inboxEntriesOf,
  inboxEntryOf,
  messagesAfter,
  newestMessages,
  ownMessagesAfter,
} from '#domain/queries/chat';
import { findRow, findRows, rowOf, toFirestoreQuery } from '../core/database';

interface Occasion {
  /** Only this member's entry is affected. */
  userId?: string;
  /** When the change was committed, if known. Entries counted since then already include it. */
  changedAt?: Timestamp;
}

const OVERTAKEN: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

async function count(query: Query<Message>): Promise<number> {
  return (await toFirestoreQuery(query).count().get()).data().count;
}

async function unreadOf(
  place: ConversationPlace,
  { userId, joinedAt }: InboxEntry,
): Promise<Pick<InboxEntry, 'readAt' | 'unreadCount'>> {
  const mark = await findRow(readMarksOf(place), userId);
  const readAt = Math.max(joinedAt, mark?.readAt ?? 0);
  const all = await count(messagesAfter(place, readAt));
  const own = all > 0 ? await count(ownMessagesAfter(place, readAt, userId)) : 0;
  return { readAt, unreadCount: Math.max(0, all - own) };
}

function headlineOf(
  { userId, joinedAt, activeAt }: InboxEntry,
  conversation: Conversation,
  newest: Message | undefined,
): Pick<InboxEntry, 'title' | 'preview' | 'activeAt'> {
  return {
    title: conversationTitle(conversation, userId),
    preview: newest ? previewFor(userId, conversation, wellFormedMessage(newest)) : null,
    activeAt: newest ? Math.max(joinedAt, newest.sentAt) : activeAt,
  };
}

/** False when someone else wrote one of the entries meanwhile, whose count may be the older. */
async function recount(
  place: ConversationPlace,
  entries: QueryDocumentSnapshot[],
  countedAt: Timestamp,
): Promise<boolean> {
  const [conversation, [newest]] = await Promise.all([
    findRow(conversationsOf(place.companyId), place.conversationId),
    findRows(newestMessages(place), 1),
  ]);
  if (!conversation) return true;

  const outcomes = await Promise.allSettled(
    entries.map(async (stored) => {
      const entry = rowOf<InboxEntry>(stored);
      const unread = await unreadOf(place, entry);
      const fields = { ...headlineOf(entry, conversation, newest), ...unread, countedAt };
      await stored.ref.update(fields, { lastUpdateTime: stored.updateTime });
    }),
  );
  const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
  const unexpected = failures.find(({ reason }) => !OVERTAKEN.includes(reason?.code));
  if (unexpected) throw unexpected.reason;
  return failures.length === 0;
}

/**
 * Counts afresh from the messages and marks, so triggers may repeat and arrive in any order.
 * It takes no transaction, whose locks on the messages would hold up everyone who is sending one.
 */
export async function refreshInbox(
  place: ConversationPlace,
  { userId, changedAt }: Occasion = {},
): Promise<void> {
  const query = userId ? inboxEntryOf(place, userId) : inboxEntriesOf(place);
  const { docs, readTime } = await toFirestoreQuery(query).limit(MAX_TEAM_MEMBERS).get();
  const due = changedAt ?? readTime;

  const stale = docs.filter((entry) => !entry.get('countedAt') || entry.get('countedAt') <= due);
  if (stale.length === 0 || (await recount(place, stale, readTime))) return;
  await refreshInbox(place, { userId, changedAt: due });
}
