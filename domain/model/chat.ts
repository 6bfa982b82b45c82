// ─── Model: Conversation, Message, Task and their marks ──────────────────────

import type { z } from 'zod';

import { companyCollection, type Collection } from '../collection';
import type { mentionSchema, sharedFileSchema, taskDetailsSchema } from '../schemas/chat';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MENTIONS = 50;
export const MAX_SHARED_FILES = 10;
export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TEAM_MEMBERS = 250;
export const MAX_SEARCHED_CONVERSATIONS = 300;

/** The rules list them too. */
export const REACTION_EMOJI = ['👍', '❤️', '😂', '😮', '🙏', '✅'] as const;

export type ReactionEmoji = (typeof REACTION_EMOJI)[number];

/** What the server notes on a conversation as it numbers its messages. Absent until it has. */
export interface Tally {
  /** The number of the last message to arrive. They count from 1, and none is used twice. */
  lastNumber?: number;
  deletedNumbers?: number[];
  /** The latest `sentAt` among the messages that have been numbered. */
  numberedUpTo?: number;
  newest?: (Pick<Message, 'id' | 'senderId' | 'sentAt'> & { gist: string }) | null;
}

export interface Conversation extends Tally {
  id: string;
  companyId: string;
  kind: 'direct' | 'team';
  name: string | null;
  memberIds: string[];
  /** By user id. Those who have left stay here, so that their messages keep a name. */
  memberNames: Record<string, string>;
  /** When its newest message was sent, or somebody joined. */
  activeAt?: number;
  /** Those who have an open task here, so that My tasks reads only such conversations. */
  assigneeIds?: string[];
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

export type FileGroup = 'pictures' | 'documents';

/** What the server files a message under, in the write that numbers it. */
export interface MessageIndex {
  searchKeys?: string[];
  fileGroups?: FileGroup[];
}

export interface Quote {
  senderId: string;
  gist: string;
}

export interface Message extends WithFiles, MessageIndex {
  id: string;
  conversationId: string;
  senderId: string;
  text: string;
  mentions: Mention[];
  sentAt: number;
  editedAt: number | null;
  /** Added by the server soon after the message arrives. */
  number?: number;
  /** On the line that the server adds when a task is given to somebody. The text is its title. */
  taskId?: string;
  assigneeId?: string;
  forwarded?: true;
  replyToId?: string;
  /** The server keeps it true to the message replied to. Null once that has been deleted. */
  quote?: Quote | null;
  /** The server's copy of each Reaction, by its author's id. Null while one is being taken back. */
  reactions?: Record<string, ReactionEmoji | null>;
}

/** A person has at most one on a message. */
export interface Reaction {
  id: string;
  messageId: string;
  userId: string;
  emoji: ReactionEmoji;
}

export function reactionId(messageId: string, userId: string): string {
  return `${messageId}.${userId}`;
}

export type TaskDetails = z.infer<typeof taskDetailsSchema>;

export interface Task extends WithFiles, TaskDetails {
  id: string;
  conversationId: string;
  authorId: string;
  done: boolean;
  createdAt: number;
  /** The last edit by another member, after its author had left. */
  memberEdit?: { userId: string; at: number };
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
  /** The id that the message being typed will have. */
  messageId: string;
}

/** One member's own standing in one conversation. Other people's messages do not change it. */
export interface Membership {
  id: string;
  userId: string;
  conversationId: string;
  muted: boolean;
  /** Their read mark, or when they joined: earlier messages never count as unread. */
  readAt: number;
  /** No message up to this number is unread. */
  readNumber?: number;
  /** Later ones that are not unread either, such as their own. */
  alsoRead?: number[];
}

export const membershipsOf = companyCollection<Membership>('inbox');

export function membershipId(conversationId: string, userId: string): string {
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
export const reactionsOf = conversationCollection<Reaction>('reactions');
export const tasksOf = conversationCollection<Task>('tasks');
export const readMarksOf = conversationCollection<ReadMark>('readMarks');
export const typingMarksOf = conversationCollection<TypingMark>('typingMarks');
