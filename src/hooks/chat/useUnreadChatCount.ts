// ─── Hook: the Chat badge ────────────────────────────────────────────────────

import { useInbox } from './useInbox';

/** A muted conversation shows its count only on its own row. */
export function useUnreadChatCount(): number {
  return useInbox()
    .rows.filter(({ muted }) => !muted)
    .reduce((total, { unreadCount }) => total + unreadCount, 0);
}
