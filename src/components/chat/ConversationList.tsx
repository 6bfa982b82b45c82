// ─── Component: the user's direct messages and teams ─────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useInbox } from '../../hooks/chat/useInbox';
import { LiveList } from '../list/LiveList';
import { ConversationRow } from './ConversationRow';

export function ConversationList(): ReactNode {
  const navigation = useNavigation();
  return (
    <LiveList
      list={useInbox()}
      renderRow={(entry) => <ConversationRow entry={entry} />}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No conversations yet',
        hint: 'Message a colleague, or bring a few together in a team.',
        action: { label: 'Start a chat', run: () => navigation.navigate('NewChat') },
      }}
    />
  );
}
