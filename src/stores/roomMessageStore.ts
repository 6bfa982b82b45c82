// ─── Store: the messages of the meeting that this device is in ──────────────

import { create } from 'zustand';

import { MOST_ROOM_MESSAGES } from '#domain/meetings/limits';
import type { RoomMessage } from '#domain/model/meeting';

export interface ShownMessage extends RoomMessage {
  state: 'unread' | 'read' | 'sending' | 'sent' | 'failed';
}

interface RoomMessageState {
  /** In the order that they reached this device. */
  messages: ShownMessage[];
  /** Kept here, so that closing the panel loses nothing. */
  draft: string;
}

export const useRoomMessageStore = create<RoomMessageState>(() => ({ messages: [], draft: '' }));

/** Ignores those that it has already. */
export function addMessages(arrivals: ShownMessage[]): void {
  const { messages } = useRoomMessageStore.getState();
  const known = new Set(messages.map(({ id }) => id));
  const added = arrivals.filter(({ id }) => !known.has(id));
  if (added.length === 0) return;
  useRoomMessageStore.setState({ messages: [...messages, ...added].slice(-MOST_ROOM_MESSAGES) });
}

export function markMessages(ids: string[], state: ShownMessage['state']): void {
  useRoomMessageStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      ids.includes(message.id) ? { ...message, state } : message,
    ),
  }));
}

export function unreadIds(messages: ShownMessage[]): string[] {
  return messages.filter(({ state }) => state === 'unread').map(({ id }) => id);
}
