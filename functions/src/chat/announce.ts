// ─── Server: pushes for new messages, and for mentions added later ───────────

import { millisecondsInDay } from 'date-fns/constants';

import { mentionsIn } from '#domain/chat/mentions';
import { audiencesFor, audiencesForEdit } from '#domain/chat/messageAlerts';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import {
  conversationsOf,
  MAX_TEAM_MEMBERS,
  messagesOf,
  type Conversation,
  type ConversationPlace,
  type Mention,
  type Message,
} from '#domain/model/chat';
import { membersWhoMuted } from '#domain/queries/chat';
import { findRow, findRows } from '../core/database';
import { sendAlerts } from '../push/send';

async function teamsAmong(companyId: string, mentions: Mention[]): Promise<Conversation[]> {
  const teamIds = new Set(mentions.filter(({ type }) => type === 'team').map(({ id }) => id));
  const found = await Promise.all(
    [...teamIds].map((id) => findRow(conversationsOf(companyId), id)),
  );
  return found.flatMap((conversation) => (conversation?.kind === 'team' ? conversation : []));
}

/** A mention that the text does not spell is none. */
function asWritten(stored: Message): Message {
  const message = wellFormedMessage(stored);
  return { ...message, mentions: mentionsIn(message.text, message.mentions) };
}

/**
 * With `before`, it is an edit. A trigger can run late, so what has since been deleted, reworded
 * or gone stale is not announced.
 */
export async function announceMessage(
  place: ConversationPlace,
  { id, sentAt, editedAt, mentions }: Message,
  before?: Message,
): Promise<void> {
  if (Date.now() - (editedAt ?? sentAt) > millisecondsInDay) return;
  const [stored, conversation, muters] = await Promise.all([
    findRow(messagesOf(place), id),
    findRow(conversationsOf(place.companyId), place.conversationId),
    before ? [] : findRows(membersWhoMuted(place), MAX_TEAM_MEMBERS),
  ]);
  if (!stored || !conversation) return;

  const message = asWritten({ ...stored, mentions });
  const earlier = before && asWritten(before);
  const circumstances = {
    conversation,
    teams: await teamsAmong(place.companyId, [...message.mentions, ...(earlier?.mentions ?? [])]),
    mutedBy: muters.map(({ userId }) => userId),
  };
  const onceKey = `message:${conversation.id}:${id}`;
  if (!earlier) return sendAlerts(audiencesFor(message, circumstances), onceKey);
  await sendAlerts(audiencesForEdit(earlier, message, circumstances), `${onceKey}:${editedAt}`);
}
