// ─── Server: pushes for new messages and assigned tasks ──────────────────────

import { millisecondsInDay } from 'date-fns/constants';

import { memberName } from '#domain/chat/conversations';
import { mentionsIn } from '#domain/chat/mentions';
import { audiencesFor } from '#domain/chat/messageAlerts';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import {
  conversationsOf,
  MAX_TEAM_MEMBERS,
  messagesOf,
  type Conversation,
  type ConversationPlace,
  type Mention,
  type Message,
  type Task,
} from '#domain/model/chat';
import type { Alert } from '#domain/push';
import { mutedEntriesOf } from '#domain/queries/chat';
import { findRow, findRows } from '../core/database';
import { sendAlert, sendAlerts } from '../push/send';

async function teamsAmong(companyId: string, mentions: Mention[]): Promise<Conversation[]> {
  const teamIds = mentions.filter(({ type }) => type === 'team').map(({ id }) => id);
  const found = await Promise.all(teamIds.map((id) => findRow(conversationsOf(companyId), id)));
  return found.flatMap((conversation) => (conversation?.kind === 'team' ? conversation : []));
}

/** A trigger can run late, so what has since been deleted or gone stale is not announced. */
export async function announceMessage(
  place: ConversationPlace,
  { id, sentAt }: Pick<Message, 'id' | 'sentAt'>,
): Promise<void> {
  if (Date.now() - sentAt > millisecondsInDay) return;
  const [stored, conversation, mutedEntries] = await Promise.all([
    findRow(messagesOf(place), id),
    findRow(conversationsOf(place.companyId), place.conversationId),
    findRows(mutedEntriesOf(place), MAX_TEAM_MEMBERS),
  ]);
  if (!stored || !conversation) return;

  const written = wellFormedMessage(stored);
  const message = { ...written, mentions: mentionsIn(written.text, written.mentions) };
  const audiences = audiencesFor(message, {
    conversation,
    mentionedTeams: await teamsAmong(place.companyId, message.mentions),
    mutedBy: mutedEntries.map(({ userId }) => userId),
  });
  await sendAlerts(audiences, `message:${conversation.id}:${id}`);
}

export async function announceAssignment(place: ConversationPlace, task: Task): Promise<void> {
  const { assigneeId, authorId } = task;
  if (!assigneeId || assigneeId === authorId) return;
  const conversation = await findRow(conversationsOf(place.companyId), place.conversationId);
  if (!conversation?.memberIds.includes(assigneeId)) return;

  const alert: Alert = {
    title: `${memberName(conversation, authorId)} gave you a task`,
    body: task.title,
    target: { opens: 'conversation', conversationId: conversation.id },
  };
  await sendAlert(
    [assigneeId],
    'mention',
    alert,
    `task:${conversation.id}:${task.id}:${assigneeId}`,
  );
}
