// ─── Meeting room: its messages, and the box for writing one ────────────────

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { MAX_ROOM_MESSAGE_LENGTH } from '#domain/meetings/limits';
import { roomMessageField } from '#domain/meetings/messages';
import { sendMessage } from '../../../services/meetings/messages';
import type { Visit } from '../../../stores/meetingStore';
import {
  markMessages,
  unreadIds,
  useRoomMessageStore,
  type ShownMessage,
} from '../../../stores/roomMessageStore';
import { MessageBox } from '../../chat/composer/MessageBox';
import { Blank } from '../../ui/Blank';
import { Gutters } from '../../ui/Gutters';
import { Notice } from '../../ui/Notice';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';
import { RoomMessageRow } from './RoomMessageRow';

const AT_THE_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function MessageLine({ onSend }: { onSend(text: string): void }): ReactNode {
  const draft = useRoomMessageStore((state) => state.draft);
  const { data: text, error } = roomMessageField.safeParse(draft);
  const setDraft = (typed: string): void => useRoomMessageStore.setState({ draft: typed });

  function send(): void {
    if (!text) return;
    setDraft('');
    onSend(text);
  }

  return (
    <Gutters below>
      {error?.issues[0]?.code === 'too_big' && (
        <Notice
          tone="danger"
          text={`A message holds up to ${MAX_ROOM_MESSAGE_LENGTH.toLocaleString()} characters.`}
        />
      )}
      <Stack across gap="sm">
        <MessageBox label="Message everybody" value={draft} onChange={setDraft} onSend={send} />
        <RoundButton fill="brand" icon="arrow-up" label="Send" disabled={!text} onPress={send} />
      </Stack>
    </Gutters>
  );
}

export function RoomChat({ visit }: { visit: Visit }): ReactNode {
  const messages = useRoomMessageStore((state) => state.messages);
  const list = useRef<FlashListRef<ShownMessage>>(null);

  useEffect(() => {
    const unread = unreadIds(messages);
    if (unread.length > 0) markMessages(unread, 'read');
  }, [messages]);

  function send(text: string): void {
    list.current?.scrollToEnd({ animated: false });
    sendMessage(visit, text);
  }

  return (
    <>
      <Stack grow>
        {messages.length === 0 ? (
          <Blank
            icon="chatbubble-ellipses-outline"
            title="No messages yet"
            hint="Everybody here in the app sees them, guests too. They go when the meeting ends."
          />
        ) : (
          <FlashList
            ref={list}
            tabIndex={0}
            data={messages}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <RoomMessageRow visit={visit} message={item} />}
            maintainVisibleContentPosition={AT_THE_NEWEST}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </Stack>
      <MessageLine onSend={send} />
    </>
  );
}
