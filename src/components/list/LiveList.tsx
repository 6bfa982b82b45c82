// ─── List: every list in the app ─────────────────────────────────────────────

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Identified } from '#domain/collection';
import type { LiveRows } from '../../hooks/data/useLiveList';
import { useMoreWhile } from '../../hooks/data/useMoreWhile';
import { useIsConnected } from '../../stores/networkStore';
import { SPACE } from '../../theme/metrics';
import { Waiting, type BlankProps } from '../ui/Blank';
import { Pending } from './Pending';

export interface LiveListProps<Row> extends Partial<
  Omit<FlashListProps<Row>, 'data' | 'renderItem'>
> {
  list: LiveRows<Row>;
  renderRow(row: Row, index: number): ReactElement;
  empty: BlankProps;
}

const SCREENFUL = 12;

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

export function LiveList<Row extends Identified>({
  list,
  renderRow,
  empty,
  ...flashList
}: LiveListProps<Row>): ReactNode {
  const { rows, hasMore, loadMore } = list;
  const online = useIsConnected();

  // A search can leave too few rows to scroll, and then the end would never be reached.
  useMoreWhile(list, rows.length < SCREENFUL);

  if (rows.length === 0) {
    return (
      <View style={styles.fill}>
        <Pending status={{ ...list, loading: list.loading || hasMore }} empty={empty} />
      </View>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) => renderRow(item, index)}
      ItemSeparatorComponent={Gap}
      ListFooterComponent={hasMore && online ? Waiting : null}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...flashList}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gap: { height: SPACE.row },
  content: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.row },
});
