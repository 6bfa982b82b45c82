// ─── Hook: the user's conversations, most recent first ───────────────────────

import type { InboxEntry } from '#domain/model/chat';
import { inboxByActivity } from '#domain/queries/chat';
import { useAccount } from '../../context/AccountContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export function useInbox(wanted: boolean = true): LiveRows<InboxEntry> {
  const { company, user } = useAccount();
  return useLiveList(wanted ? inboxByActivity(company.id, user.id) : null);
}
