// ─── Hook: marks messages read while the user can see them ───────────────────

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { readMarksOf } from '#domain/model/chat';
import { useChat } from '../../context/ChatContext';
import { markRead } from '../../services/chat/messaging';
import type { ThreadRow } from '../../services/chat/thread';
import { useIsCovered } from '../../stores/coverStore';
import { showFailure } from '../../stores/toastStore';
import { useLiveDocument } from '../data/useLiveDocument';
import type { LiveRows } from '../data/useLiveList';

/** A mark is stored, sent and shown on every badge, and a new message should not wait for that. */
const UNTIL_DRAWN_MS = 50;

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useIsInSight(): boolean {
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  const covered = useIsCovered();
  return useIsFocused() && appState === 'active' && !covered;
}

/** The user's own newest message may carry an estimated time, so it is never the mark. */
function seenUpTo({ rows, hasMore }: LiveRows<ThreadRow>, userId: string): number {
  const newestReceived = rows.findLast(({ senderId }) => senderId !== userId);
  return (newestReceived ?? (hasMore ? rows[0] : undefined))?.sentAt ?? 0;
}

export function useMarkRead(thread: LiveRows<ThreadRow>, atNewest: boolean): void {
  const chat = useChat();
  const looking = useIsInSight() && atNewest;
  const marked = useLiveDocument(readMarksOf(chat.place), chat.userId).row?.readAt ?? 0;
  const seen = seenUpTo(thread, chat.userId);
  const tried = useRef(0);

  useEffect(() => {
    if (!looking || seen <= Math.max(marked, tried.current)) return;
    tried.current = seen;
    setTimeout(() => markRead(chat, seen).catch(showFailure), UNTIL_DRAWN_MS);
  }, [chat, looking, seen, marked]);
}
