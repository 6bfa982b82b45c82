// ─── Component: the user's direct messages and teams ─────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useInbox } from '../../hooks/chat/useInbox';
import { LiveList } from '../list/LiveList';
import { ChatShortcuts } from './ChatShortcuts';
import { ConversationRow } from './ConversationRow';

export function ConversationList(): ReactNode {
  const navigation = useNavigation();
  const inbox = useInbox();
  return (
    <>
      {inbox.rows.length > 0 && <ChatShortcuts />}
      <LiveList
        list={inbox}
        renderRow={(entry) => <ConversationRow entry={entry} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No conversations yet',
          hint: 'Message a colleague, or bring a few together in a team.',
          action: { label: 'Start a chat', run: () => navigation.navigate('NewChat') },
        }}
      />
    </>
  );
}
