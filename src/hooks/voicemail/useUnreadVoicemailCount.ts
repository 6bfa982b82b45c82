// ─── Hook: how many voicemails are unread ────────────────────────────────────

import { MOST_COUNTED } from '../../utils/badgeCount';
import { useVoicemails } from './useVoicemails';

export function useUnreadVoicemailCount(): number {
  return useVoicemails({ unreadOnly: true, pageSize: MOST_COUNTED }).rows.length;
}
