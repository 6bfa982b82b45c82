// ─── UI: an unread count ─────────────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER } from '../../theme/metrics';
import { FILLS, type Fill } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { badgeText } from '../../utils/badgeCount';
import { Words } from './Words';

interface CountBadgeProps {
  count: number;
  fill?: Fill;
  style?: StyleProp<ViewStyle>;
}

export function labelWithCount(
  label: string,
  count: number = 0,
  counted: string = 'unread',
): string {
  return count > 0 ? `${label}, ${count} ${counted}` : label;
}

export function CountBadge({ count, fill = 'danger', style }: CountBadgeProps): ReactNode {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: FILLS[fill][0] }, style]}>
      <Words kind="tag" tone="onFill" maxFontSizeMultiplier={MOST_SCALE.frame}>
        {badgeText(count)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
