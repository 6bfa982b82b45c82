// ─── Hook: the conversations that hold something unread ──────────────────────

import type { InboxEntry } from '#domain/model/chat';
import { inboxWithUnread } from '#domain/queries/chat';
import { useAccount } from '../../context/AccountContext';
import { useLiveList } from '../data/useLiveList';

/** Enough to take a badge past "99+". */
const MOST_ENTRIES = 100;

export function useUnreadEntries(): InboxEntry[] {
  const { company, user } = useAccount();
  return useLiveList(inboxWithUnread(company.id, user.id), MOST_ENTRIES).rows;
}
