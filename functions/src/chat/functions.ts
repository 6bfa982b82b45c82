// ─── Functions: what follows a message, a read mark or a task ────────────────

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Message, Task } from '#domain/model/chat';
import { rowOf } from '../core/database';
import { announceAssignment, announceMessage } from './announce';
import { removeDroppedFiles } from './droppedFiles';
import { refreshInbox } from './inbox';

const CONVERSATION = 'companies/{companyId}/conversations/{conversationId}';

function rowIn<Row>(snapshot: DocumentSnapshot | undefined): Row | undefined {
  return snapshot?.exists ? rowOf<Row>(snapshot) : undefined;
}

export const messageWritten = onDocumentWritten(
  { document: `${CONVERSATION}/messages/{messageId}`, retry: true },
  async ({ params: place, data }) => {
    const before = rowIn<Message>(data?.before);
    const after = rowIn<Message>(data?.after);
    await Promise.all([
      refreshInbox(place, { changedAt: data?.after.updateTime }),
      after && !before && announceMessage(place, after),
      removeDroppedFiles(place, before, after),
    ]);
  },
);

export const readMarkWritten = onDocumentWritten(
  { document: `${CONVERSATION}/readMarks/{userId}`, retry: true },
  ({ params: { userId, ...place }, data }) =>
    refreshInbox(place, { userId, changedAt: data?.after.updateTime }),
);

export const taskWritten = onDocumentWritten(
  { document: `${CONVERSATION}/tasks/{taskId}`, retry: true },
  async ({ params: place, data }) => {
    const before = rowIn<Task>(data?.before);
    const after = rowIn<Task>(data?.after);
    await Promise.all([
      after && after.assigneeId !== before?.assigneeId && announceAssignment(place, after),
      removeDroppedFiles(place, before, after),
    ]);
  },
);
