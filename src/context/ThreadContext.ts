// ─── Context: the messages on show, and moving among them ────────────────────

import { createContext, use } from 'react';

import type { Stretch } from '../hooks/chat/useMessagesAround';
import type { ThreadRow } from '../services/chat/thread';

/** Its rows are oldest first. */
export interface Thread extends Stretch<ThreadRow> {
  /** Goes up with each jump. */
  turn: number;
  /** The row to open at. Null for the newest. */
  start: { id: string; isFirstUnread: boolean } | null;
}

/** Null asks for the newest. */
type ShowMessage = (messageId: string | null) => void;

export const ThreadContext = createContext<Thread | null>(null);

/** Apart from the rows, so that a bubble can use it without being redrawn for each new message. */
export const ShowMessageContext = createContext<ShowMessage | null>(null);

export function useShowMessage(): ShowMessage {
  const show = use(ShowMessageContext);
  if (!show) throw new Error('useShowMessage needs a ThreadProvider above it.');
  return show;
}
