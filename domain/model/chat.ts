// ─── Model: Conversation, Message and Task ───────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { idField, instantField, mediaKeyField, nameField } from './fields';

export const MAX_MESSAGE_LENGTH = 4000;

export const conversationSchema = z.object({
  id: idField,
  companyId: idField,
  kind: z.enum(['direct', 'team']),
  name: nameField.nullable(),
  memberIds: z.array(idField),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationsOf = companyCollection<Conversation>('conversations');

export const messageSchema = z.object({
  id: idField,
  conversationId: idField,
  senderId: idField,
  text: z.string().max(MAX_MESSAGE_LENGTH),
  mentions: z.array(z.object({ type: z.enum(['user', 'team']), id: idField })),
  attachmentKeys: z.array(mediaKeyField),
  sentAt: instantField,
  editedAt: instantField.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const taskSchema = z.object({
  id: idField,
  conversationId: idField,
  authorId: idField,
  title: z.string().trim().min(1, 'Enter a title.').max(200, 'Use at most 200 characters.'),
  assigneeId: idField.nullable(),
  due: z.iso.date().nullable(),
  done: z.boolean(),
  attachmentKeys: z.array(mediaKeyField),
});
export type Task = z.infer<typeof taskSchema>;
