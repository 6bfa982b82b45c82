// ─── Navigation: the stack in a browser or on a tablet ───────────────────────

import type { Route } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAccount } from '../context/AccountContext';
import { PaneContext } from '../context/PaneContext';
import { useIsCallOpen } from '../stores/callStore';
import { WIDE } from '../theme/metrics';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles, usePalette } from '../theme/usePalette';
import type { StackState } from './route';
import { useRouteTable } from './useRouteTable';

interface PaneProps {
  isShown: boolean;
  isList: boolean;
  opened?: Route<string>;
  children: ReactNode;
}

interface PanesProps {
  state: StackState;
  descriptors: Record<string, { render(): ReactNode }>;
}

/** A link in one chat can open another over it, and then that one is the list's open row. */
function openedFrom({ routes }: StackState, list: number): Route<string> | undefined {
  return routes.findLast(({ name }) => name === routes[list + 1]?.name);
}

function ScreenPane({ isShown, isList, opened, children }: PaneProps): ReactNode {
  const styles = useStyles();
  const pane = useMemo(() => (isList ? { opened } : null), [isList, opened]);
  return (
    <View
      aria-hidden={!isShown}
      style={[isList ? styles.list : styles.detail, !isShown && styles.hidden]}
    >
      <PaneContext value={pane}>{children}</PaneContext>
    </View>
  );
}

/** A screen has the same place in the tree at every width, so resizing or rotating loses nothing. */
export function Panes({ state, descriptors }: PanesProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const hasTabs = Boolean(useAccount().extension);
  const table = useRouteTable({ waitForIt: false });
  const wide = useIsWide() ? table?.wideLayout() : undefined;
  const lists = wide?.listsOf(state, width, hasTabs) ?? [];
  // The call screen lies where the first list would.
  const underCall = useIsCallOpen() ? lists[0] : undefined;

  return (
    <LinearGradient colors={usePalette().sky} style={styles.window}>
      {wide && hasTabs && <wide.SideRail state={state} />}
      {underCall !== undefined && <View style={styles.list} />}
      {state.routes.map(({ key }, index) => (
        <ScreenPane
          key={key}
          isShown={(index === state.index || lists.includes(index)) && index !== underCall}
          isList={lists.includes(index)}
          opened={openedFrom(state, index)}
        >
          {descriptors[key]?.render()}
        </ScreenPane>
      ))}
      {wide && lists.includes(state.index) && (
        <View style={styles.detail}>
          <wide.RestingPane state={state} />
        </View>
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ hairline }) => ({
  window: { flex: 1, flexDirection: 'row' },
  list: { width: WIDE.list, borderRightWidth: 1, borderRightColor: hairline },
  detail: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
}));
