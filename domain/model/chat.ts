// ─── Model: Conversation, Message, Task and their marks ──────────────────────

import type { z } from 'zod';

import { companyCollection, type Collection } from '../collection';
import type { mentionSchema, sharedFileSchema, taskDetailsSchema } from '../schemas/chat';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MENTIONS = 50;
export const MAX_SHARED_FILES = 10;
export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TEAM_MEMBERS = 250;

export interface Conversation {
  id: string;
  companyId: string;
  kind: 'direct' | 'team';
  name: string | null;
  memberIds: string[];
  /** By user id. Those who have left stay here, so that their messages keep a name. */
  memberNames: Record<string, string>;
}

export const conversationsOf = companyCollection<Conversation>('conversations');

/** All that someone outside a team may know of it. Its id is the conversation's. */
export interface TeamName {
  id: string;
  name: string;
  /** What follows the # in a mention: "customer-care". Unique in the company. */
  handle: string;
  /** The handle's first word, by which a typed mention looks the team up. */
  firstWord: string;
  searchKeys: string[];
}

export const teamNamesOf = companyCollection<TeamName>('teamNames');

export type Mention = z.infer<typeof mentionSchema>;

export type SharedFile = z.infer<typeof sharedFileSchema>;

export interface WithFiles {
  attachmentKeys: string[];
  /** What a preview needs, so that showing one costs no further read. */
  files: SharedFile[];
}

export interface Message extends WithFiles {
  id: string;
  conversationId: string;
  senderId: string;
  text: string;
  mentions: Mention[];
  sentAt: number;
  editedAt: number | null;
}

export type TaskDetails = z.infer<typeof taskDetailsSchema>;

export interface Task extends WithFiles, TaskDetails {
  id: string;
  conversationId: string;
  authorId: string;
  done: boolean;
  createdAt: number;
}

/** Its id is its owner's. `readAt` is the time of the newest message that they have seen. */
export interface ReadMark {
  id: string;
  readAt: number;
}

/** Its id is its owner's. */
export interface TypingMark {
  id: string;
  typedAt: number;
}

/** One member's row for one conversation, which the server keeps up to date. */
export interface InboxEntry {
  id: string;
  userId: string;
  conversationId: string;
  kind: Conversation['kind'];
  title: string;
  muted: boolean;
  /** Earlier messages can be read, but never count as unread. */
  joinedAt: number;
  readAt: number;
  unreadCount: number;
  /** The newest message, in one line. Null while there is none. */
  preview: string | null;
  activeAt: number;
}

export const inboxOf = companyCollection<InboxEntry>('inbox');

export function inboxEntryId(conversationId: string, userId: string): string {
  return `${conversationId}.${userId}`;
}

export interface ConversationPlace {
  companyId: string;
  conversationId: string;
}

export function placeOf(conversation: Pick<Conversation, 'id' | 'companyId'>): ConversationPlace {
  return { companyId: conversation.companyId, conversationId: conversation.id };
}

function conversationCollection<Row>(name: string): (place: ConversationPlace) => Collection<Row> {
  return ({ companyId, conversationId }) => ({
    path: `${conversationsOf(companyId).path}/${conversationId}/${name}`,
  });
}

export const messagesOf = conversationCollection<Message>('messages');
export const tasksOf = conversationCollection<Task>('tasks');
export const readMarksOf = conversationCollection<ReadMark>('readMarks');
export const typingMarksOf = conversationCollection<TypingMark>('typingMarks');
