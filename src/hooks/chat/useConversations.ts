// ─── Hook: the conversations that the user is in, most recent first ──────────

import type { Conversation } from '#domain/model/chat';
import { conversationsByActivity } from '#domain/queries/chat';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useMoreWhile } from '../data/useMoreWhile';

/** The badge adds up the first page, which is enough to take it past "99+". */
export const INBOX_PAGE_SIZE = 100;

function lists({ rows }: LiveRows<Conversation>, conversationId: string): boolean {
  return rows.some(({ id }) => id === conversationId);
}

/** It reads on until it has every one of `soughtIds`, or has reached its end. */
export function useConversations(soughtIds: string[] = []): LiveRows<Conversation> {
  const { company, user } = useAccount();
  const conversations = useLiveList(conversationsByActivity(company.id, user.id), INBOX_PAGE_SIZE);
  useMoreWhile(conversations, !soughtIds.every((id) => lists(conversations, id)));
  return conversations;
}

/** True only once the whole list is known, and lacks it. */
export function isOutside(conversations: LiveRows<Conversation>, conversationId: string): boolean {
  const { loading, failure, hasMore } = conversations;
  return !loading && !failure && !hasMore && !lists(conversations, conversationId);
}
