// ─── Screen: the Messages tab ────────────────────────────────────────────────

import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConversationList } from '../../components/chat/ConversationList';
import { FaxList } from '../../components/fax/FaxList';
import { TabPage } from '../../components/page/TabPage';
import { TextThreadList } from '../../components/texts/TextThreadList';
import { RoundButton } from '../../components/ui/RoundButton';
import { Segments } from '../../components/ui/Segments';
import { VoicemailList } from '../../components/voicemail/VoicemailList';
import { useAccount } from '../../context/AccountContext';
import { useUnreadCounts } from '../../hooks/messages/useUnreadCounts';
import type { MessageSegment, TabParams } from '../../navigation/tabs';

const SEGMENTS = {
  voicemail: {
    label: 'Voicemail',
    List: VoicemailList,
    action: { label: 'Greetings', icon: 'mic', opens: 'MyGreetings' },
  },
  fax: { label: 'Fax', List: FaxList, action: { label: 'New fax', icon: 'add', opens: 'NewFax' } },
  chat: {
    label: 'Chat',
    List: ConversationList,
    action: { label: 'New chat', icon: 'add', opens: 'NewChat' },
  },
  texts: {
    label: 'Texts',
    List: TextThreadList,
    action: { label: 'New text', icon: 'add', opens: 'NewText' },
  },
} as const;

export function MessagesTab(): ReactNode {
  const navigation = useNavigation();
  const { texting } = useAccount().company;
  const unread = useUnreadCounts();
  const { params } = useRoute<RouteProp<TabParams, 'Messages'>>();

  const names = (Object.keys(SEGMENTS) as MessageSegment[]).filter(
    (name) => name !== 'texts' || texting,
  );
  const current = names.find((name) => name === params?.segment) ?? 'voicemail';
  const { List, action } = SEGMENTS[current];

  return (
    <TabPage
      title="Messages"
      actions={
        <>
          {(current === 'voicemail' || current === 'fax') && (
            <RoundButton
              icon="trash-outline"
              label="Recently deleted"
              onPress={() => navigation.navigate('RecentlyDeleted', { kind: current })}
            />
          )}
          <RoundButton
            fill="brand"
            icon={action.icon}
            label={action.label}
            onPress={() => navigation.navigate(action.opens)}
          />
        </>
      }
      controls={
        <Segments
          label="Kind of message"
          segments={names.map((value) => ({
            value,
            label: SEGMENTS[value].label,
            count: unread[value],
          }))}
          value={current}
          onChange={(segment) =>
            navigation.navigate('Tabs', { screen: 'Messages', params: { segment } })
          }
        />
      }
    >
      <List />
    </TabPage>
  );
}
