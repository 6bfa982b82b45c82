// ─── Navigation: the tabs, once the user has an extension ────────────────────

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useAccount } from '../context/AccountContext';
import { AwaitingExtensionScreen } from '../screens/session/AwaitingExtensionScreen';
import { PillTabBar } from './PillTabBar';
import { screenFrame, WaitingPage } from './screenFrame';
import { TABS, type TabName, type TabParams } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const { user, company, extension } = useAccount();
  if (!user.extensionId) return <AwaitingExtensionScreen />;
  if (!extension) return <WaitingPage />;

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
        <Tabs.Screen key={name} name={name} component={TABS[name].screen} />
      ))}
    </Tabs.Navigator>
  );
}
