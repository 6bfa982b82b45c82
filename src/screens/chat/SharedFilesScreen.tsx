// ─── Screen: a conversation's photos and files ───────────────────────────────

import { useState, type ReactNode } from 'react';

import type { FileGroup } from '#domain/model/chat';
import { ChatGate } from '../../components/chat/ChatGate';
import { DocumentList } from '../../components/chat/files/DocumentList';
import { Gallery } from '../../components/chat/files/Gallery';
import { Page } from '../../components/page/Page';
import { Segments, type Segment } from '../../components/ui/Segments';
import { useChat } from '../../context/ChatContext';

const GROUPS: Segment<FileGroup>[] = [
  { value: 'pictures', label: 'Photos and videos' },
  { value: 'documents', label: 'Files' },
];

function SharedFiles(): ReactNode {
  const { title } = useChat();
  const [group, setGroup] = useState<FileGroup>('pictures');
  return (
    <Page
      title="Photos and files"
      subtitle={title}
      controls={
        <Segments<FileGroup> label="Show" segments={GROUPS} value={group} onChange={setGroup} />
      }
    >
      {group === 'pictures' ? <Gallery /> : <DocumentList />}
    </Page>
  );
}

export function SharedFilesScreen(): ReactNode {
  return (
    <ChatGate>
      <SharedFiles />
    </ChatGate>
  );
}
