// ─── Domain: a conversation as one member's list shows it ────────────────────

import type { Conversation, Membership } from '../model/chat';
import { conversationTitle } from './conversations';
import { previewFor } from './previews';
import { unreadCountOf } from './unread';

/** Its id is the conversation's. */
export interface InboxEntry extends Pick<Conversation, 'id' | 'kind'> {
  title: string;
  muted: boolean;
  unreadCount: number;
  /** The newest message, in one line. Null while there is none. */
  preview: string | null;
  activeAt: number;
}

export function inboxEntryOf(conversation: Conversation, membership: Membership): InboxEntry {
  const { id, kind, activeAt = 0 } = conversation;
  const { userId, muted } = membership;
  return {
    id,
    kind,
    muted,
    activeAt,
    title: conversationTitle(conversation, userId),
    unreadCount: unreadCountOf(conversation, membership),
    preview: previewFor(userId, conversation),
  };
}
