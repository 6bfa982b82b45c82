// ─── Queries: search, replies, reactions, files and own tasks ────────────────

import { narrowed, type Query } from '../collection';
import {
  messagesOf,
  reactionsOf,
  tasksOf,
  type Conversation,
  type ConversationPlace,
  type FileGroup,
  type Message,
  type Reaction,
  type Task,
} from '../model/chat';
import { conversationsWithMember, newestMessages, tasksOpenFirst } from './chat';

export function joinedAmong(
  companyId: string,
  userId: string,
  conversationIds: string[],
): Query<Conversation> {
  return narrowed(conversationsWithMember(companyId, userId), ['id', 'in', conversationIds]);
}

export function messagesFiledUnder(
  key: string,
  conversationIds: string[],
  before: number,
): Query<Message> {
  return {
    from: messagesOf({ companyId: '*', conversationId: '*' }),
    everywhere: true,
    where: [
      ['searchKeys', 'array-contains', key],
      ['conversationId', 'in', conversationIds],
      ['sentAt', '<', { instant: before }],
    ],
    orderBy: [['sentAt', 'desc']],
  };
}

export function messagesSharing(place: ConversationPlace, group: FileGroup): Query<Message> {
  return { ...newestMessages(place), where: [['fileGroups', 'array-contains', group]] };
}

export function repliesTo(place: ConversationPlace, messageId: string): Query<Message> {
  return { from: messagesOf(place), where: [['replyToId', '==', messageId]] };
}

export function reactionsTo(place: ConversationPlace, messageId: string): Query<Reaction> {
  return { from: reactionsOf(place), where: [['messageId', '==', messageId]] };
}

export function tasksGivenTo(place: ConversationPlace, userId: string): Query<Task> {
  return { ...tasksOpenFirst(place), where: [['assigneeId', '==', userId]] };
}

export function openTasks(place: ConversationPlace): Query<Task> {
  return { from: tasksOf(place), where: [['done', '==', false]] };
}
