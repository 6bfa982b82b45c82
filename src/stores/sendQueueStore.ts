// ─── Store: items waiting to be sent ─────────────────────────────────────────

import { create } from 'zustand';

import type { QueuedItem } from '../services/sendQueue/queuedItem';

interface SendQueueState {
  items: QueuedItem[];
  /** Upload progress from 0 to 1, by item id. */
  progress: Record<string, number>;
}

export const useSendQueueStore = create<SendQueueState>(() => ({ items: [], progress: {} }));
