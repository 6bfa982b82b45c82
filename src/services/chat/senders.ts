// ─── Service: how queued messages, marks and tasks go out ────────────────────

import { serverTimestamp } from 'firebase/firestore';

import { withFiles } from '#domain/chat/sharedFiles';
import {
  messagesOf,
  readMarksOf,
  tasksOf,
  type Mention,
  type SharedFile,
  type TaskDetails,
} from '#domain/model/chat';
import { isPassingFailure, unreachable } from '../../utils/failure';
import { deferred } from '../../utils/onDemand';
import { changeDocument, fetchDocument, putDocument, removeDocument } from '../data/documents';
import type { LocalFile } from '../media/localFiles';
import type { Delivery, Sender } from '../sendQueue/sender';
import type { Envelope } from './chat';
import { createOnce } from './createOnce';
import { stopTyping } from './typing';
import { releaseFiles, uploadAll } from './uploads';

type Wording = Envelope & { text: string; mentions: Mention[] };
type NewTask = Envelope & { details: TaskDetails; files: LocalFile[]; keptFiles: SharedFile[] };

const loadMentions = deferred(() => import('../../later/parts'));

async function mentionsOf({ place, text, mentions }: Wording): Promise<Mention[]> {
  if (!/[@#]/.test(text)) return [];
  const { resolveMentions } = await loadMentions().catch(() => Promise.reject(unreachable()));
  return resolveMentions(place.companyId, text, mentions);
}

async function sendMessage(
  message: Wording & { files: LocalFile[] },
  delivery: Delivery,
): Promise<void> {
  const { place, text, files } = message;
  const mentions = await mentionsOf(message);
  const fields = {
    senderId: message.userId,
    text,
    mentions,
    sentAt: serverTimestamp(),
    editedAt: null,
  };
  await createOnce({ collection: messagesOf(place), envelope: message, files, fields }, delivery);
  // Only now, since writes go out in order and the message would wait for this one.
  stopTyping(message);
}

async function sendMessageEdit(edit: Wording & { messageId: string }): Promise<void> {
  const { place, messageId, text } = edit;
  const changes = { text, mentions: await mentionsOf(edit), editedAt: serverTimestamp() };
  try {
    await changeDocument(messagesOf(place), messageId, changes);
  } catch (error) {
    // Deleted on another device, it leaves nothing to edit.
    if (await fetchDocument(messagesOf(place), messageId)) throw error;
  }
}

function sendMessageDeletion(deletion: Envelope & { messageId: string }): Promise<void> {
  return removeDocument(messagesOf(deletion.place), deletion.messageId);
}

async function sendReadMark({
  place,
  userId,
  readAt,
}: Envelope & { readAt: number }): Promise<void> {
  try {
    await putDocument(readMarksOf(place), { id: userId, readAt });
  } catch (error) {
    // A refusal means that another device has read further, or that the user has left.
    if (isPassingFailure(error)) throw error;
  }
}

function sendTask(task: NewTask, delivery: Delivery): Promise<void> {
  const { place, files, keptFiles } = task;
  const fields = {
    ...task.details,
    authorId: task.userId,
    done: false,
    createdAt: serverTimestamp(),
  };
  return createOnce(
    { collection: tasksOf(place), envelope: task, files, keptFiles, fields },
    delivery,
  );
}

async function sendTaskEdit(edit: NewTask & { taskId: string }, delivery: Delivery): Promise<void> {
  const tasks = tasksOf(edit.place);
  if (await fetchDocument(tasks, edit.taskId)) {
    const files = [...edit.keptFiles, ...(await uploadAll(edit, edit.files, delivery))];
    if (delivery.signal.aborted) return;
    await changeDocument(tasks, edit.taskId, { ...edit.details, ...withFiles(files) });
  }
  await releaseFiles(edit, edit.files, delivery);
}

function sendTaskDeletion(deletion: Envelope & { taskId: string }): Promise<void> {
  return removeDocument(tasksOf(deletion.place), deletion.taskId);
}

export const chatSenders = {
  message: sendMessage,
  messageEdit: sendMessageEdit,
  messageDeletion: sendMessageDeletion,
  readMark: sendReadMark,
  task: sendTask,
  taskEdit: sendTaskEdit,
  taskDeletion: sendTaskDeletion,
} satisfies Record<string, Sender>;
