// ─── Hook: what is queued for one conversation ───────────────────────────────

import { useShallow } from 'zustand/react/shallow';

import type { chatSenders } from '../../services/chat/senders';
import type { QueuedItem } from '../../services/sendQueue/queuedItem';
import { useSendQueueStore } from '../../stores/sendQueueStore';

/** Oldest first. With null for the conversation, it gives those of every conversation. */
export function useQueuedIn<Kind extends keyof typeof chatSenders>(
  conversationId: string | null,
  ...kinds: Kind[]
): QueuedItem<Kind>[] {
  return useSendQueueStore(
    useShallow(({ items }) => {
      const ofKinds = items.filter(({ kind }) => kinds.includes(kind as Kind));
      return (ofKinds as QueuedItem<keyof typeof chatSenders>[]).filter(
        ({ payload }) => !conversationId || payload.place.conversationId === conversationId,
      ) as QueuedItem<Kind>[];
    }),
  );
}
