// ─── Send queue: its items, and how each one stands ──────────────────────────

import { createStore } from 'zustand';

import { isConnected, useNetworkStore } from '../../stores/networkStore';
import type { Unsent } from '../data/unsent';
import type { QueuedItem, QueuedKind } from './queuedItem';

interface QueueState {
  /** Oldest first. */
  items: QueuedItem[];
  /** The server has these, but the listeners may not show them yet. */
  sent: QueuedItem[];
  /** Upload progress from 0 to 1, by item id. */
  progress: Record<string, number>;
  /** Lanes whose last try failed, or is taking long. */
  heldUpLanes: string[];
}

/** For services only. Screens learn of unsent work from their rows, through `unsentOf`. */
export const queueState = createStore<QueueState>(() => ({
  items: [],
  sent: [],
  progress: {},
  heldUpLanes: [],
}));

export function queuedItems<Kind extends QueuedKind>(...kinds: Kind[]): QueuedItem<Kind>[] {
  const { items } = queueState.getState();
  return items.filter(({ kind }) => kinds.includes(kind as Kind)) as QueuedItem<Kind>[];
}

export function standingOf({ id, lane, queuedAt, failure }: QueuedItem): Unsent {
  const { progress, heldUpLanes } = queueState.getState();
  const isMoving = isConnected(useNetworkStore.getState()) && !heldUpLanes.includes(lane);
  const underWay = isMoving ? 'sending' : 'waiting';
  return {
    itemId: id,
    queuedAt,
    state: failure ? 'failed' : underWay,
    progress: progress[id] ?? 0,
    failure,
  };
}
