// ─── Server: notes on a conversation who has open tasks in it ────────────────

import { FieldValue } from 'firebase-admin/firestore';

import { conversationsOf, type ConversationPlace, type Task } from '#domain/model/chat';
import { tasksGivenTo } from '#domain/queries/chatContent';
import { database, findRow, findRows, refTo } from '../core/database';

async function noteAssignee(place: ConversationPlace, userId: string): Promise<void> {
  const conversations = conversationsOf(place.companyId);
  await database.runTransaction(async (transaction) => {
    const [first] = await findRows(tasksGivenTo(place, userId), 1, transaction);
    const conversation = await findRow(conversations, place.conversationId, transaction);
    const hasOpenTask = first?.done === false;
    const isNoted = conversation?.assigneeIds?.includes(userId) ?? false;
    if (!conversation || hasOpenTask === isNoted) return;

    const assigneeIds = hasOpenTask
      ? FieldValue.arrayUnion(userId)
      : FieldValue.arrayRemove(userId);
    transaction.update(refTo(conversations, conversation.id), { assigneeIds });
  });
}

/** Looks again at whoever has, or had, one of these tasks. */
export async function noteAssignees(
  place: ConversationPlace,
  tasks: (Task | undefined)[],
): Promise<void> {
  const userIds = new Set(tasks.flatMap((task) => task?.assigneeId ?? []));
  for (const userId of userIds) await noteAssignee(place, userId);
}
