// ─── Hook: the rows of a conversation, oldest first ──────────────────────────

import { useMemo } from 'react';

import { threadRows, type ThreadRow } from '../../services/chat/thread';
import type { LiveRows } from '../data/useLiveList';
import { useMessages } from './useMessages';

export function useThread(): LiveRows<ThreadRow> {
  const messages = useMessages();
  return useMemo(() => {
    const rows = threadRows(messages.rows);
    // A row's height depends on the one before it, so the oldest waits for the next page.
    return { ...messages, rows: messages.hasMore ? rows.slice(1) : rows };
  }, [messages]);
}
