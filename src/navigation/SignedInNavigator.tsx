// ─── Navigation: the stack of screens over the tabs ──────────────────────────

import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCovered } from '../stores/coverStore';
import { useQuestionStore } from '../stores/questionStore';
import { IS_PHONE, isWide } from '../theme/useIsWide';
import { usePalette } from '../theme/usePalette';
import { navigationRef } from './navigationRef';
import { paneRouter } from './paneRouter';
import { Panes } from './Panes';
import type { Route, StackParams } from './route';
import { screenFrame } from './screenFrame';
import { TabNavigator } from './TabNavigator';
import { TABS } from './tabs';
import { useRouteTable, type RouteTable } from './useRouteTable';
import { useStackRoutes } from './useStackRoutes';

const Stack = createNativeStackNavigator<StackParams>();

function pathsOf(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

function linkingTo(routes: Record<string, Route>, table?: RouteTable): LinkingOptions<StackParams> {
  return {
    prefixes: ['dialfinch://', 'https://*'],
    // The default knows only a link that started the app, not one that came before the navigator did.
    getInitialURL: getLinkingURL,
    getStateFromPath(path, config) {
      const linked = getStateFromPath(path, config);
      return linked && table && isWide() ? table.wideLayout().besideItsList(linked) : linked;
    },
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(routes) },
    },
  };
}

export function SignedInNavigator({ isAdmin }: { isAdmin: boolean }): ReactNode {
  const { sky, isDark } = usePalette();
  const { routes, onUnhandledAction } = useStackRoutes(isAdmin);
  const table = useRouteTable({ waitForIt: false });
  const linking = useMemo(() => linkingTo(routes, table), [routes, table]);
  const covered = useIsCovered();
  const asking = useQuestionStore((state) => state.open !== null);

  // The next user must not be led to this one's link.
  useEffect(() => clearInitialURL, []);

  return (
    <View aria-hidden={covered || asking} style={styles.fill}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        onUnhandledAction={onUnhandledAction}
        documentTitle={{ enabled: false }}
        theme={{
          ...DefaultTheme,
          dark: isDark,
          colors: { ...DefaultTheme.colors, background: sky[1] },
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
          screenLayout={screenFrame}
          layout={IS_PHONE ? undefined : (stack) => <Panes {...stack} />}
          UNSTABLE_router={paneRouter}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(routes).map(([name, { screen }]) => (
            <Stack.Screen key={name} name={name as keyof StackParams} getComponent={screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
