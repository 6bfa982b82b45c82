// ─── Hook: inbox entries as they will be once the queue has emptied ──────────

import { useMemo } from 'react';

import type { InboxEntry } from '#domain/model/chat';
import { useQueued, useQueuedInputs } from '../data/useQueued';

export function useWithQueuedMarks(entries: InboxEntry[]): InboxEntry[] {
  const reads = useQueued('readMark');
  const mutes = useQueuedInputs('muteConversation');

  return useMemo(
    () =>
      entries.map((entry) => {
        const { conversationId, activeAt } = entry;
        const mute = mutes.findLast((input) => input.conversationId === conversationId);
        const isRead = reads.some(
          ({ payload }) =>
            payload.place.conversationId === conversationId && payload.readAt >= activeAt,
        );
        return {
          ...entry,
          muted: (mute ?? entry).muted,
          unreadCount: isRead ? 0 : entry.unreadCount,
        };
      }),
    [entries, reads, mutes],
  );
}
