// ─── Service: saving, ticking and deleting tasks ─────────────────────────────

import type { TaskDetails } from '#domain/model/chat';
import { envelopeOf, type Chat } from '../chat/chat';
import type { ShownFile } from '../chat/thread';
import { enqueue } from '../sendQueue/sendQueue';

const ADDED = { done: 'Task added', waiting: 'Task not added yet' };

function laneOf({ conversation }: Chat): { lane: string } {
  return { lane: `tasks:${conversation.id}` };
}

type ShownContent = TaskDetails & { files: ShownFile[] };

/** `original` is the task as its editor found it. Without one, a task is added. */
export function saveTask(
  chat: Chat,
  { files, ...details }: ShownContent,
  original?: ShownContent & { taskId: string },
): Promise<void> {
  const task = {
    ...envelopeOf(chat),
    details,
    files: files.filter((file) => 'id' in file),
    keptFiles: files.filter((file) => 'key' in file),
  };
  const placement = { ...laneOf(chat), keepIfFailed: true };
  if (!original) return enqueue('task', task, { ...placement, receipt: ADDED });

  const { taskId, ...found } = original;
  const from = { ...found, files: found.files.filter((file) => 'key' in file) };
  return enqueue('taskEdit', { ...task, taskId, from }, placement);
}

export function setTaskDone(chat: Chat, taskId: string, done: boolean): Promise<void> {
  const input = { conversationId: chat.conversation.id, taskId, done };
  return enqueue('operation', { name: 'setTaskDone', input }, laneOf(chat));
}

export function deleteTask(chat: Chat, taskId: string): Promise<void> {
  const receipt = { waiting: 'Task not deleted yet' };
  return enqueue('taskDeletion', { ...envelopeOf(chat), taskId }, { ...laneOf(chat), receipt });
}
