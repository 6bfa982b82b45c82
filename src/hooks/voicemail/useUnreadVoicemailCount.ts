// ─── Hook: how many voicemails are unread ────────────────────────────────────

import { useAccount } from '../../context/AccountContext';
import { watchBoxes } from '../../services/voicemail/watchBoxes';
import { useLiveSource } from '../data/useLiveSource';
import { useMyBoxes } from './useMyBoxes';
import { usePendingMarks } from './usePendingMarks';

/** A badge says "99+" from here on. */
const MOST_COUNTED = 100;

export function useUnreadVoicemailCount(): number {
  const companyId = useAccount().company.id;
  const boxIds = useMyBoxes().rows.map(({ id }) => id);
  const request = { companyId, boxIds, unreadOnly: true, pageSize: MOST_COUNTED };
  const { value } = useLiveSource(boxIds.length > 0 ? request : null, watchBoxes);

  const unread = new Set(value?.rows.map(({ id }) => id));
  for (const [id, { read, deleted }] of usePendingMarks()) {
    if (read || deleted) unread.delete(id);
    else if (read === false) unread.add(id);
  }
  return unread.size;
}
