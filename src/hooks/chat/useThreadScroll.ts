// ─── Hook: follows how far a thread has been scrolled ────────────────────────

import type { FlashListProps, ViewToken } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Identified } from '#domain/collection';
import { useMarkRead } from './useMarkRead';
import { useThread } from './useThread';

interface ThreadScroll extends Pick<
  FlashListProps<Identified>,
  'onScroll' | 'onViewableItemsChanged'
> {
  /** Null until the list has been laid out, where it does not open at its end. */
  atNewest: boolean | null;
}

/** In screen heights. */
export const NEAR_NEWEST = 0.25;
const NEAR_UNLOADED = 0.5;

/** Loads further pages as they come near, and marks as read what has been on the screen. */
export function useThreadScroll(): ThreadScroll {
  const { rows, start, loadMore, loadLater } = useThread();
  const [atNewest, setAtNewest] = useState<boolean | null>(start || loadLater ? null : true);
  const [lowestId, setLowestId] = useState<string>();
  const lastOffset = useRef<number>(undefined);
  const newestId = loadLater ? undefined : rows.at(-1)?.id;
  useMarkRead(rows, (atNewest && newestId) || lowestId);

  // The list's own onStartReached also fires as it opens, which would read a second page.
  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
      const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
      const screensAbove = contentOffset.y / layoutMeasurement.height;
      const screensBelow = contentSize.height / layoutMeasurement.height - screensAbove - 1;
      const leftEnd = screensBelow > NEAR_NEWEST;
      const moved = contentOffset.y - (lastOffset.current ?? contentOffset.y);
      lastOffset.current = contentOffset.y;

      setAtNewest(!leftEnd && !loadLater);
      if (moved > 0 && screensBelow < NEAR_UNLOADED) loadLater?.();
      if (moved < 0 && leftEnd && screensAbove < NEAR_UNLOADED) loadMore();
    },
    [loadMore, loadLater],
  );

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Identified>[] }): void => {
      const ids = viewableItems.map(({ key }) => key);
      setLowestId(ids.at(-1));
      setAtNewest((known) => (newestId && ids.includes(newestId) ? true : (known ?? false)));
    },
    [newestId],
  );

  return { atNewest: loadLater ? false : atNewest, onScroll, onViewableItemsChanged };
}
