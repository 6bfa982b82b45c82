// ─── Component: a conversation, from its newest message backwards ────────────

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useChat } from '../../../context/ChatContext';
import { useFirstUnreadId } from '../../../hooks/chat/useFirstUnreadId';
import { useMarkRead } from '../../../hooks/chat/useMarkRead';
import { useReaders } from '../../../hooks/chat/useReaders';
import { useTypists } from '../../../hooks/chat/useTypists';
import type { LiveRows } from '../../../hooks/data/useLiveList';
import type { ThreadRow } from '../../../services/chat/thread';
import { CORNER, LIFT, SPACE } from '../../../theme/metrics';
import { themedStyles } from '../../../theme/usePalette';
import { Pending } from '../../list/Pending';
import { RoundButton } from '../../ui/RoundButton';
import { MessageRow } from './MessageRow';
import { ThreadStart } from './ThreadStart';
import { TypingBubble } from '../../motion/whenLoaded';

interface MessageListProps {
  thread: LiveRows<ThreadRow>;
  selectedId: string | null;
  /** Must be stable. */
  onSelect(messageId: string): void;
}

const TYPING = 'typing';
type Item = ThreadRow | typeof TYPING;

/** In screen heights. */
const NEAR_NEWEST = 0.25;
const NEAR_OLDEST = 0.5;

const FROM_THE_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_NEWEST,
  animateAutoScrollToBottom: false,
};

const FIRST_STEPS = {
  direct: 'Only the two of you will see what is written here.',
  team: 'Type @ to mention a person, or # to mention a team.',
};

function keyOf(item: Item): string {
  return item === TYPING ? item : item.id;
}

export function MessageList({ thread, selectedId, onSelect }: MessageListProps): ReactNode {
  const styles = useStyles();
  const { conversation } = useChat();
  const list = useRef<FlashListRef<Item>>(null);
  const [atNewest, setAtNewest] = useState(true);
  const typists = useTypists();
  const readUpTo = useReaders()[0]?.readAt ?? 0;
  const firstUnreadId = useFirstUnreadId(thread.rows);
  useMarkRead(thread, atNewest);

  const isTyping = typists.length > 0;
  const items = useMemo<Item[]>(
    () => (isTyping ? [...thread.rows, TYPING] : thread.rows),
    [thread.rows, isTyping],
  );

  const justQueuedId = thread.rows.at(-1)?.unsent?.id;
  useEffect(() => {
    if (justQueuedId) list.current?.scrollToEnd({ animated: false });
  }, [justQueuedId]);

  // The list's own onStartReached also fires as it opens, which would read a second page.
  function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const screensAbove = contentOffset.y / layoutMeasurement.height;
    const screensBelow = contentSize.height / layoutMeasurement.height - screensAbove - 1;
    const leftNewest = screensBelow > NEAR_NEWEST;
    setAtNewest(!leftNewest);
    if (leftNewest && screensAbove < NEAR_OLDEST) thread.loadMore();
  }

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item === TYPING) return <TypingBubble userIds={typists} />;
    return (
      <MessageRow
        row={item}
        read={item.sentAt <= readUpTo}
        opensUnread={item.id === firstUnreadId}
        selected={item.id === selectedId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View style={styles.fill}>
      {items.length === 0 ? (
        <Pending
          status={thread}
          empty={{
            icon: 'chatbubble-ellipses-outline',
            title: 'Say hello',
            hint: FIRST_STEPS[conversation.kind],
          }}
        />
      ) : (
        <FlashList
          ref={list}
          data={items}
          keyExtractor={keyOf}
          renderItem={renderItem}
          ListHeaderComponent={<ThreadStart hasMore={thread.hasMore} onMore={thread.loadMore} />}
          maintainVisibleContentPosition={FROM_THE_NEWEST}
          onScroll={followScroll}
          keyboardShouldPersistTaps="handled"
        />
      )}
      {!atNewest && (
        <RoundButton
          icon="chevron-down"
          label="Go to the newest message"
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  fill: { flex: 1, paddingBottom: SPACE.xs },
  jump: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gutter,
    borderRadius: CORNER.round,
    backgroundColor: raised,
    boxShadow: LIFT.card,
  },
}));
