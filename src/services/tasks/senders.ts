// ─── Send queue: tasks ───────────────────────────────────────────────────────

import { serverTimestamp } from 'firebase/firestore';

import { gistOf } from '#domain/chat/previews';
import { withFiles } from '#domain/chat/sharedFiles';
import {
  conversationsOf,
  tasksOf,
  type SharedFile,
  type Task,
  type TaskDetails,
} from '#domain/model/chat';
import type { Envelope } from '../chat/chat';
import { createOnce } from '../chat/createOnce';
import { flagEntry } from '../chat/inboxChanges';
import type { WithLocalFiles } from '../chat/thread';
import { releaseFiles, uploadAll } from '../chat/uploads';
import { changeDocument, fetchDocument, removeDocument } from '../data/documents';
import { createRow, patchRow, removeRow, type RowChange } from '../data/rowChanges';
import type { LocalFile } from '../media/localFiles';
import type { OperationChanges } from '../sendQueue/operationChanges';
import type { ItemContext, Sender } from '../sendQueue/sender';
import { perform } from '../server';
import { mergeTaskEdit, type TaskContent } from './mergeTaskEdit';

type SavedTask = Envelope & { details: TaskDetails; files: LocalFile[]; keptFiles: SharedFile[] };

function fieldsOf({ details, keptFiles, files }: SavedTask): Partial<Task & WithLocalFiles> {
  return { ...details, files: keptFiles, localFiles: files };
}

function flagConversation(saved: SavedTask, item: ItemContext): RowChange[] {
  const { place, details } = saved;
  const flags = flagEntry(saved, gistOf({ text: details.title, files: [] }), item);
  if (!details.assigneeId) return flags;

  const listEdit = { field: 'assigneeIds', value: details.assigneeId, included: true };
  return [
    ...flags,
    patchRow(conversationsOf(place.companyId), place.conversationId, {}, { listEdit }),
  ];
}

const task: Sender<SavedTask> = {
  send(saved, delivery) {
    const { place, userId, details, files, keptFiles } = saved;
    const fields = { ...details, authorId: userId, done: false, createdAt: serverTimestamp() };
    return createOnce(
      { collection: tasksOf(place), envelope: saved, files, keptFiles, fields },
      delivery,
    );
  },

  changes: (saved, item) => [
    createRow(tasksOf(saved.place), {
      ...fieldsOf(saved),
      id: item.id,
      conversationId: saved.place.conversationId,
      authorId: saved.userId,
      done: false,
      createdAt: item.queuedAt,
    }),
    ...flagConversation(saved, item),
  ],
};

interface TaskEdit extends SavedTask {
  taskId: string;
  /** The task as its editor found it. An edit that an earlier version queued lacks it. */
  from?: TaskContent;
}

// Only its author may write a task, so anyone else asks the server.

function writeEdit(stored: Task, edit: TaskEdit, uploaded: SharedFile[]): Promise<void> {
  const { place, taskId, from = stored } = edit;
  const edited = { ...edit.details, files: [...edit.keptFiles, ...uploaded] };
  const { files, ...details } = mergeTaskEdit(stored, from, edited);
  return stored.authorId === edit.userId
    ? changeDocument(tasksOf(place), taskId, { ...details, ...withFiles(files) })
    : perform('editTask', { conversationId: place.conversationId, taskId, details, files });
}

const taskEdit: Sender<TaskEdit> = {
  async send(edit, delivery) {
    const uploaded = await uploadAll(edit, edit.files, delivery);
    // Read after the uploads, since they can take minutes.
    const stored = await fetchDocument(tasksOf(edit.place), edit.taskId);
    if (delivery.signal.aborted) return;
    if (stored) await writeEdit(stored, edit, uploaded);
    await releaseFiles(edit, edit.files, delivery);
  },

  changes: (edit, item) => [
    patchRow(tasksOf(edit.place), edit.taskId, fieldsOf(edit)),
    ...flagConversation(edit, item),
  ],
};

const taskDeletion: Sender<Envelope & { taskId: string }> = {
  async send({ place, userId, taskId }) {
    const stored = await fetchDocument(tasksOf(place), taskId);
    if (!stored) return;
    await (stored.authorId === userId
      ? removeDocument(tasksOf(place), taskId)
      : perform('deleteTask', { conversationId: place.conversationId, taskId }));
  },

  changes: ({ place, taskId }) => [removeRow(tasksOf(place), taskId)],
};

export const taskSenders = { task, taskEdit, taskDeletion };

export const taskOperationChanges: OperationChanges = {
  setTaskDone: ({ conversationId, taskId, done }, { account }) => [
    patchRow(tasksOf({ companyId: account.company.id, conversationId }), taskId, { done }),
  ],
};
