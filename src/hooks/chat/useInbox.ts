// ─── Hook: the conversation list, with its unread counts ─────────────────────

import { useMemo } from 'react';

import { inboxEntries, type ShownEntry } from '../../services/chat/inboxEntries';
import type { LiveRows } from '../data/useLiveList';
import { useConversations } from './useConversations';
import { useMemberships } from './useMemberships';

export function useInbox(): LiveRows<ShownEntry> {
  const conversations = useConversations();
  const memberships = useMemberships(conversations.rows.map(({ id }) => id));
  return useMemo(() => {
    const { failure, retry } = memberships.failure ? memberships : conversations;
    return {
      ...conversations,
      rows: inboxEntries(conversations.rows, memberships.rows),
      loading: conversations.loading || memberships.loading,
      failure,
      retry,
    };
  }, [conversations, memberships]);
}
