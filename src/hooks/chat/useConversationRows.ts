// ─── Hook: the conversation list, with what is still queued ──────────────────

import { useMemo } from 'react';

import { partnerIn } from '#domain/chat/conversations';
import type { InboxEntry } from '#domain/model/chat';
import { WRITTEN_KINDS, type Unsent } from '../../services/chat/unsent';
import type { LiveRows } from '../data/useLiveList';
import { useInbox } from './useInbox';
import { useQueuedIn } from './useQueuedIn';
import { useWithQueuedMarks } from './useWithQueuedMarks';

type Shown = 'kind' | 'title' | 'muted' | 'unreadCount' | 'preview' | 'activeAt';

export interface ConversationSummary extends Pick<InboxEntry, Shown> {
  /** The conversation's. */
  id: string;
  /** What has failed, or else the last thing queued. */
  unsent: Unsent | null;
}

/** For a chat begun offline, or a team that the user was removed from with something unsent. */
function withoutEntry({ payload, queuedAt }: Unsent): ConversationSummary {
  const id = payload.place.conversationId;
  return {
    id,
    kind: partnerIn(id, payload.userId) ? 'direct' : 'team',
    title: payload.title,
    muted: false,
    unreadCount: 0,
    preview: null,
    activeAt: queuedAt,
    unsent: null,
  };
}

function summarise(entries: InboxEntry[], queued: Unsent[]): ConversationSummary[] {
  const rows = new Map<string, ConversationSummary>();
  for (const { conversationId: id, ...entry } of entries)
    rows.set(id, { ...entry, id, unsent: null });

  for (const item of queued) {
    const row = rows.get(item.payload.place.conversationId) ?? withoutEntry(item);
    const activeAt = Math.max(row.activeAt, item.queuedAt);
    rows.set(row.id, { ...row, activeAt, unsent: row.unsent?.failure ? row.unsent : item });
  }
  return [...rows.values()].sort((a, b) => b.activeAt - a.activeAt);
}

export function useConversationRows(): LiveRows<ConversationSummary> {
  const inbox = useInbox();
  const entries = useWithQueuedMarks(inbox.rows);
  const queued = useQueuedIn(null, ...WRITTEN_KINDS);
  return useMemo(() => ({ ...inbox, rows: summarise(entries, queued) }), [inbox, entries, queued]);
}
