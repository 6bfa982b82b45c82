// ─── Component: a message's words, with mentions, links and numbers ──────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Linking, StyleSheet, Text } from 'react-native';

import { directChatId } from '#domain/chat/conversations';
import { textParts, type TextTarget } from '#domain/chat/textParts';
import type { Mention } from '#domain/model/chat';
import { useAccount } from '../../../context/AccountContext';
import { useChat } from '../../../context/ChatContext';
import { useParams } from '../../../navigation/useParams';
import { placeCall } from '../../../services/calling/placeCall';
import { meetingIdAt } from '../../../services/meetings/links';
import { askUser } from '../../../stores/questionStore';
import { showFailure } from '../../../stores/toastStore';
import { FACE } from '../../../theme/typography';
import { usePalette } from '../../../theme/usePalette';
import { Words } from '../../ui/Words';
import { Highlighted } from '../search/Highlighted';

interface MessageTextProps {
  text: string;
  mentions: Mention[];
  own: boolean;
}

/** A stray tap while scrolling must not ring a customer. */
async function confirmAndCall(number: string): Promise<void> {
  const agreed = await askUser({
    title: `Call ${number}?`,
    detail: 'They will see your business number.',
    confirmLabel: 'Call',
  });
  if (agreed) await placeCall(number);
}

export function MessageText({ text, mentions, own }: MessageTextProps): ReactNode {
  const { country } = useAccount().company;
  const { conversation, userId } = useChat();
  const navigation = useNavigation();
  const { accent } = usePalette();
  const { search } = useParams<'Conversation'>();
  const parts = useMemo(() => textParts(text, mentions, country), [text, mentions, country]);

  function openMention({ type, id }: Mention): void {
    const conversationId = type === 'team' ? id : directChatId(userId, id);
    if (conversationId === conversation.id || id === userId) {
      navigation.navigate('ConversationDetails', { conversationId: conversation.id });
    } else {
      navigation.dispatch(StackActions.push('Conversation', { conversationId }));
    }
  }

  async function openLink(href: string): Promise<void> {
    const meetingId = await meetingIdAt(href);
    if (meetingId) navigation.navigate('Meeting', { meetingId });
    else await Linking.openURL(href);
  }

  async function open(target: TextTarget): Promise<void> {
    if (target.kind === 'mention') openMention(target.mention);
    else if (target.kind === 'link') await openLink(target.href);
    else await confirmAndCall(target.number);
  }

  return (
    <Words tone={own ? 'ink' : 'onFill'} style={styles.text}>
      {parts.map(({ text: words, target }, place) =>
        target ? (
          <Text
            key={place}
            role="link"
            onPress={() => open(target).catch(showFailure)}
            style={[
              styles.link,
              target.kind === 'mention' && styles.mention,
              own && { color: accent },
            ]}
          >
            <Highlighted text={words} search={search} />
          </Text>
        ) : (
          <Highlighted key={place} text={words} search={search} />
        ),
      )}
    </Words>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: FACE.bold, textDecorationLine: 'none' },
});
