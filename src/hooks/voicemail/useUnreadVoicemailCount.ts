// ─── Hook: how many voicemails are unread ────────────────────────────────────

import { useVoicemails } from './useVoicemails';

/** A badge says "99+" from here on. */
const MOST_COUNTED = 100;

export function useUnreadVoicemailCount(): number {
  return useVoicemails({ unreadOnly: true, pageSize: MOST_COUNTED }).rows.length;
}
