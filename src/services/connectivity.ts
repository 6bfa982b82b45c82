// ─── Service: following the device's connection ──────────────────────────────

import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { appServices } from '../config/appServices';
import { useNetworkStore } from '../stores/networkStore';

/** On a phone Firestore never hears of a reconnect, and would back off for up to a minute. */
async function reconnectFirestore(): Promise<void> {
  const { firestore } = appServices().backend;
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

export function watchConnectivity(): void {
  // The default check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected, type }) => {
    const before = useNetworkStore.getState();
    const online = isConnected !== false;
    const moved = before.transport !== null && before.transport !== type;
    if (online && (!before.online || moved)) void reconnectFirestore();

    onlineManager.setOnline(online);
    useNetworkStore.setState({ online, transport: type });
  });

  // iOS never tells of a change that came while the app was in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
}
