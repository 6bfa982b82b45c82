// ─── Navigation: the stack of screens over the tabs ──────────────────────────

import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCovered } from '../stores/coverStore';
import { useIsOnline } from '../stores/networkStore';
import { useQuestionStore } from '../stores/questionStore';
import { usePalette } from '../theme/usePalette';
import { loadDeferredCode } from '../utils/onDemand';
import { navigationRef } from './navigationRef';
import { ADMIN_ROUTES, MEMBER_ROUTES, type StackParams } from './routeTable';
import { screenFrame } from './screenFrame';
import { TabNavigator } from './TabNavigator';
import { TABS } from './tabs';

/** Long enough for the dialpad to be ready first. */
const BACKGROUND_LOAD_DELAY_MS = 3000;

const Stack = createNativeStackNavigator<StackParams>();

function pathsOf(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

const linking: LinkingOptions<StackParams> = {
  prefixes: ['dialfinch://', 'https://*'],
  // The default knows only a link that started the app, not one that came before the navigator did.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(ADMIN_ROUTES) },
  },
};

export function SignedInNavigator({ isAdmin }: { isAdmin: boolean }): ReactNode {
  const { sky, isDark } = usePalette();
  const online = useIsOnline();
  const covered = useIsCovered();
  const asking = useQuestionStore((state) => state.open !== null);

  useEffect(() => {
    if (!online) return undefined;
    const timer = setTimeout(loadDeferredCode, BACKGROUND_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [online]);

  // The next user must not be led to this one's link.
  useEffect(() => clearInitialURL, []);

  return (
    <View aria-hidden={covered || asking} style={styles.fill}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        documentTitle={{ formatter: () => 'Dialfinch' }}
        theme={{
          ...DefaultTheme,
          dark: isDark,
          colors: { ...DefaultTheme.colors, background: sky[1] },
        }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenFrame}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(isAdmin ? ADMIN_ROUTES : MEMBER_ROUTES).map(([name, { screen }]) => (
            <Stack.Screen key={name} name={name as keyof StackParams} component={screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
