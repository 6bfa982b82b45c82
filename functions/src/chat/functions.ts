// ─── Functions: what follows a message, a read mark or a task ────────────────

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Message, Reaction, ReadMark, Task } from '#domain/model/chat';
import { reactionsTo } from '#domain/queries/chatContent';
import { rowOf } from '../core/database';
import { eraseAll } from '../media/purge';
import { announceMessage } from './announce';
import { noteAssignees } from './assignees';
import { releaseDroppedFiles } from './droppedFiles';
import { keepIndexed } from './indexing';
import { rewriteQuotes, writeQuotes } from './quotes';
import { copyReaction } from './reactions';
import { applyReadMark } from './readMarks';
import { updateTally } from './tally';
import { addLineIfGiven, removeTaskLines } from './taskLines';

const CONVERSATION = 'companies/{companyId}/conversations/{conversationId}';

function rowIn<Row>(snapshot: DocumentSnapshot | undefined): Row | undefined {
  return snapshot?.exists ? rowOf<Row>(snapshot) : undefined;
}

/** False for what the server adds to a message, such as its number. */
function isEdit(before: Message, after: Message): boolean {
  return before.editedAt !== after.editedAt;
}

export const messageWritten = onDocumentWritten(
  { document: `${CONVERSATION}/messages/{messageId}`, retry: true },
  async ({ params: place, data }) => {
    const before = rowIn<Message>(data?.before);
    const after = rowIn<Message>(data?.after);
    if (before && after) await keepIndexed(place, after);
    if (before && after && !isEdit(before, after)) return;

    const deletedNumber = after ? undefined : before?.number;
    await Promise.all([
      updateTally(place, before ? { reworded: true, deletedNumber } : { arrivedId: after?.id }),
      after && announceMessage(place, after, before),
      releaseDroppedFiles(place, before, after),
      before && rewriteQuotes(place, before.id),
      !before && after?.replyToId && writeQuotes(place, after.replyToId, [after.id]),
      before && !after && eraseAll(reactionsTo(place, before.id)),
    ]);
  },
);

export const reactionWritten = onDocumentWritten(
  { document: `${CONVERSATION}/reactions/{reactionId}`, retry: true },
  async ({ params: place, data }) => {
    const reaction = rowIn<Reaction>(data?.after) ?? rowIn<Reaction>(data?.before);
    if (reaction) await copyReaction(place, reaction);
  },
);

export const readMarkWritten = onDocumentWritten(
  { document: `${CONVERSATION}/readMarks/{userId}`, retry: true },
  async ({ params: place, data }) => {
    const mark = rowIn<ReadMark>(data?.after);
    if (mark) await applyReadMark(place, mark);
  },
);

export const taskWritten = onDocumentWritten(
  { document: `${CONVERSATION}/tasks/{taskId}`, retry: true },
  async ({ params: { taskId, ...place }, data }) => {
    const before = rowIn<Task>(data?.before);
    const after = rowIn<Task>(data?.after);
    const changedAt = data?.after.updateTime;
    await Promise.all([
      after && changedAt
        ? addLineIfGiven(place, { before, after, changedAt })
        : removeTaskLines(place, taskId),
      noteAssignees(place, [before, after]),
      releaseDroppedFiles(place, before, after),
    ]);
  },
);
