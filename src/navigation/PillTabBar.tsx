// ─── Navigation: the floating pill tab bar ───────────────────────────────────

import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { memo, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { bevelOf, themedStyles } from '../theme/usePalette';
import { TabButton } from './TabButton';
import { TABS, type TabName } from './tabs';
import { useTabBadges, type TabBadges } from './useTabBadges';

function DockContent({
  state,
  navigation,
  insets,
  badges,
}: BottomTabBarProps & { badges: TabBadges }): ReactNode {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && reportHeight?.(nativeEvent.layout.height)
      }
    >
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name, params }, index) => (
          <TabButton
            key={key}
            label={name}
            icons={TABS[name as TabName]}
            active={index === state.index}
            badge={badges[name as TabName]}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          />
        ))}
      </View>
    </View>
  );
}

const Dock = memo(DockContent);

export function PillTabBar(bar: BottomTabBarProps): ReactNode {
  return <Dock {...bar} badges={useTabBadges()} />;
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
  tab: { flexGrow: 1 },
}));
