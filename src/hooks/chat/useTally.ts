// ─── Hook: what the server has counted in the open conversation ──────────────

import { conversationsOf, type Tally } from '#domain/model/chat';
import { useChat } from '../../context/ChatContext';
import { useConversations } from './useConversations';
import { useListedRow } from './useListedRow';

export function useTally(): Tally {
  const { companyId, conversationId } = useChat().place;
  return (
    useListedRow(useConversations().rows, conversationsOf(companyId), conversationId).row ?? {}
  );
}
