// ─── Settings: the rows for notifications, the support desk and privacy ──────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { showFailure } from '../../stores/toastStore';
import { LinkRow } from '../ui/LinkRow';

const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

export function AlertsAndHelpRows(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <>
      <LinkRow
        icon="notifications-outline"
        title="Notifications"
        opens="Notifications"
        onPress={() => navigate('Notifications')}
      />
      <LinkRow
        icon="help-buoy-outline"
        title="Support desk"
        opens="SupportDesk"
        onPress={() => navigate('SupportDesk')}
      />
      {PRIVACY_POLICY_URL ? (
        <LinkRow
          icon="shield-checkmark-outline"
          title="Privacy policy"
          onPress={() => Linking.openURL(PRIVACY_POLICY_URL).catch(showFailure)}
        />
      ) : null}
    </>
  );
}
