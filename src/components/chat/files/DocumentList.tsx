// ─── Component: every document shared in a conversation ──────────────────────

import type { ReactNode } from 'react';

import { nameFor } from '#domain/chat/conversations';
import { useChat } from '../../../context/ChatContext';
import { useSharedFiles } from '../../../hooks/chat/useSharedFiles';
import { momentText } from '../../../utils/timeText';
import { LiveList } from '../../list/LiveList';
import { Pane } from '../../ui/Pane';
import { Words } from '../../ui/Words';
import { DocumentPreview } from './DocumentPreview';

export function DocumentList(): ReactNode {
  const { conversation, userId } = useChat();
  return (
    <LiveList
      list={useSharedFiles('documents')}
      renderRow={({ id, file, message }) => (
        <Pane>
          <DocumentPreview key={id} file={file} />
          <Words kind="hint" tone="quiet">
            {nameFor(userId, conversation, message.senderId)} · {momentText(message.sentAt)}
          </Words>
        </Pane>
      )}
      empty={{
        icon: 'document-text-outline',
        title: 'No files yet',
        hint: 'Attach one to a message, and it will be kept here.',
      }}
    />
  );
}
