// ─── Component: shows a conversation's screen to its members ─────────────────

import { useEffect, useRef, type ReactNode } from 'react';

import { ChatContext } from '../../context/ChatContext';
import { useInbox } from '../../hooks/chat/useInbox';
import { useOpenChat } from '../../hooks/chat/useOpenChat';
import { useParams } from '../../navigation/useParams';
import { forgetConversation } from '../../services/chat/forgetConversation';
import { MissingPage } from '../page/MissingPage';
import { ClosedTeam, NOT_A_MEMBER } from './ClosedTeam';

/** A refused listener never recovers, so it is started again when the inbox shows a new joining. */
function useReadmission(conversationId: string, shutOut: boolean, retry: () => void): void {
  const { rows } = useInbox(shutOut);
  const joinedAt = rows.find((entry) => entry.conversationId === conversationId)?.joinedAt;
  const triedFor = useRef<number>(undefined);

  useEffect(() => {
    if (joinedAt === undefined || joinedAt === triedFor.current) return;
    triedFor.current = joinedAt;
    retry();
  }, [joinedAt, retry]);
}

/** It takes the conversation's id from the route. */
export function ChatGate({ children }: { children: ReactNode }): ReactNode {
  const { conversationId } = useParams<'Conversation'>();
  const { chat, ...status } = useOpenChat(conversationId);
  const shutOut = status.failure?.code === 'permission-denied';
  useReadmission(conversationId, shutOut, status.retry);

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
