// ─── Hook: how far the user has read in each conversation ────────────────────

import { membershipsOfUser } from '#domain/queries/chat';
import { useAccount } from '../../context/AccountContext';
import { useChat } from '../../context/ChatContext';
import type { LocalMembership } from '../../services/chat/inboxChanges';
import type { LiveRow } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useMoreWhile } from '../data/useMoreWhile';
import { INBOX_PAGE_SIZE } from './useConversations';

/** It reads on until it has those of all these conversations. */
export function useMemberships(conversationIds: string[]): LiveRows<LocalMembership> {
  const { company, user } = useAccount();
  const memberships = useLiveList(membershipsOfUser(company.id, user.id), INBOX_PAGE_SIZE);
  const found = new Set(memberships.rows.map(({ conversationId }) => conversationId));
  useMoreWhile(memberships, !conversationIds.every((id) => found.has(id)));
  return memberships;
}

/** In the open conversation. */
export function useMembership(): LiveRow<LocalMembership> {
  const { id } = useChat().conversation;
  const { rows, ...status } = useMemberships([id]);
  return { ...status, row: rows.find(({ conversationId }) => conversationId === id) ?? null };
}
