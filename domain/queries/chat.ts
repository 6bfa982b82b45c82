// ─── Queries: conversations, messages, marks and tasks ───────────────────────

import type { Query } from '../collection';
import {
  conversationsOf,
  inboxOf,
  messagesOf,
  readMarksOf,
  tasksOf,
  teamNamesOf,
  typingMarksOf,
  type Conversation,
  type ConversationPlace,
  type InboxEntry,
  type Message,
  type ReadMark,
  type Task,
  type TeamName,
  type TypingMark,
} from '../model/chat';

export function conversationsWithMember(companyId: string, userId: string): Query<Conversation> {
  return { from: conversationsOf(companyId), where: [['memberIds', 'array-contains', userId]] };
}

export function inboxByActivity(companyId: string, userId: string): Query<InboxEntry> {
  return {
    from: inboxOf(companyId),
    where: [['userId', '==', userId]],
    orderBy: [['activeAt', 'desc']],
  };
}

export function inboxWithUnread(companyId: string, userId: string): Query<InboxEntry> {
  return {
    from: inboxOf(companyId),
    where: [
      ['userId', '==', userId],
      ['unreadCount', '>', 0],
    ],
    orderBy: [
      ['muted', 'asc'],
      ['unreadCount', 'desc'],
    ],
  };
}

export function inboxEntriesOf({
  companyId,
  conversationId,
}: ConversationPlace): Query<InboxEntry> {
  return { from: inboxOf(companyId), where: [['conversationId', '==', conversationId]] };
}

export function inboxEntryOf(place: ConversationPlace, userId: string): Query<InboxEntry> {
  const { from, where = [] } = inboxEntriesOf(place);
  return { from, where: [...where, ['userId', '==', userId]] };
}

export function mutedEntriesOf(place: ConversationPlace): Query<InboxEntry> {
  const { from, where = [] } = inboxEntriesOf(place);
  return { from, where: [...where, ['muted', '==', true]] };
}

export function teamsByHandle(companyId: string): Query<TeamName> {
  return { from: teamNamesOf(companyId), orderBy: [['handle', 'asc']] };
}

export function teamsWithSearchKey(companyId: string, key: string): Query<TeamName> {
  return { ...teamsByHandle(companyId), where: [['searchKeys', 'array-contains', key]] };
}

export function teamsWithHandle(companyId: string, handle: string): Query<TeamName> {
  return { from: teamNamesOf(companyId), where: [['handle', '==', handle]] };
}

export function teamsStartingWith(companyId: string, firstWords: string[]): Query<TeamName> {
  return { from: teamNamesOf(companyId), where: [['firstWord', 'in', firstWords]] };
}

export function newestMessages(place: ConversationPlace): Query<Message> {
  return { from: messagesOf(place), orderBy: [['sentAt', 'desc']] };
}

/** `sentAt` is stored as a server timestamp, which is finer than the millisecond given here. */
export function messagesAfter(place: ConversationPlace, instant: number): Query<Message> {
  return { from: messagesOf(place), where: [['sentAt', '>=', new Date(instant + 1)]] };
}

export function ownMessagesAfter(
  place: ConversationPlace,
  instant: number,
  senderId: string,
): Query<Message> {
  const { from, where = [] } = messagesAfter(place, instant);
  return { from, where: [['senderId', '==', senderId], ...where] };
}

export function messagesWithFile(place: ConversationPlace, key: string): Query<Message> {
  return { from: messagesOf(place), where: [['attachmentKeys', 'array-contains', key]] };
}

export function furthestReaders(place: ConversationPlace): Query<ReadMark> {
  return { from: readMarksOf(place), orderBy: [['readAt', 'desc']] };
}

export function latestTypists(place: ConversationPlace): Query<TypingMark> {
  return { from: typingMarksOf(place), orderBy: [['typedAt', 'desc']] };
}

export function tasksOpenFirst(place: ConversationPlace): Query<Task> {
  return {
    from: tasksOf(place),
    orderBy: [
      ['done', 'asc'],
      ['createdAt', 'desc'],
    ],
  };
}

export function tasksWithFile(place: ConversationPlace, key: string): Query<Task> {
  return { from: tasksOf(place), where: [['attachmentKeys', 'array-contains', key]] };
}
