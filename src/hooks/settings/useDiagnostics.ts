// ─── Hook: what the support desk needs to know about this device ─────────────

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Diagnostics } from '#domain/api/support';
import { useCallStore } from '../../stores/callStore';
import { useNetworkStore } from '../../stores/networkStore';

const TRANSPORT_NAMES: Record<string, string> = { wifi: 'Wi-Fi', cellular: 'Mobile data' };

const LINE_NAMES = {
  starting: 'Starting',
  connecting: 'Connecting',
  ready: 'Registered',
  down: 'Not registered',
  closed: 'Closed',
};

export function useDiagnostics(): Diagnostics {
  const { online, transport } = useNetworkStore();
  const line = useCallStore((state) => state.line);
  return {
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
    device: Platform.select({
      ios: `iOS ${Platform.Version}`,
      android: `Android, API ${Platform.Version}`,
      default: 'Web browser',
    }),
    network: online ? (TRANSPORT_NAMES[transport ?? ''] ?? 'Online') : 'Offline',
    line: LINE_NAMES[line],
  };
}
