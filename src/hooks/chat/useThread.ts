// ─── Hook: the rows of a conversation, oldest first ──────────────────────────

import { useMemo } from 'react';

import { useChat } from '../../context/ChatContext';
import { threadRows, type ThreadRow } from '../../services/chat/thread';
import type { LiveRows } from '../data/useLiveList';
import { useMessages } from './useMessages';
import { useQueuedIn } from './useQueuedIn';

export function useThread(): LiveRows<ThreadRow> {
  const { conversationId } = useChat().place;
  const stored = useMessages();
  const messages = useQueuedIn(conversationId, 'message');
  const edits = useQueuedIn(conversationId, 'messageEdit');
  const deletions = useQueuedIn(conversationId, 'messageDeletion');

  return useMemo(() => {
    const rows = threadRows(stored.rows, { messages, edits, deletions });
    // A row's height depends on the one before it, so the oldest waits for the next page.
    return { ...stored, rows: stored.hasMore ? rows.slice(1) : rows };
  }, [stored, messages, edits, deletions]);
}
