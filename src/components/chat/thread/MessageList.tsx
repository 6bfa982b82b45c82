// ─── Component: a conversation, from its newest message backwards ────────────

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useChat } from '../../../context/ChatContext';
import { useFirstUnreadId } from '../../../hooks/chat/useFirstUnreadId';
import { useMarkRead } from '../../../hooks/chat/useMarkRead';
import { useReaders } from '../../../hooks/chat/useReaders';
import { useThread } from '../../../hooks/chat/useThread';
import { useTypists } from '../../../hooks/chat/useTypists';
import { useSteadyRows } from '../../../hooks/data/useSteadyRows';
import type { ThreadRow } from '../../../services/chat/thread';
import { CORNER, SPACE } from '../../../theme/metrics';
import { raisedOf, themedStyles } from '../../../theme/usePalette';
import { Pending } from '../../list/Pending';
import { RoundButton } from '../../ui/RoundButton';
import { MessageRow } from './MessageRow';
import { ThreadStart } from './ThreadStart';
import { TypingBubble } from './TypingBubble';

interface MessageListProps {
  selectedId: string | null;
  /** Must be stable. */
  onSelect(messageId: string): void;
}

type Item = ThreadRow | { id: 'typing'; typists: string[] };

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

function keyOf({ id }: Item): string {
  return id;
}

/** The dots are never recycled into a message, which would have to be built afresh. */
function typeOf(item: Item): string {
  return 'typists' in item ? 'dots' : 'message';
}

export function MessageList({ selectedId, onSelect }: MessageListProps): ReactNode {
  const styles = useStyles();
  const { conversation } = useChat();
  const thread = useThread();
  const { hasMore, loadMore } = thread;
  const rows = useSteadyRows(thread.rows);
  const list = useRef<FlashListRef<Item>>(null);
  const [atNewest, setAtNewest] = useState(true);
  const typists = useTypists(rows);
  const readUpTo = useReaders()[0]?.readAt ?? 0;
  const firstUnreadId = useFirstUnreadId(rows);
  useMarkRead(thread, atNewest);

  const items = useMemo<Item[]>(
    () => (typists.length > 0 ? [...rows, { id: 'typing', typists }] : rows),
    [rows, typists],
  );

  const justQueuedId = rows.at(-1)?.unsent?.itemId;
  useEffect(() => {
    if (justQueuedId) list.current?.scrollToEnd({ animated: false });
  }, [justQueuedId]);

  // The list's own onStartReached also fires as it opens, which would read a second page.
  const followScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const screensAbove = contentOffset.y / layoutMeasurement.height;
      const screensBelow = contentSize.height / layoutMeasurement.height - screensAbove - 1;
      const leftNewest = screensBelow > NEAR_NEWEST;
      setAtNewest(!leftNewest);
      if (leftNewest && screensAbove < NEAR_OLDEST) loadMore();
    },
    [loadMore],
  );

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement => {
      if ('typists' in item) return <TypingBubble userIds={item.typists} />;
      return (
        <MessageRow
          row={item}
          read={item.sentAt <= readUpTo}
          opensUnread={item.id === firstUnreadId}
          selected={item.id === selectedId}
          onSelect={onSelect}
        />
      );
    },
    [readUpTo, firstUnreadId, selectedId, onSelect],
  );

  const start = useMemo(
    () => <ThreadStart hasMore={hasMore} onMore={loadMore} />,
    [hasMore, loadMore],
  );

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
          getItemType={typeOf}
          renderItem={renderItem}
          ListHeaderComponent={start}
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

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1, paddingBottom: SPACE.xs },
  jump: {
    ...raisedOf(palette),
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.gutter,
    borderRadius: CORNER.round,
  },
}));
