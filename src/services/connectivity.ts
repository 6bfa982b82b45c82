// ─── Service: following the connection, and whether the servers answer ───────

import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { AppState } from 'react-native';

import { USERS } from '#domain/model/user';
import { appServices } from '../config/appServices';
import { useNetworkStore } from '../stores/networkStore';
import { useSessionStore } from '../stores/sessionStore';

/** On a phone Firestore never hears of a reconnect, and would back off for up to a minute. */
async function reconnectFirestore(): Promise<void> {
  const { firestore } = appServices().backend;
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

function setReachable(reachable: boolean): void {
  if (reachable !== useNetworkStore.getState().reachable) useNetworkStore.setState({ reachable });
}

/**
 * Firestore answers from its cache once it has lost the server. The account already listens to the
 * user's document, so this costs no read.
 */
function watchServers(userId: string): () => void {
  return onSnapshot(
    doc(appServices().backend.firestore, USERS.path, userId),
    { includeMetadataChanges: true },
    ({ metadata }) => setReachable(!metadata.fromCache),
    // A refusal is an answer too.
    () => setReachable(true),
  );
}

export function watchConnectivity(): void {
  let stopWatchingServers: (() => void) | undefined;
  useSessionStore.subscribe(({ userId }, before) => {
    if (userId === before.userId) return;
    stopWatchingServers?.();
    setReachable(true);
    stopWatchingServers = userId ? watchServers(userId) : undefined;
  });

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
