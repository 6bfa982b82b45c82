// ─── Screen: leads from a person to the chat with them ───────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { directChatId } from '#domain/chat/conversations';
import { useAccount } from '../../context/AccountContext';
import { WaitingPage } from '../../navigation/screenFrame';
import { useParams } from '../../navigation/useParams';

export function ChatWithScreen(): ReactNode {
  const { userId } = useParams<'ChatWith'>();
  const conversationId = directChatId(useAccount().user.id, userId);
  const navigation = useNavigation();

  useEffect(() => {
    navigation.dispatch(StackActions.replace('Conversation', { conversationId }));
  }, [navigation, conversationId]);

  return <WaitingPage />;
}
