// ─── Component: one conversation in the list ─────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { gistOf } from '#domain/chat/previews';
import { useDraft } from '../../hooks/chat/useDraft';
import type { ShownEntry } from '../../services/chat/inboxEntries';
import type { Draft } from '../../stores/draftStore';
import { ConversationAvatar } from './ConversationAvatar';
import { InboxRow, type InboxPreview } from './InboxRow';

function secondLine(entry: ShownEntry, draft: Draft | null): InboxPreview {
  const { failedGist, queuedGist, preview, unreadCount } = entry;
  if (failedGist !== undefined) return { flag: 'Not sent', gist: failedGist };
  if (queuedGist !== undefined) return { flag: 'Queued', gist: queuedGist };
  const drafted = draft && unreadCount === 0 && gistOf(draft);
  return drafted ? { flag: 'Draft', gist: drafted } : { gist: preview ?? 'No messages yet' };
}

export function ConversationRow({ entry }: { entry: ShownEntry }): ReactNode {
  const { id: conversationId, kind, title, muted, unreadCount, activeAt } = entry;
  const navigation = useNavigation();
  const draft = useDraft(conversationId);

  return (
    <InboxRow
      {...secondLine(entry, draft)}
      title={title}
      avatar={<ConversationAvatar kind={kind} title={title} />}
      activeAt={activeAt}
      unreadCount={unreadCount}
      muted={muted}
      opens={conversationId}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    />
  );
}
