// ─── Screen: a conversation ──────────────────────────────────────────────────

import { useState, type ReactNode } from 'react';

import { ChatGate } from '../../components/chat/ChatGate';
import { Composer } from '../../components/chat/composer/Composer';
import { ConversationPage } from '../../components/chat/ConversationPage';
import { MessageActions } from '../../components/chat/thread/MessageActions';
import { MessageList } from '../../components/chat/thread/MessageList';
import { ThreadProvider } from '../../components/chat/thread/ThreadProvider';
import { Notice } from '../../components/ui/Notice';
import { useChat } from '../../context/ChatContext';
import { useDraft } from '../../hooks/chat/useDraft';
import { useThread } from '../../hooks/chat/useThread';
import { useParams } from '../../navigation/useParams';

/** It alone watches the draft, so a keystroke redraws no message. */
function Reply(): ReactNode {
  const { conversation, title } = useChat();
  const draft = useDraft(conversation.id);
  if (conversation.kind === 'direct' && conversation.memberIds.length < 2) {
    return <Notice text={`${title} has left the company.`} />;
  }
  return draft && <Composer draft={draft} />;
}

/** A message can be deleted while it is selected. */
function Selection({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const message = useThread().rows.find((row) => row.id === id);
  return message ? <MessageActions message={message} onClose={onClose} /> : <Reply />;
}

function Thread(): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const deselect = (): void => setSelectedId(null);

  return (
    <ConversationPage
      footer={selectedId ? <Selection id={selectedId} onClose={deselect} /> : <Reply />}
    >
      <MessageList selectedId={selectedId} onSelect={setSelectedId} />
    </ConversationPage>
  );
}

export function ConversationScreen(): ReactNode {
  const { messageId } = useParams<'Conversation'>();
  return (
    <ChatGate>
      <ThreadProvider key={messageId} messageId={messageId}>
        <Thread />
      </ThreadProvider>
    </ChatGate>
  );
}
