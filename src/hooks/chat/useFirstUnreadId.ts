// ─── Hook: where the new messages began when the screen opened ───────────────

import { useState } from 'react';

import { useChat } from '../../context/ChatContext';
import type { ThreadRow } from '../../services/chat/thread';
import { useUnreadEntries } from './useUnreadEntries';

export function useFirstUnreadId(rows: ThreadRow[]): string | undefined {
  const { conversation, userId } = useChat();
  const entries = useUnreadEntries();
  const [opening] = useState(() =>
    entries.find((entry) => entry.conversationId === conversation.id),
  );
  if (!opening?.unreadCount) return undefined;
  return rows.find(({ senderId, sentAt }) => senderId !== userId && sentAt > opening.readAt)?.id;
}
