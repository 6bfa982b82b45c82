// ─── Model: Conversation, Message, Task and their marks ──────────────────────

import { z } from 'zod';

import { companyCollection, type Collection } from '../collection';
import { idField, instantField, mediaKeyField, nameField } from './fields';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MENTIONS = 50;
export const MAX_SHARED_FILES = 10;
export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TEAM_MEMBERS = 250;

export const conversationSchema = z.object({
  id: idField,
  companyId: idField,
  kind: z.enum(['direct', 'team']),
  name: nameField.nullable(),
  memberIds: z.array(idField),
  /** By user id. Those who have left stay here, so that their messages keep a name. */
  memberNames: z.record(idField, nameField),
});
export type Conversation = z.infer<typeof conversationSchema>;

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

export const mentionSchema = z.object({
  type: z.enum(['user', 'team']),
  id: idField,
  /** How the text spells it, so that the link outlives a change of name. */
  handle: z.string(),
});
export type Mention = z.infer<typeof mentionSchema>;

export const sharedFileSchema = z.object({
  key: mediaKeyField,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number().nonnegative(),
  width: z.number().nullable(),
  height: z.number().nullable(),
});
export type SharedFile = z.infer<typeof sharedFileSchema>;

const withFilesSchema = z.object({
  attachmentKeys: z.array(mediaKeyField),
  /** What a preview needs, so that showing one costs no further read. */
  files: z.array(sharedFileSchema),
});
export type WithFiles = z.infer<typeof withFilesSchema>;

export const messageSchema = withFilesSchema.extend({
  id: idField,
  conversationId: idField,
  senderId: idField,
  text: z.string().max(MAX_MESSAGE_LENGTH),
  mentions: z.array(mentionSchema),
  sentAt: instantField,
  editedAt: instantField.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const taskDetailsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Enter a title.')
    .max(MAX_TASK_TITLE_LENGTH, `Use at most ${MAX_TASK_TITLE_LENGTH} characters.`),
  assigneeId: idField.nullable(),
  due: z.iso.date('Enter a real date.').nullable(),
});
export type TaskDetails = z.infer<typeof taskDetailsSchema>;

export const taskSchema = withFilesSchema.extend({
  ...taskDetailsSchema.shape,
  id: idField,
  conversationId: idField,
  authorId: idField,
  done: z.boolean(),
  createdAt: instantField,
});
export type Task = z.infer<typeof taskSchema>;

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
