// ─── Component: one search result, which opens at its message ────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { conversationTitle, nameFor } from '#domain/chat/conversations';
import type { FoundMessage } from '#domain/chat/messageIndex';
import { shortened } from '#domain/chat/previews';
import { fromFirstMatch } from '#domain/chat/wordSearch';
import type { Conversation } from '#domain/model/chat';
import { useAccount } from '../../../context/AccountContext';
import { useIsCramped } from '../../../theme/useIsCramped';
import { momentText } from '../../../utils/timeText';
import { Row } from '../../ui/Row';
import { Words } from '../../ui/Words';
import { ConversationAvatar } from '../ConversationAvatar';
import { Highlighted } from './Highlighted';

interface FoundRowProps {
  message: FoundMessage;
  conversation: Conversation;
  search: string;
}

const EXCERPT_LENGTH = 110;

export function FoundRow({ message, conversation, search }: FoundRowProps): ReactNode {
  const { user } = useAccount();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const { id: messageId, conversationId, senderId, sentAt, text } = message;
  const title = conversationTitle(conversation, user.id);

  return (
    <Row
      title={title}
      leading={!cramped && <ConversationAvatar kind={conversation.kind} title={title} size={40} />}
      detail={
        <>
          <Words>
            <Highlighted
              text={shortened(fromFirstMatch(text, search), EXCERPT_LENGTH)}
              search={search}
            />
          </Words>
          <Words kind="hint" tone="quiet">
            {nameFor(user.id, conversation, senderId)} · {momentText(sentAt)}
          </Words>
        </>
      }
      onPress={() =>
        navigation.dispatch(
          StackActions.push('Conversation', { conversationId, messageId, search }),
        )
      }
    />
  );
}
