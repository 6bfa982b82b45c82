// ─── Admin: a step's number or a menu's key, on a gradient tile ──────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { FillLayer } from '../ui/FillLayer';
import { Words } from '../ui/Words';

export function DigitTile({ digit }: { digit: string }): ReactNode {
  return (
    <View style={styles.tile}>
      <FillLayer corner={CORNER.small} />
      <Words kind="bar" tone="onFill" maxFontSizeMultiplier={MOST_SCALE.frame}>
        {digit}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
});
