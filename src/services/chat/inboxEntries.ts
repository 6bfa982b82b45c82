// ─── Service: the conversation list's rows ───────────────────────────────────

import { partnerIn } from '#domain/chat/conversations';
import { inboxEntryOf, type InboxEntry } from '#domain/chat/inbox';
import { ownPreview } from '#domain/chat/previews';
import type { Conversation } from '#domain/model/chat';
import { unsentOf } from '../data/unsent';
import type { LocalMembership } from './inboxChanges';

export interface ShownEntry
  extends InboxEntry, Pick<LocalMembership, 'queuedGist' | 'failedGist'> {}

/** Unsent work is listed even where its conversation is not. */
function unlistedEntry({
  conversationId,
  userId,
  muted,
  written,
}: LocalMembership): InboxEntry | undefined {
  return (
    written && {
      id: conversationId,
      kind: partnerIn(conversationId, userId) ? 'direct' : 'team',
      title: written.title,
      muted,
      unreadCount: 0,
      preview: null,
      activeAt: written.at,
    }
  );
}

function withUnsent(entry: InboxEntry, membership: LocalMembership): ShownEntry {
  const { sent, queuedGist, failedGist } = membership;
  return {
    ...entry,
    ...(sent && { preview: ownPreview(sent.gist), activeAt: Math.max(entry.activeAt, sent.at) }),
    queuedGist: unsentOf(membership, 'queuedGist') ? queuedGist : undefined,
    failedGist,
  };
}

/** Most recent first. */
export function inboxEntries(
  conversations: Conversation[],
  memberships: LocalMembership[],
): ShownEntry[] {
  const byId = new Map(conversations.map((conversation) => [conversation.id, conversation]));
  return memberships
    .flatMap((membership) => {
      const conversation = byId.get(membership.conversationId);
      const entry = conversation
        ? inboxEntryOf(conversation, membership)
        : unlistedEntry(membership);
      return entry ? withUnsent(entry, membership) : [];
    })
    .sort((a, b) => b.activeAt - a.activeAt);
}
