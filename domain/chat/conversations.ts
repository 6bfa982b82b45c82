// ─── Domain: who a conversation is with, and what to call it ─────────────────

import type { Conversation } from '../model/chat';

const PAIR_SEPARATOR = '_';

/** Both people work out the same id, offline too. The rules read the pair back from it. */
export function directChatId(oneUserId: string, otherUserId: string): string {
  return [oneUserId, otherUserId].sort().join(PAIR_SEPARATOR);
}

/** The other person in a direct chat. Undefined for a team, and for other people's chats. */
export function partnerIn(conversationId: string, userId: string): string | undefined {
  const partnerId = conversationId.split(PAIR_SEPARATOR).find((id) => id !== userId);
  return partnerId && directChatId(userId, partnerId) === conversationId ? partnerId : undefined;
}

export function memberName(
  { memberNames }: Pick<Conversation, 'memberNames'>,
  userId: string,
): string {
  const name: unknown = memberNames[userId];
  return typeof name === 'string' ? name : 'A colleague';
}

export function nameFor(readerId: string, conversation: Conversation, userId: string): string {
  return userId === readerId ? 'You' : memberName(conversation, userId);
}

export function conversationTitle(conversation: Conversation, readerId: string): string {
  return conversation.name ?? memberName(conversation, partnerIn(conversation.id, readerId) ?? '');
}

export function firstNameOf(name: string): string {
  return name.split(/\s/)[0] ?? name;
}
