// ─── Navigation: one tab of the pill bar or the side rail ────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge, labelWithCount } from '../components/ui/CountBadge';
import { FillLayer } from '../components/ui/FillLayer';
import { Glyph } from '../components/ui/Glyph';
import { Tap, type TapProps } from '../components/ui/Tap';
import { Words } from '../components/ui/Words';
import type { IconName } from '../theme/iconName';
import { CORNER, LIFT, SPACE } from '../theme/metrics';
import type { TabBadge } from './useTabBadges';

interface TabButtonProps extends TapProps {
  label: string;
  icons: { icon: IconName; activeIcon: IconName };
  active: boolean;
  badge?: TabBadge;
}

export function TabButton({
  label,
  icons,
  active,
  badge,
  style,
  ...tap
}: TabButtonProps): ReactNode {
  const { count = 0, counted } = badge ?? {};
  return (
    <Tap
      role="tab"
      aria-label={labelWithCount(label, count, counted)}
      aria-selected={active}
      {...tap}
      style={[styles.tab, style]}
    >
      <View style={[styles.tile, active && styles.glowing]}>
        {active && <FillLayer corner={CORNER.control} />}
        <Glyph
          name={active ? icons.activeIcon : icons.icon}
          tone={active ? 'onFill' : 'quiet'}
          size={21}
        />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Words kind="tag" tone={active ? 'ink' : 'quiet'} maxFontSizeMultiplier={1.1}>
        {label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tab: { alignItems: 'center', gap: SPACE.hair },
  tile: {
    width: 46,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  glowing: { boxShadow: LIFT.glow },
  badge: { position: 'absolute', top: -4, left: 27 },
});
