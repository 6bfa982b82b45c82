// ─── Switchboard: callers and colleagues, beside the dialpad ─────────────────

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { WIDE } from '../../theme/metrics';
import { textScale } from '../../theme/textScale';
import { themedStyles } from '../../theme/usePalette';
import { TabPage } from '../page/TabPage';
import { NotifyButton } from '../push/NotifyButton';
import { Callers } from './Callers';
import { Colleagues } from './Colleagues';

/** In a narrower pane, the callers go above the colleagues. */
const TWO_COLUMNS_FROM = 780;

export function Switchboard(): ReactNode {
  const styles = useStyles();
  const paneWidth = useWindowDimensions().width - WIDE.rail - WIDE.list;
  const sideBySide = paneWidth / textScale() >= TWO_COLUMNS_FROM;

  return (
    <TabPage title="Switchboard" actions={<NotifyButton />}>
      <View style={[styles.board, sideBySide && styles.columns]}>
        <View style={sideBySide ? styles.beside : styles.above}>
          <Callers />
        </View>
        <Colleagues />
      </View>
    </TabPage>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  board: { flex: 1 },
  columns: { flexDirection: 'row' },
  beside: { width: '44%' },
  // A fixed share, so that a new caller never moves the colleagues under the pointer.
  above: { height: '44%', borderBottomWidth: 1, borderBottomColor: hairline },
}));
