// ─── Hook: a conversation's messages, newest first ───────────────────────────

import type { Message } from '#domain/model/chat';
import { newestMessages } from '#domain/queries/chat';
import { useChat } from '../../context/ChatContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

const PAGE_SIZE = 35;

export function useMessages(): LiveRows<Message> {
  return useLiveList(newestMessages(useChat().place), PAGE_SIZE);
}
