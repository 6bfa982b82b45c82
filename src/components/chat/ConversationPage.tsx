// ─── Component: a conversation's bar, around its content ─────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { partnerIn } from '#domain/chat/conversations';
import { useChat } from '../../context/ChatContext';
import { useColleague } from '../../hooks/contacts/useColleague';
import { useCoverOf } from '../../hooks/status/useCover';
import { placeCall } from '../../services/calling/placeCall';
import { countText } from '../../utils/countText';
import { usePresenceLook } from '../contacts/presenceLooks';
import { MeetButton } from '../meetings/MeetButton';
import { Page, type PageProps } from '../page/Page';
import { CoverNotice } from '../status/CoverNotice';
import { RoundButton } from '../ui/RoundButton';

export function ConversationPage(content: Pick<PageProps, 'footer' | 'children'>): ReactNode {
  const { conversation, userId, title } = useChat();
  const navigation = useNavigation();
  const partner = useColleague(partnerIn(conversation.id, userId));
  const presence = usePresenceLook(partner);
  const cover = useCoverOf(partner);
  const isTeam = conversation.kind === 'team';
  const params = { conversationId: conversation.id };

  return (
    <Page
      {...content}
      crowded
      title={title}
      subtitle={isTeam ? countText(conversation.memberIds.length, 'member') : presence?.text}
      controls={cover && <CoverNotice cover={cover} />}
      actions={
        <>
          {partner && (
            <RoundButton
              icon="call-outline"
              label="Call"
              onPress={() => placeCall(partner.number)}
            />
          )}
          {(isTeam || partner) && <MeetButton />}
          {isTeam && (
            <RoundButton
              icon="checkbox-outline"
              label="Tasks"
              onPress={() => navigation.navigate('Tasks', params)}
            />
          )}
          <RoundButton
            icon="ellipsis-horizontal"
            label="Details"
            onPress={() => navigation.navigate('ConversationDetails', params)}
          />
        </>
      }
    />
  );
}
