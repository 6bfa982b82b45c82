// ─── Navigation: the counts on the tabs ──────────────────────────────────────

import { useMemo } from 'react';

import { useUnreadCounts } from '../hooks/messages/useUnreadCounts';
import { useOpenRingBacks } from '../hooks/ringBack/useRingBacks';
import type { TabName } from './tabs';

export interface TabBadge {
  count: number;
  /** What a screen reader calls the count, if not "unread". */
  counted?: string;
}

export type TabBadges = Partial<Record<TabName, TabBadge>>;

/** It stays the same object until a count changes, since every message touches the lists behind it. */
export function useTabBadges(): TabBadges {
  const { voicemail, fax, chat, texts } = useUnreadCounts();
  const unread = voicemail + fax + chat + texts;
  const waiting = useOpenRingBacks().rows.length;
  return useMemo(
    () => ({ Calls: { count: waiting, counted: 'to ring back' }, Messages: { count: unread } }),
    [waiting, unread],
  );
}
