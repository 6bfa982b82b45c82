// ─── Server: the line in a chat that says a task was given ───────────────────

import { FieldValue, type Timestamp } from 'firebase-admin/firestore';

import { withFiles } from '#domain/chat/sharedFiles';
import {
  messagesOf,
  tasksOf,
  type ConversationPlace,
  type Message,
  type Task,
} from '#domain/model/chat';
import { linesAboutTask } from '#domain/queries/chat';
import { createOnce } from '../core/createOnce';
import { findRow } from '../core/database';
import { eraseAll } from '../media/purge';

interface TaskChange {
  before: Task | undefined;
  after: Task;
  /** Names the line, so that a repeated trigger adds no second one. */
  changedAt: Timestamp;
}

function giverOf({ before, after: { memberEdit, authorId } }: TaskChange): string {
  return memberEdit && memberEdit.at !== before?.memberEdit?.at ? memberEdit.userId : authorId;
}

export function removeTaskLines(place: ConversationPlace, taskId: string): Promise<void> {
  return eraseAll(linesAboutTask(place, taskId));
}

/** The line is a message, so the badge and the alert follow from it. */
export async function addLineIfGiven(place: ConversationPlace, change: TaskChange): Promise<void> {
  const { id: taskId, assigneeId, title } = change.after;
  const senderId = giverOf(change);
  if (!assigneeId || assigneeId === change.before?.assigneeId || assigneeId === senderId) return;

  const line = {
    id: `${taskId}-${change.changedAt.valueOf()}`,
    conversationId: place.conversationId,
    senderId,
    taskId,
    assigneeId,
    text: title,
    mentions: [],
    ...withFiles([]),
    sentAt: FieldValue.serverTimestamp(),
    editedAt: null,
  };
  await createOnce<Omit<Message, 'sentAt'>>(messagesOf(place), line);
  // The trigger for the task's deletion may have run before this one.
  if (!(await findRow(tasksOf(place), taskId))) await removeTaskLines(place, taskId);
}
