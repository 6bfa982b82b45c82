// ─── Queries: conversations, messages, marks and tasks ───────────────────────

import { narrowed, type Filter, type Query } from '../collection';
import {
  conversationsOf,
  membershipsOf,
  messagesOf,
  readMarksOf,
  tasksOf,
  teamNamesOf,
  typingMarksOf,
  type Conversation,
  type ConversationPlace,
  type Membership,
  type Message,
  type ReadMark,
  type Task,
  type TeamName,
  type TypingMark,
} from '../model/chat';

export function conversationsWithMember(companyId: string, userId: string): Query<Conversation> {
  return { from: conversationsOf(companyId), where: [['memberIds', 'array-contains', userId]] };
}

export function conversationsByActivity(companyId: string, userId: string): Query<Conversation> {
  return { ...conversationsWithMember(companyId, userId), orderBy: [['activeAt', 'desc']] };
}

export function membershipsOfUser(companyId: string, userId: string): Query<Membership> {
  return {
    from: membershipsOf(companyId),
    where: [['userId', '==', userId]],
    orderBy: [['readAt', 'desc']],
  };
}

function membersWhere(place: ConversationPlace, filter: Filter<Membership>): Query<Membership> {
  return {
    from: membershipsOf(place.companyId),
    where: [['conversationId', '==', place.conversationId], filter],
  };
}

export function membersWhoMuted(place: ConversationPlace): Query<Membership> {
  return membersWhere(place, ['muted', '==', true]);
}

export function membersWhoReadAsFarAs(place: ConversationPlace, sentAt: number): Query<Membership> {
  return membersWhere(place, ['readAt', '>=', sentAt]);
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

export function messagesFrom(place: ConversationPlace, instant: number): Query<Message> {
  return {
    from: messagesOf(place),
    where: [['sentAt', '>=', { instant }]],
    orderBy: [['sentAt', 'asc']],
  };
}

export function messagesBefore(place: ConversationPlace, instant: number): Query<Message> {
  return { ...newestMessages(place), where: [['sentAt', '<', { instant }]] };
}

/** Those sent after the millisecond `after`, up to the end of the millisecond `until`. */
export function messagesBetween(
  place: ConversationPlace,
  after: number,
  until: number,
): Query<Message> {
  return narrowed(messagesFrom(place, after + 1), ['sentAt', '<', { instant: until + 1 }]);
}

export function linesAboutTask(place: ConversationPlace, taskId: string): Query<Message> {
  return { from: messagesOf(place), where: [['taskId', '==', taskId]] };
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
