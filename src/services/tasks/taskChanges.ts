// ─── Service: saving, ticking and deleting tasks ─────────────────────────────

import type { TaskDetails } from '#domain/model/chat';
import { envelopeOf, type Chat } from '../chat/chat';
import type { ShownFile } from '../chat/thread';
import { enqueue } from '../sendQueue/sendQueue';

const ADDED = { done: 'Task added', waiting: 'Task not added yet' };

function laneOf({ conversation }: Chat): { lane: string } {
  return { lane: `tasks:${conversation.id}` };
}

/** Without a `taskId` it adds a task. */
export function saveTask(
  chat: Chat,
  { files, ...details }: TaskDetails & { files: ShownFile[] },
  taskId?: string,
): Promise<void> {
  const task = {
    ...envelopeOf(chat),
    details,
    files: files.filter((file) => 'id' in file),
    keptFiles: files.filter((file) => 'key' in file),
  };
  const placement = { ...laneOf(chat), keepIfFailed: true };
  return taskId
    ? enqueue('taskEdit', { ...task, taskId }, placement)
    : enqueue('task', task, { ...placement, receipt: ADDED });
}

export function setTaskDone(chat: Chat, taskId: string, done: boolean): Promise<void> {
  const input = { conversationId: chat.conversation.id, taskId, done };
  return enqueue('operation', { name: 'setTaskDone', input }, laneOf(chat));
}

export function deleteTask(chat: Chat, taskId: string): Promise<void> {
  const receipt = { waiting: 'Task not deleted yet' };
  return enqueue('taskDeletion', { ...envelopeOf(chat), taskId }, { ...laneOf(chat), receipt });
}
