// ─── Screen: a conversation's settings and members ───────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { handleOf } from '#domain/chat/handles';
import { ChatGate } from '../../components/chat/ChatGate';
import { ConversationAvatar } from '../../components/chat/ConversationAvatar';
import { TeamMembers } from '../../components/chat/TeamMembers';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { LinkRow } from '../../components/ui/LinkRow';
import { Stack } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Words } from '../../components/ui/Words';
import { useChat } from '../../context/ChatContext';
import { useMembership } from '../../hooks/chat/useMemberships';
import { setMuted } from '../../services/chat/messaging';
import { unsentOf } from '../../services/data/unsent';
import { showFailure } from '../../stores/toastStore';
import { countText } from '../../utils/countText';

function MuteRow(): ReactNode {
  const { place } = useChat();
  const membership = useMembership().row;
  return (
    <SwitchRow
      icon="notifications-off-outline"
      title="Mute"
      detail="Notify me only when I’m mentioned"
      on={membership?.muted ?? false}
      unsent={unsentOf(membership, 'muted')}
      onChange={(muted) => setMuted(place.conversationId, muted).catch(showFailure)}
    />
  );
}

function Details(): ReactNode {
  const { conversation, title, startsChatWith } = useChat();
  const navigation = useNavigation();
  const isTeam = conversation.kind === 'team';
  const params = { conversationId: conversation.id };
  const size = countText(conversation.memberIds.length, 'member');

  return (
    <Page title="Details">
      <Scroller>
        <Stack centred gap="sm">
          <ConversationAvatar kind={conversation.kind} title={title} size={76} />
          <Words kind="heading" centred>
            {title}
          </Words>
          <Words kind="hint" tone="quiet" centred>
            {isTeam ? `#${handleOf(title)} · ${size}` : 'Direct message'}
          </Words>
        </Stack>
        <Stack gap="sm">
          <LinkRow
            icon="checkbox-outline"
            title="Tasks"
            onPress={() => navigation.navigate('Tasks', params)}
          />
          <LinkRow
            icon="images-outline"
            title="Photos and files"
            onPress={() => navigation.navigate('SharedFiles', params)}
          />
          <LinkRow
            icon="search"
            title="Search this chat"
            onPress={() => navigation.navigate('ChatSearch', params)}
          />
          {!startsChatWith && <MuteRow />}
          {isTeam && (
            <LinkRow
              icon="create-outline"
              title="Rename team"
              onPress={() => navigation.navigate('RenameTeam', params)}
            />
          )}
        </Stack>
        {isTeam && <TeamMembers />}
      </Scroller>
    </Page>
  );
}

export function ConversationDetailsScreen(): ReactNode {
  return (
    <ChatGate>
      <Details />
    </ChatGate>
  );
}
