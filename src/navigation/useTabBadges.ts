// ─── Navigation: the counts on the tabs ──────────────────────────────────────

import { useUnreadCounts } from '../hooks/messages/useUnreadCounts';
import { useOpenRingBacks } from '../hooks/ringBack/useRingBacks';
import type { TabName } from './tabs';

export interface TabBadge {
  count: number;
  /** What a screen reader calls the count, if not "unread". */
  counted?: string;
}

export function useTabBadges(): Partial<Record<TabName, TabBadge>> {
  const { voicemail, fax, chat, texts } = useUnreadCounts();
  return {
    Calls: { count: useOpenRingBacks().rows.length, counted: 'to ring back' },
    Messages: { count: voicemail + fax + chat + texts },
  };
}
