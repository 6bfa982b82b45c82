// ─── Component: the bar of things to do with one message ─────────────────────

import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { firstNameOf, memberName } from '#domain/chat/conversations';
import { useChat } from '../../../context/ChatContext';
import { useReaders } from '../../../hooks/chat/useReaders';
import { useBackButton } from '../../../hooks/overlays/useBackButton';
import type { Chat } from '../../../services/chat/chat';
import { changeDraft, draftIn } from '../../../services/chat/drafts';
import { forwardMessage } from '../../../services/chat/forwarding';
import { deleteMessage, reactTo } from '../../../services/chat/messaging';
import type { ThreadMessage } from '../../../services/chat/thread';
import { confirmAndDiscard } from '../../../services/chat/unsent';
import { discardQueued } from '../../../services/sendQueue/sendQueue';
import { askUser } from '../../../stores/questionStore';
import { showDone, showFailure } from '../../../stores/toastStore';
import { useIsCramped } from '../../../theme/useIsCramped';
import { momentText } from '../../../utils/timeText';
import { RoundButton, type RoundButtonProps } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { ForwardSheet } from './ForwardSheet';
import { ReactionPicker } from './ReactionPicker';

type MessageAction = Pick<RoundButtonProps, 'icon' | 'label' | 'tone'> & {
  offered: boolean;
  /** It asks something more, so the bar stays. */
  staysOpen?: boolean;
  run(): Promise<void>;
};

const MOST_READERS_NAMED = 3;
const MOST_IN_A_NARROW_ROW = 4;
const NARROW_WINDOW = 385;

async function copy({ text }: ThreadMessage): Promise<void> {
  await setStringAsync(text);
  showDone('Copied');
}

async function startEditing({ conversation }: Chat, message: ThreadMessage): Promise<void> {
  const { id: messageId, text, files, mentions, unsent } = message;
  const picked = [...mentions, ...draftIn(conversation.id).picked];
  changeDraft(conversation.id, { picked, edit: { messageId, text, hasFiles: files.length > 0 } });
  if (unsent?.failure && !message.onlyHere) await discardQueued(unsent.itemId);
}

async function confirmAndDelete(
  chat: Chat,
  { id, unsent, onlyHere }: ThreadMessage,
): Promise<void> {
  if (unsent && (onlyHere || unsent.failure)) return confirmAndDiscard(unsent);
  const agreed = await askUser({
    title: 'Delete this message?',
    detail: 'It disappears for everyone in the conversation.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (agreed) await deleteMessage(chat, id);
}

function useStanding({ senderId, sentAt, unsent }: ThreadMessage): string {
  const { conversation, userId } = useChat();
  const readers = useReaders().filter(({ readAt }) => readAt >= sentAt);
  if (senderId !== userId) return memberName(conversation, senderId);
  if (unsent) return 'Not sent yet';
  if (readers.length === 0) return 'Not read yet';

  const names = readers
    .slice(0, MOST_READERS_NAMED)
    .map(({ id }) => firstNameOf(memberName(conversation, id)));
  return `Read by ${names.join(', ')}${readers.length > names.length ? ' and others' : ''}`;
}

export function MessageActions({
  message,
  onClose,
}: {
  message: ThreadMessage;
  onClose(): void;
}): ReactNode {
  const chat = useChat();
  const navigation = useNavigation();
  const standing = useStanding(message);
  const own = message.senderId === chat.userId;
  const origin = { conversationId: chat.conversation.id, messageId: message.id };
  const [forwarding, setForwarding] = useState(false);
  const cramped = useIsCramped();
  const narrow = useWindowDimensions().width < NARROW_WINDOW || cramped;
  useBackButton(onClose);

  const actions: MessageAction[] = [
    {
      label: 'Reply',
      icon: 'arrow-undo-outline',
      offered: !message.onlyHere,
      run: async () => changeDraft(chat.conversation.id, { replyToId: message.id, edit: null }),
    },
    {
      label: 'Forward',
      icon: 'arrow-redo-outline',
      offered: !message.onlyHere,
      staysOpen: true,
      run: async () => setForwarding(true),
    },
    { label: 'Copy', icon: 'copy-outline', offered: message.text !== '', run: () => copy(message) },
    {
      label: 'Create task',
      icon: 'checkbox-outline',
      offered: message.unsent === null,
      run: async () => navigation.navigate('TaskEditor', origin),
    },
    {
      label: 'Edit',
      icon: 'create-outline',
      offered: own && !message.forwarded,
      run: () => startEditing(chat, message),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      tone: 'danger',
      offered: own,
      run: () => confirmAndDelete(chat, message),
    },
  ];
  const inTwoRows =
    narrow && actions.filter(({ offered }) => offered).length > MOST_IN_A_NARROW_ROW;

  function choose(run: MessageAction['run']): void {
    onClose();
    run().catch(showFailure);
  }

  return (
    <Stack gap="row" role="toolbar" aria-label="Message actions">
      <Stack across>
        <Stack grow gap="hair">
          <Words kind="strong" numberOfLines={1}>
            {standing}
          </Words>
          <Words kind="hint" tone="quiet">
            {momentText(message.sentAt)}
          </Words>
        </Stack>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </Stack>
      {!message.onlyHere && (
        <ReactionPicker
          chosen={message.reactions?.[chat.userId]}
          onChoose={(emoji) => choose(() => reactTo(chat, message.id, emoji))}
        />
      )}
      {forwarding && (
        <ForwardSheet
          onClose={onClose}
          onForward={(destinations) => choose(() => forwardMessage(message, destinations))}
        />
      )}
      <Stack across gap="sm" style={styles.buttons}>
        {actions.map(
          ({ offered, staysOpen, run, ...button }) =>
            offered && (
              <RoundButton
                key={button.label}
                {...button}
                captioned
                onPress={staysOpen ? run : () => choose(run)}
                style={inTwoRows ? styles.third : styles.button}
              />
            ),
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'flex-start', justifyContent: 'center', flexWrap: 'wrap', columnGap: 0 },
  button: { flex: 1 },
  third: { width: '33%' },
});
