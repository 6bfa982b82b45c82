// ─── Hook: a conversation's rows, starting wherever is asked for ─────────────

import { useMemo, useState } from 'react';

import type { Message } from '#domain/model/chat';
import type { Thread } from '../../context/ThreadContext';
import { threadRows } from '../../services/chat/thread';
import { backlogStart, isBeyond, isInBacklog } from '../../services/chat/threadStart';
import { useIsConnected } from '../../stores/networkStore';
import { useBacklog } from './useBacklog';
import { useMembership } from './useMemberships';
import { useMessages } from './useMessages';
import { useMessagesAround, type Stretch } from './useMessagesAround';

export interface Goal {
  /** Counts the jumps, so that the same message can be gone to twice. */
  turn: number;
  /** It is `undecided` while the message to open at is being looked up. */
  at: 'undecided' | 'firstUnread' | 'newest' | Pick<Message, 'id' | 'sentAt'>;
}

/** Where a goal led. It is kept, because the newest messages and the read mark both move on. */
interface Landing {
  turn: number;
  id: string;
  isFirstUnread: boolean;
  from: number | null;
}

export function useThreadAt({ turn, at }: Goal): Thread {
  const online = useIsConnected();
  const newest = useMessages();
  const unread = useBacklog();
  const awaitsReadMark = useMembership().loading && online;
  const [kept, keep] = useState<Landing | null>(null);

  const landing = kept?.turn === turn ? kept : null;
  const backlog = at === 'firstUnread' ? unread : null;
  const asked = typeof at === 'object' ? at : null;
  const askedFrom = asked && isBeyond(newest, asked.sentAt) ? asked.sentAt : null;
  const backlogFrom = backlog && backlogStart(newest, backlog);
  const from = landing ? landing.from : (backlogFrom ?? askedFrom);

  const around = useMessagesAround(from, asked !== null);
  const isAround = from !== null && (online || !around.loading);
  const messages: Stretch<Message> = isAround ? around : newest;
  const waiting = at === 'undecided' || awaitsReadMark || (isAround && around.loading);

  const start = messages.rows.findLast((message) =>
    backlog ? isInBacklog(message, backlog) : message.id === asked?.id,
  );
  if (start && !landing && !waiting) {
    keep({ turn, id: start.id, isFirstUnread: !asked, from: isAround ? from : null });
  }

  return useMemo(() => {
    const rows = waiting ? [] : threadRows(messages.rows);
    return {
      ...messages,
      // A row's height depends on the one before it, so the oldest waits for the next page.
      rows: messages.hasMore && rows[0]?.id !== landing?.id ? rows.slice(1) : rows,
      loading: messages.loading || waiting,
      turn,
      start: landing,
    };
  }, [messages, waiting, landing, turn]);
}
