// ─── Screen: a conversation ──────────────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { ChatGate } from '../../components/chat/ChatGate';
import { Composer } from '../../components/chat/composer/Composer';
import { ConversationPage } from '../../components/chat/ConversationPage';
import { MessageActions } from '../../components/chat/thread/MessageActions';
import { MessageList } from '../../components/chat/thread/MessageList';
import { Notice } from '../../components/ui/Notice';
import { useChat } from '../../context/ChatContext';
import { useDraft } from '../../hooks/chat/useDraft';
import { useThread } from '../../hooks/chat/useThread';

/** It alone watches the draft, so a keystroke redraws no message. */
function Reply(): ReactNode {
  const { conversation, title } = useChat();
  const draft = useDraft(conversation.id);
  if (conversation.kind === 'direct' && conversation.memberIds.length < 2) {
    return <Notice text={`${title} has left the company.`} />;
  }
  return draft && <Composer draft={draft} />;
}

function Thread(): ReactNode {
  const thread = useThread();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = thread.rows.find(({ id }) => id === selectedId);
  const deselect = (): void => setSelectedId(null);

  return (
    <ConversationPage
      footer={selected ? <MessageActions message={selected} onClose={deselect} /> : <Reply />}
    >
      <MessageList thread={thread} selectedId={selectedId} onSelect={setSelectedId} />
    </ConversationPage>
  );
}

export function ConversationScreen(): ReactNode {
  return (
    <ChatGate>
      <Thread />
    </ChatGate>
  );
}
