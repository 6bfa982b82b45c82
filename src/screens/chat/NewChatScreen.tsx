// ─── Screen: choose whom to chat with ────────────────────────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { directChatId } from '#domain/chat/conversations';
import type { Extension } from '#domain/model/extension';
import { DirectoryPicker } from '../../components/directory/DirectorySheet';
import { Page } from '../../components/page/Page';
import { Gutters } from '../../components/ui/Gutters';
import { LinkRow } from '../../components/ui/LinkRow';
import { useAccount } from '../../context/AccountContext';

export function NewChatScreen(): ReactNode {
  const { user } = useAccount();
  const navigation = useNavigation();

  function chatWith({ userId }: Extension): void {
    if (!userId) return;
    const conversationId = directChatId(user.id, userId);
    navigation.dispatch(StackActions.replace('Conversation', { conversationId }));
  }

  return (
    <Page title="New chat">
      <Gutters>
        <LinkRow
          icon="people-outline"
          title="New team"
          detail="A group with its own tasks and #mention"
          onPress={() => navigation.dispatch(StackActions.replace('NewTeam'))}
        />
      </Gutters>
      <DirectoryPicker
        onPick={chatWith}
        isOffered={({ userId }) => userId !== null && userId !== user.id}
      />
    </Page>
  );
}
