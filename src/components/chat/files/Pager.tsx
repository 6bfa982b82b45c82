// ─── Component: pages side by side, turned by a swipe or by arrows ───────────

import { useState, type ReactNode } from 'react';
import { FlatList, View, type LayoutRectangle } from 'react-native';

import { CORNER, SPACE, TOUCH_TARGET } from '../../../theme/metrics';
import { raisedOf, themedStyles } from '../../../theme/usePalette';
import { onKeys } from '../../ui/keyboardProps';
import { RoundButton } from '../../ui/RoundButton';

interface PagerProps<Item> {
  items: Item[];
  current: number;
  onTurn(index: number): void;
  renderPage(item: Item, isCurrent: boolean): ReactNode;
}

export function Pager<Item>({ items, current, onTurn, renderPage }: PagerProps<Item>): ReactNode {
  const styles = useStyles();
  const [list, setList] = useState<FlatList<Item> | null>(null);
  const [{ width, height }, setSize] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: 0,
    height: 0,
  });
  const last = items.length - 1;
  const within = (index: number): number => Math.max(0, Math.min(last, index));

  function step(direction: 1 | -1): void {
    list?.scrollToIndex({ index: within(current + direction), animated: false });
  }

  return (
    <View
      {...onKeys({ ArrowLeft: () => step(-1), ArrowRight: () => step(1) })}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.fill}
    >
      {width > 0 && (
        <FlatList
          // A new width would leave it between two pages.
          key={width}
          ref={setList}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={items}
          initialScrollIndex={current}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            onTurn(within(Math.round(nativeEvent.contentOffset.x / width)))
          }
          renderItem={({ item, index }) => (
            <View aria-hidden={index !== current} style={{ width, height }}>
              {renderPage(item, index === current)}
            </View>
          )}
        />
      )}
      {current > 0 && (
        <RoundButton
          repeatable
          icon="chevron-back"
          label="Previous"
          onPress={() => step(-1)}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {current < last && (
        <RoundButton
          repeatable
          icon="chevron-forward"
          label="Next"
          onPress={() => step(1)}
          style={[styles.arrow, styles.next]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  arrow: {
    ...raisedOf(palette),
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_TARGET / 2,
    borderRadius: CORNER.round,
  },
  previous: { left: SPACE.sm },
  next: { right: SPACE.sm },
}));
