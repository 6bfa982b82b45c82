// ─── Navigation: the tabs, once the user has an extension ────────────────────

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { useAccount } from '../context/AccountContext';
import { CallsTab } from '../screens/calls/CallsTab';
import { AwaitingExtensionScreen } from '../screens/session/AwaitingExtensionScreen';
import { NoAccountScreen } from '../screens/session/NoAccountScreen';
import { fixedScreen } from './fixedScreen';
import { PillTabBar } from './PillTabBar';
import { screenFrame } from './screenFrame';
import { TABS, type TabName, type TabParams } from './tabs';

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
  if (!user.extensionId) return <AwaitingExtensionScreen />;
  if (!extension) return <NoAccountScreen userId={user.id} />;

  const names = (Object.keys(TABS) as TabName[]).filter(
    (name) => name !== 'Meetings' || company.conferencing,
  );
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenFrame}
      tabBar={(bar) => <PillTabBar {...bar} />}
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
