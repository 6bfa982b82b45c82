// ─── Component: a conversation's messages, in a list that scrolls ────────────

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { useChat } from '../../../context/ChatContext';
import { useShowMessage } from '../../../context/ThreadContext';
import { useMessages } from '../../../hooks/chat/useMessages';
import { useReaders } from '../../../hooks/chat/useReaders';
import { useThread } from '../../../hooks/chat/useThread';
import { NEAR_NEWEST, useThreadScroll } from '../../../hooks/chat/useThreadScroll';
import { useTypists } from '../../../hooks/chat/useTypists';
import { useSteadyRows } from '../../../hooks/data/useSteadyRows';
import type { ThreadRow } from '../../../services/chat/thread';
import { unsentOf } from '../../../services/data/unsent';
import { CORNER, SPACE } from '../../../theme/metrics';
import { raisedOf, themedStyles } from '../../../theme/usePalette';
import { Pending } from '../../list/Pending';
import { RoundButton } from '../../ui/RoundButton';
import { MessageRow } from './MessageRow';
import { TaskLine } from './TaskLine';
import { LaterMessagesButton, MissingMessagesNotice } from './ThreadEnd';
import { ThreadStart } from './ThreadStart';
import { TypingBubble } from './TypingBubble';

interface MessageListProps {
  selectedId: string | null;
  /** Must be stable. */
  onSelect(messageId: string): void;
}

type Item = ThreadRow | { id: 'typing'; typists: string[] };

const HOLDING_ITS_PLACE = { startRenderingFromBottom: true };
export const FOLLOWING_THE_NEWEST = {
  ...HOLDING_ITS_PLACE,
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

/** One kind is never recycled into another, which would have to be built afresh. */
function typeOf(item: Item): string {
  if ('typists' in item) return 'dots';
  return item.taskId ? 'task' : 'message';
}

/** With `atOnce`, also for a message that was queued before the list was drawn. */
function useOnSending(react: () => void, atOnce: boolean): void {
  const times = useMessages().rows.map((message) => unsentOf(message, 'sentAt')?.queuedAt ?? 0);
  const queuedAt = Math.max(0, ...times);
  const handledUpTo = useRef(atOnce ? 0 : queuedAt);
  const onSending = useEffectEvent(react);

  useEffect(() => {
    if (queuedAt <= handledUpTo.current) return;
    handledUpTo.current = queuedAt;
    onSending();
  }, [queuedAt]);
}

function Messages({
  selectedId,
  onSelect,
  typists,
}: MessageListProps & { typists: string[] }): ReactNode {
  const styles = useStyles();
  const { start, hasMore, loading, loadMore, loadLater, ...thread } = useThread();
  const rows = useSteadyRows(thread.rows);
  const list = useRef<FlashListRef<Item>>(null);
  const { atNewest, ...following } = useThreadScroll();
  const readUpTo = useReaders()[0]?.readAt ?? 0;
  const showMessage = useShowMessage();
  const opensAtEnd = !start && !loadLater;
  const startIndex = rows.findIndex(({ id }) => id === start?.id);

  const items = useMemo<Item[]>(
    () => (typists.length > 0 && !loadLater ? [...rows, { id: 'typing', typists }] : rows),
    [rows, typists, loadLater],
  );

  function goToNewest(): void {
    if (loadLater) showMessage(null);
    else list.current?.scrollToEnd({ animated: false });
  }
  useOnSending(goToNewest, opensAtEnd);

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement => {
      if ('typists' in item) return <TypingBubble userIds={item.typists} />;
      const isStart = item.id === start?.id;
      const opensUnread = isStart && start.isFirstUnread;
      if (item.taskId)
        return <TaskLine row={item} taskId={item.taskId} opensUnread={opensUnread} />;
      return (
        <MessageRow
          row={item}
          read={item.sentAt <= readUpTo}
          opensUnread={opensUnread}
          selected={selectedId ? item.id === selectedId : isStart && !opensUnread}
          onSelect={onSelect}
        />
      );
    },
    [readUpTo, start, selectedId, onSelect],
  );

  const header = useMemo(
    () => <ThreadStart hasMore={hasMore || loading} onMore={loadMore} />,
    [hasMore, loading, loadMore],
  );

  return (
    <>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={LaterMessagesButton}
        initialScrollIndex={opensAtEnd ? undefined : Math.max(0, startIndex)}
        maintainVisibleContentPosition={atNewest ? FOLLOWING_THE_NEWEST : HOLDING_ITS_PLACE}
        keyboardShouldPersistTaps="handled"
        {...following}
      />
      {atNewest === false && (
        <RoundButton
          icon="chevron-down"
          label="Go to the newest message"
          onPress={goToNewest}
          style={styles.jump}
        />
      )}
    </>
  );
}

export function MessageList(props: MessageListProps): ReactNode {
  const styles = useStyles();
  const { conversation } = useChat();
  const thread = useThread();
  const typists = useTypists(thread.rows);

  if (thread.rows.length === 0 && (thread.loading || typists.length === 0)) {
    const hint = FIRST_STEPS[conversation.kind];
    return (
      <View style={styles.fill}>
        <Pending
          status={thread}
          empty={{ icon: 'chatbubble-ellipses-outline', title: 'Say hello', hint }}
        />
      </View>
    );
  }
  return (
    <>
      <View style={styles.fill}>
        {/* A list opens exactly at a row only when it is new. */}
        <Messages key={`${thread.turn} ${thread.start?.id}`} typists={typists} {...props} />
      </View>
      <MissingMessagesNotice />
    </>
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
