// ─── Screen: a conversation ──────────────────────────────────────────────────

import { memo, useState, type ReactNode } from 'react';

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
function ReplyContent({ hidden }: { hidden: boolean }): ReactNode {
  const { conversation, title } = useChat();
  const draft = useDraft(conversation.id);
  if (conversation.kind === 'direct' && conversation.memberIds.length < 2) {
    return <Notice text={`${title} has left the company.`} />;
  }
  return draft && <Composer draft={draft} hidden={hidden} />;
}

const Reply = memo(ReplyContent);

/** A message can be deleted while it is selected. */
function Footer({
  selectedId,
  onClose,
}: {
  selectedId: string | null;
  onClose(): void;
}): ReactNode {
  const message = useThread().rows.find((row) => row.id === selectedId);
  return (
    <>
      {message && <MessageActions key={message.id} message={message} onClose={onClose} />}
      <Reply hidden={message !== undefined} />
    </>
  );
}

function Thread(): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const deselect = (): void => setSelectedId(null);

  return (
    <ConversationPage footer={<Footer selectedId={selectedId} onClose={deselect} />}>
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
