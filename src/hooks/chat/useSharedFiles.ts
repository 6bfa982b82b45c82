// ─── Hook: a conversation's photos and videos, or its documents ──────────────

import { useMemo } from 'react';

import { groupOfFile } from '#domain/chat/sharedFiles';
import { withWellFormedFiles } from '#domain/chat/wellFormed';
import type { FileGroup, Message, SharedFile } from '#domain/model/chat';
import { messagesSharing } from '#domain/queries/chatContent';
import { useChat } from '../../context/ChatContext';
import { useLiveList, type LiveRows } from '../data/useLiveList';

export interface FileInMessage {
  id: string;
  file: SharedFile;
  message: Message;
}

/** Newest first. */
export function useSharedFiles(group: FileGroup): LiveRows<FileInMessage> {
  const messages = useLiveList(messagesSharing(useChat().place, group));
  return useMemo(() => {
    const rows = messages.rows
      .map(withWellFormedFiles)
      .flatMap((message) =>
        message.files.map((file, index) => ({ id: `${message.id} ${index}`, file, message })),
      )
      .filter(({ file }) => groupOfFile(file) === group);
    return { ...messages, rows };
  }, [messages, group]);
}
