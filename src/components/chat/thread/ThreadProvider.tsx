// ─── Component: opens a thread at its first unread, or at any message ────────

import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { messagesOf, type Message } from '#domain/model/chat';
import { useChat } from '../../../context/ChatContext';
import { ShowMessageContext, ThreadContext } from '../../../context/ThreadContext';
import { useListedRow } from '../../../hooks/chat/useListedRow';
import { useThreadAt, type Goal } from '../../../hooks/chat/useThreadAt';
import { useIsConnected } from '../../../stores/networkStore';
import { showToast, type Toast } from '../../../stores/toastStore';

const DELETED: Toast = { icon: 'trash', title: 'That message was deleted' };
const OUT_OF_REACH: Toast = { icon: 'cloud-offline', title: 'That message needs a connection' };

export function ThreadProvider({
  messageId,
  children,
}: {
  messageId?: string;
  children: ReactNode;
}): ReactNode {
  const online = useIsConnected();
  const [goal, setGoal] = useState<Goal>({ turn: 0, at: messageId ? 'undecided' : 'firstUnread' });
  const [soughtId, setSoughtId] = useState(messageId);
  const [miss, setMiss] = useState<Toast | null>(null);
  const thread = useThreadAt(goal);
  const messages = messagesOf(useChat().place);
  const sought = useListedRow<Pick<Message, 'id' | 'sentAt'>>(thread.rows, messages, soughtId);

  if (soughtId && (sought.row || !sought.loading || !online)) {
    setSoughtId(undefined);
    if (!sought.row) setMiss({ ...(sought.loading || sought.failure ? OUT_OF_REACH : DELETED) });
    if (sought.row || goal.at === 'undecided') {
      setGoal({ turn: goal.turn + 1, at: sought.row ?? 'firstUnread' });
    }
  }

  useEffect(() => {
    if (miss) showToast(miss);
  }, [miss]);

  const showMessage = useCallback((id: string | null): void => {
    if (id) setSoughtId(id);
    else setGoal(({ turn }) => ({ turn: turn + 1, at: 'newest' }));
  }, []);

  return (
    <ShowMessageContext value={showMessage}>
      <ThreadContext value={thread}>{children}</ThreadContext>
    </ShowMessageContext>
  );
}
