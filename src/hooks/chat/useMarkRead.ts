// ─── Hook: marks messages read while the user can see them ───────────────────

import { useEffect, useRef } from 'react';

import { useChat } from '../../context/ChatContext';
import { markRead } from '../../services/chat/messaging';
import type { ThreadRow } from '../../services/chat/thread';
import { showFailure } from '../../stores/toastStore';
import { useIsInSight } from '../overlays/useIsInSight';
import { useMembership } from './useMemberships';

/** A mark is stored, sent and shown on every badge, and a new message should not wait for that. */
const UNTIL_DRAWN_MS = 50;
/** Scrolling through many messages writes a mark only where it pauses. */
const UNTIL_AT_REST_MS = 700;

/** `furthestId` is the lowest row on the screen. */
export function useMarkRead(rows: ThreadRow[], furthestId: string | undefined): void {
  const chat = useChat();
  const looking = useIsInSight();
  const marked = useMembership().row?.readAt ?? 0;
  const tried = useRef(0);
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);

  const seen = rows.slice(0, rows.findIndex(({ id }) => id === furthestId) + 1);
  // The user's own message may carry an estimated time, so it is never the mark.
  const { sentAt = 0, number } = seen.findLast(({ senderId }) => senderId !== chat.userId) ?? {};
  const delayMs = seen.length === rows.length ? UNTIL_DRAWN_MS : UNTIL_AT_REST_MS;

  useEffect(() => {
    if (!looking || sentAt <= Math.max(marked, tried.current)) return;
    tried.current = sentAt;
    clearTimeout(waiting.current);
    waiting.current = setTimeout(() => markRead(chat, sentAt, number).catch(showFailure), delayMs);
  }, [chat, looking, sentAt, number, marked, delayMs]);
}
