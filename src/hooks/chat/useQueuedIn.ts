// ─── Hook: what is queued for one conversation ───────────────────────────────

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { chatSenders } from '../../services/chat/senders';
import type { QueuedItem } from '../../services/sendQueue/queuedItem';
import { useSendQueueStore } from '../../stores/sendQueueStore';

/** Its news waits for the next frame, so that a message leaves before its bubble is laid out. */
const queueByFrame: Pick<typeof useSendQueueStore, 'getState' | 'getInitialState' | 'subscribe'> = {
  ...useSendQueueStore,
  subscribe: (listener) =>
    useSendQueueStore.subscribe((...change) => requestAnimationFrame(() => listener(...change))),
};

/** Oldest first. With null for the conversation, it gives those of every conversation. */
export function useQueuedIn<Kind extends keyof typeof chatSenders>(
  conversationId: string | null,
  ...kinds: Kind[]
): QueuedItem<Kind>[] {
  return useStore(
    queueByFrame,
    useShallow(({ items }) => {
      const ofKinds = items.filter(({ kind }) => kinds.includes(kind as Kind));
      return (ofKinds as QueuedItem<keyof typeof chatSenders>[]).filter(
        ({ payload }) => !conversationId || payload.place.conversationId === conversationId,
      ) as QueuedItem<Kind>[];
    }),
  );
}
