// ─── Component: shows a conversation's screen to its members ─────────────────

import { useEffect, type ReactNode } from 'react';

import { ChatContext } from '../../context/ChatContext';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useParams } from '../../navigation/useParams';
import { forgetConversation } from '../../services/chat/forgetConversation';
import { MissingPage } from '../page/MissingPage';
import { ClosedTeam, NOT_A_MEMBER } from './ClosedTeam';

/** It takes the conversation's id from the route. */
export function ChatGate({ children }: { children: ReactNode }): ReactNode {
  const { conversationId } = useParams<'Conversation'>();
  const { chat, shutOut, ...status } = useOpenChat(conversationId);

  useEffect(() => {
    if (shutOut) forgetConversation(conversationId);
  }, [shutOut, conversationId]);

  if (shutOut) return <ClosedTeam teamId={conversationId} />;
  if (!chat) {
    return <MissingPage title="Chat" status={status} empty={NOT_A_MEMBER} />;
  }
  return (
    <ChatContext key={conversationId} value={chat}>
      {children}
    </ChatContext>
  );
}
