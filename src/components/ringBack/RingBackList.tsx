// ─── Ringing back: those who are waiting, then those dealt with ──────────────

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RingBack } from '#domain/model/ringBack';
import type { LiveRows } from '../../hooks/data/useLiveList';
import { useClosedRingBacks, useOpenRingBacks } from '../../hooks/ringBack/useRingBacks';
import { SPACE } from '../../theme/metrics';
import { LiveList } from '../list/LiveList';
import type { BlankProps } from '../ui/Blank';
import { Row } from '../ui/Row';
import { Words } from '../ui/Words';
import { RingBackRow } from './RingBackRow';

type Item = RingBack | { id: 'allClear' | 'heading' };

const ALL_CLEAR: BlankProps = {
  icon: 'checkmark-done-outline',
  title: 'Nobody to ring back',
  hint: 'A caller who reaches nobody waits here until one of you speaks to them.',
};

/** Closed entries follow only once the last open one is in. */
function joined(open: LiveRows<RingBack>, closed: LiveRows<RingBack>): LiveRows<Item> {
  const done = closed.rows.filter(({ id }) => !open.rows.some((entry) => entry.id === id));
  if (open.loading || open.failure || open.hasMore || done.length === 0) return open;

  const waiting: Item[] = open.rows.length > 0 ? open.rows : [{ id: 'allClear' }];
  return { ...closed, rows: [...waiting, { id: 'heading' }, ...done] };
}

function renderItem(item: Item): ReactElement {
  if ('isOpen' in item) return <RingBackRow entry={item} />;
  if (item.id === 'allClear')
    return <Row icon={ALL_CLEAR.icon} tone="success" title={ALL_CLEAR.title} />;
  return (
    <Words kind="label" tone="quiet" role="heading" style={styles.heading}>
      Dealt with
    </Words>
  );
}

export function RingBackList(): ReactNode {
  const open = useOpenRingBacks();
  const closed = useClosedRingBacks();
  const list = useMemo(() => joined(open, closed), [open, closed]);
  return <LiveList list={list} renderRow={renderItem} empty={ALL_CLEAR} />;
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm, marginHorizontal: SPACE.xs } });
