// ─── Component: a thread’s texts, oldest at the top ──────────────────────────

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextMessage, ThreadEnds } from '#domain/model/text';
import { useThreadTexts } from '../../hooks/texts/useTexts';
import { unsentOf } from '../../services/data/unsent';
import { SPACE } from '../../theme/metrics';
import { DayPill } from '../chat/thread/Dividers';
import { FOLLOWING_THE_NEWEST } from '../chat/thread/MessageList';
import { ThreadStart } from '../chat/thread/ThreadStart';
import { Pending } from '../list/Pending';
import type { BlankProps } from '../ui/Blank';
import { TextBubble } from './TextBubble';

interface Item {
  text: TextMessage;
  opensDay: boolean;
}

const NO_TEXTS: BlankProps = {
  icon: 'chatbox-outline',
  title: 'Write the first text',
  hint: 'They will see your business number, and can reply to it.',
};

function itemsOf(newestFirst: TextMessage[]): Item[] {
  const items = newestFirst.map((text, index) => {
    const earlier = newestFirst[index + 1];
    return { text, opensDay: !earlier || !isSameDay(earlier.at, text.at) };
  });
  return items.reverse();
}

function renderItem({ item: { text, opensDay } }: { item: Item }): ReactElement {
  return (
    <View>
      {opensDay && <DayPill at={text.at} />}
      <View role="article" style={styles.apart}>
        <TextBubble text={text} />
      </View>
    </View>
  );
}

export function ThreadTexts(ends: ThreadEnds): ReactNode {
  const texts = useThreadTexts(ends);
  const list = useRef<FlashListRef<Item>>(null);
  const items = useMemo(() => itemsOf(texts.rows), [texts.rows]);
  const [newest] = texts.rows;
  const justWrittenId = unsentOf(newest, 'body')?.itemId;

  useEffect(() => {
    if (justWrittenId) list.current?.scrollToEnd({ animated: false });
  }, [justWrittenId]);

  return (
    <View style={styles.fill}>
      {newest ? (
        <FlashList
          ref={list}
          data={items}
          keyExtractor={({ text }) => text.id}
          renderItem={renderItem}
          ListHeaderComponent={
            <ThreadStart hasMore={texts.hasMore || texts.loading} onMore={texts.loadMore} />
          }
          maintainVisibleContentPosition={FOLLOWING_THE_NEWEST}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <Pending status={texts} empty={NO_TEXTS} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingBottom: SPACE.xs },
  apart: { marginTop: SPACE.xs },
});
