// ─── Server: changing a task whose author has left ───────────────────────────

import type { InputOf } from '#domain/api/catalogue';
import { memberName } from '#domain/chat/conversations';
import { withFiles } from '#domain/chat/sharedFiles';
import { mayChangeTask } from '#domain/chat/taskRights';
import { placeOf, tasksOf, type Conversation, type Task } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { findRow, refTo, requireRow } from '../core/database';
import { requireMembership } from './membership';

function requireRightToChange(caller: User, task: Task, conversation: Conversation): void {
  if (mayChangeTask(caller.id, task, conversation)) return;
  const author = memberName(conversation, task.authorId);
  throw new Refusal('permission-denied', `Only ${author}, who added this task, can change it.`);
}

export async function editTask(
  { conversationId, taskId, details, files }: InputOf<'editTask'>,
  caller: User,
): Promise<void> {
  const conversation = await requireMembership(caller, conversationId);
  const tasks = tasksOf(placeOf(conversation));
  requireRightToChange(caller, await requireRow('task', tasks, taskId), conversation);
  const memberEdit = { userId: caller.id, at: Date.now() };
  await refTo(tasks, taskId).update({ ...details, ...withFiles(files), memberEdit });
}

/** Deleting twice, as after a lost reply, is no error. */
export async function deleteTask(
  { conversationId, taskId }: InputOf<'deleteTask'>,
  caller: User,
): Promise<void> {
  const conversation = await requireMembership(caller, conversationId);
  const tasks = tasksOf(placeOf(conversation));
  const task = await findRow(tasks, taskId);
  if (!task) return;
  requireRightToChange(caller, task, conversation);
  await refTo(tasks, taskId).delete();
}
