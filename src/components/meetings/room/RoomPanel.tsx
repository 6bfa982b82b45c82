// ─── Meeting room: a sheet on a phone, a side panel in a wide window ────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/useIsWide';
import { Pane } from '../../ui/Pane';
import { RoundButton } from '../../ui/RoundButton';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

const PANEL_WIDTH = 360;

export function RoomPanel(
  panel: Pick<SheetProps, 'open' | 'title' | 'onClose' | 'children'>,
): ReactNode {
  const { open, title, onClose, children } = panel;
  if (!useIsWide()) return <Sheet tall {...panel} />;
  if (!open) return null;

  return (
    <Pane role="complementary" aria-label={title} style={styles.panel}>
      <Stack across style={styles.bar}>
        <Words kind="bar" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Words>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </Stack>
      {children}
    </Pane>
  );
}

const styles = StyleSheet.create({
  panel: { width: PANEL_WIDTH, padding: 0, gap: 0, overflow: 'hidden' },
  bar: { padding: SPACE.sm, paddingLeft: SPACE.gutter },
  title: { flex: 1 },
});
