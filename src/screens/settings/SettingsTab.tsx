// ─── Screen: the Settings tab ────────────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Scroller } from '../../components/page/Scroller';
import { TabPage } from '../../components/page/TabPage';
import { PushPermissionBanner } from '../../components/push/PushPermissionBanner';
import { AlertsAndHelpRows } from '../../components/settings/AlertsAndHelpRows';
import { StatusRows } from '../../components/status/StatusRows';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import type { Choice } from '../../components/ui/ChoiceSheet';
import { LinkRow } from '../../components/ui/LinkRow';
import { Monogram } from '../../components/ui/Monogram';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useOwnQueues } from '../../hooks/queues/useOwnQueues';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useAppearanceStore, type Appearance } from '../../stores/appearanceStore';

const APPEARANCES: Choice<Appearance>[] = [
  {
    value: 'system',
    label: 'System',
    detail: 'Follows this device',
    icon: 'phone-portrait-outline',
  },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function SettingsTab(): ReactNode {
  const { user, company, extension } = useAccount();
  const { navigate } = useNavigation();
  const chosen = useAppearanceStore((state) => state.appearance);
  const isInQueue = useOwnQueues().rows.length > 0;
  const signOut = useSignOut();

  return (
    <TabPage title="Settings">
      <Scroller>
        <PushPermissionBanner />
        <LinkRow
          leading={<Monogram name={user.displayName} size={54} />}
          title={user.displayName}
          detail={`Ext. ${extension?.number} · ${company.name}`}
          opens="Profile"
          onPress={() => navigate('Profile')}
        />
        <Section title="Calls">
          <LinkRow
            icon="call-outline"
            title="My phone"
            detail="Answering rules, voicemail, desk phone"
            opens="MyPhone"
            onPress={() => navigate('MyPhone')}
          />
          <LinkRow
            icon="pulse-outline"
            title="Will my phone ring?"
            detail="Check this device, and get a test call"
            opens="RingCheck"
            onPress={() => navigate('RingCheck')}
          />
          <StatusRows />
          {isInQueue && (
            <LinkRow
              icon="people-outline"
              title="My queues"
              detail="Who is waiting, and who is free"
              opens="MyQueues"
              onPress={() => navigate('MyQueues')}
            />
          )}
          {user.role === 'admin' && (
            <LinkRow
              icon="business-outline"
              title="Admin"
              detail="People, numbers, menus and queues"
              onPress={() => navigate('Admin')}
            />
          )}
        </Section>
        <Section title="App">
          <ChoiceRow
            icon="contrast-outline"
            title="Appearance"
            choices={APPEARANCES}
            value={chosen}
            onChange={(appearance) => useAppearanceStore.setState({ appearance })}
          />
          <LinkRow
            icon="phone-portrait-outline"
            title="Devices"
            detail="Where you’re signed in"
            opens="Devices"
            onPress={() => navigate('Devices')}
          />
          <AlertsAndHelpRows />
        </Section>
        <Row
          icon="log-out-outline"
          tone="danger"
          title="Sign out"
          disabled={signOut.busy}
          onPress={signOut.run}
        />
      </Scroller>
    </TabPage>
  );
}
