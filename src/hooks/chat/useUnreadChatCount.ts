// ─── Hook: the Chat badge ────────────────────────────────────────────────────

import { useUnreadEntries } from './useUnreadEntries';

/** A muted conversation shows its count only on its own row. */
export function useUnreadChatCount(): number {
  return useUnreadEntries()
    .filter(({ muted }) => !muted)
    .reduce((total, { unreadCount }) => total + unreadCount, 0);
}
