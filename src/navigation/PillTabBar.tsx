// ─── Navigation: the floating pill tab bar ───────────────────────────────────

import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, labelWithCount } from '../components/ui/CountBadge';
import { FillLayer } from '../components/ui/FillLayer';
import { Glyph } from '../components/ui/Glyph';
import { Tap } from '../components/ui/Tap';
import { Words } from '../components/ui/Words';
import { useUnreadCounts } from '../hooks/messages/useUnreadCounts';
import { useOpenRingBacks } from '../hooks/ringBack/useRingBacks';
import { CORNER, LIFT, SPACE } from '../theme/metrics';
import { bevelOf, themedStyles } from '../theme/usePalette';
import { TABS, type TabName } from './tabs';

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const { voicemail, fax, chat, texts } = useUnreadCounts();
  const badges: Partial<Record<TabName, { count: number; counted?: string }>> = {
    Calls: { count: useOpenRingBacks().rows.length, counted: 'to ring back' },
    Messages: { count: voicemail + fax + chat + texts },
  };

  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && reportHeight?.(nativeEvent.layout.height)
      }
    >
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name, params }, index) => {
          const { icon, activeIcon } = TABS[name as TabName];
          const active = index === state.index;
          const { count = 0, counted } = badges[name as TabName] ?? {};
          return (
            <Tap
              key={key}
              role="tab"
              aria-label={labelWithCount(name, count, counted)}
              aria-selected={active}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <View style={[styles.tile, active && styles.glowing]}>
                {active && <FillLayer corner={CORNER.control} />}
                <Glyph
                  name={active ? activeIcon : icon}
                  tone={active ? 'onFill' : 'quiet'}
                  size={21}
                />
                <CountBadge count={count} style={styles.badge} />
              </View>
              <Words kind="tag" tone={active ? 'ink' : 'quiet'} maxFontSizeMultiplier={1.1}>
                {name}
              </Words>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACE.row,
    paddingTop: SPACE.xs,
  },
  pill: {
    ...bevelOf(palette),
    width: '100%',
    maxWidth: 460,
    flexDirection: 'row',
    padding: SPACE.sm,
    borderRadius: 34,
  },
  // Each starts from its label's width, so that five labels stay apart on a small phone.
  tab: { flexGrow: 1, alignItems: 'center', gap: SPACE.hair },
  tile: {
    width: 46,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  glowing: { boxShadow: LIFT.glow },
  badge: { position: 'absolute', top: -4, left: 27 },
}));
