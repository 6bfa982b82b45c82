// ─── Navigation: the tabs, once the user has an extension ────────────────────

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { useAccount } from '../context/AccountContext';
import { CallsTab } from '../screens/calls/CallsTab';
import { AwaitingExtensionScreen } from '../screens/session/AwaitingExtensionScreen';
import { NoAccountScreen } from '../screens/session/NoAccountScreen';
import { useIsWide } from '../theme/useIsWide';
import { fixedScreen } from './fixedScreen';
import { PillTabBar } from './PillTabBar';
import { screenFrame } from './screenFrame';
import { tabsOf, type TabName, type TabParams } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

const SCREENS: Record<TabName, ComponentType> = {
  Calls: CallsTab,
  Messages: fixedScreen('Messages'),
  Contacts: fixedScreen('Contacts'),
  Meetings: fixedScreen('Meetings'),
  Settings: fixedScreen('Settings'),
};

export function TabNavigator(): ReactNode {
  const { user, company, extension } = useAccount();
  const wide = useIsWide();
  if (!user.extensionId) return <AwaitingExtensionScreen />;
  if (!extension) return <NoAccountScreen userId={user.id} />;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenFrame}
      tabBar={(bar) => !wide && <PillTabBar {...bar} />}
    >
      {tabsOf(company).map((name) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
