// ─── Seed: writes messages and tasks as their authors would ──────────────────

import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { withFiles } from '#domain/chat/sharedFiles';
import {
  messagesOf,
  placeOf,
  reactionId,
  reactionsOf,
  readMarksOf,
  tasksOf,
  type Conversation,
  type Message,
  type Reaction,
  type ReactionEmoji,
  type Task,
} from '#domain/model/chat';
import { database, refTo, requireRow } from '#functions/src/core/database';

type Destination = Pick<Conversation, 'id' | 'companyId'>;
type MessageDetails = Partial<Message> & Pick<Message, 'senderId' | 'text'>;

function storedTime(instant: number | undefined): Timestamp | FieldValue {
  return instant ? Timestamp.fromMillis(instant) : FieldValue.serverTimestamp();
}

export function storedMessage(
  { id: conversationId }: Destination,
  { sentAt, files = [], ...details }: MessageDetails,
): { id: string } & Record<string, unknown> {
  const defaults = { id: randomUUID(), conversationId, mentions: [], editedAt: null };
  return { ...defaults, ...withFiles(files), ...details, sentAt: storedTime(sentAt) };
}

export async function putMessages(
  conversation: Destination,
  messages: MessageDetails[],
): Promise<void> {
  const collection = database.collection(messagesOf(placeOf(conversation)).path);
  const batch = database.batch();
  for (const details of messages) {
    const message = storedMessage(conversation, details);
    batch.set(collection.doc(message.id), message);
  }
  await batch.commit();
}

export async function putMessage(
  conversation: Destination,
  details: MessageDetails,
): Promise<Message> {
  const id = randomUUID();
  await putMessages(conversation, [{ ...details, id }]);
  return requireRow('message', messagesOf(placeOf(conversation)), id);
}

export async function putTask(
  conversation: Destination,
  { createdAt, files = [], ...details }: Partial<Task> & Pick<Task, 'authorId' | 'title'>,
): Promise<Task> {
  const tasks = tasksOf(placeOf(conversation));
  const id = randomUUID();
  const defaults = {
    id,
    conversationId: conversation.id,
    assigneeId: null,
    due: null,
    done: false,
  };
  await database
    .doc(`${tasks.path}/${id}`)
    .set({ ...defaults, ...withFiles(files), ...details, createdAt: storedTime(createdAt) });
  return requireRow('task', tasks, id);
}

export async function putReadMark(
  conversation: Destination,
  userId: string,
  readAt: number,
): Promise<void> {
  await refTo(readMarksOf(placeOf(conversation)), userId).set({ id: userId, readAt });
}

export async function putReaction(
  conversation: Destination,
  messageId: string,
  userId: string,
  emoji: ReactionEmoji,
): Promise<DocumentReference<Reaction>> {
  const stored = refTo(reactionsOf(placeOf(conversation)), reactionId(messageId, userId));
  await stored.set({ id: stored.id, messageId, userId, emoji });
  return stored;
}
