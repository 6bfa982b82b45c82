// ─── Page: a tab's frame, with its large title ───────────────────────────────

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsListPane } from '../../context/PaneContext';
import { SPACE } from '../../theme/metrics';
import { MOST_SCALE } from '../../theme/typography';
import { useIsWide } from '../../theme/useIsWide';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { ClosureBar } from './ClosureBar';
import { OfflineBar } from './OfflineBar';
import { Sky } from './Sky';

interface TabPageProps {
  title: string;
  actions?: ReactNode;
  /** Status strips of this tab's own. */
  bars?: ReactNode;
  /** Segments or a search box, which stay put while the content scrolls. */
  controls?: ReactNode;
  children: ReactNode;
}

export function TabPage({ title, actions, bars, controls, children }: TabPageProps): ReactNode {
  const wide = useIsWide();
  const isBesideTab = !useIsListPane() && wide;
  const tabBarHeight = use(BottomTabBarHeightContext);
  return (
    <Sky wide={wide} footroom={wide ? undefined : tabBarHeight}>
      <Stack across gap="sm" style={styles.bar}>
        <Words
          kind="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MOST_SCALE.frame}
          style={styles.title}
        >
          {title}
        </Words>
        {actions}
      </Stack>
      <OfflineBar />
      {!isBesideTab && <ClosureBar />}
      {bars}
      {controls && (
        <Stack gap="row" style={styles.controls}>
          {controls}
        </Stack>
      )}
      {children}
    </Sky>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingTop: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.gutter },
  title: { flexGrow: 1 },
  controls: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
});
