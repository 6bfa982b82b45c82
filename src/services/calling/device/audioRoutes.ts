// ─── Device: the earpiece, speaker and headsets of a phone ───────────────────

import { Platform } from 'react-native';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';

import {
  BUILT_IN_ROUTES,
  selectedRouteType,
  useAudioRouteStore,
  type AudioRoute,
} from '../../../stores/audioRouteStore';

/** Darkens the screen against the ear, so that a cheek presses nothing. */
function setProximityGuard(on: boolean): void {
  if (Platform.OS === 'android') {
    if (on) InCallManager.turnScreenOff();
    else InCallManager.turnScreenOn();
  } else if (on) {
    InCallManager.startProximitySensor();
  } else {
    InCallManager.stopProximitySensor();
  }
}

let latestRequest = 0;

export async function refreshAudioRoutes(): Promise<void> {
  latestRequest += 1;
  const request = latestRequest;
  // It fails while another app's call has the audio; the routes are read again when that ends.
  const routes = (await CallKeep.getAudioRoutes().catch(() => [])) as AudioRoute[];
  if (request !== latestRequest || routes.length === 0) return;

  useAudioRouteStore.setState({ routes });
  setProximityGuard(selectedRouteType(routes) === 'Phone');
}

export function resetAudioRoutes(): void {
  latestRequest += 1;
  useAudioRouteStore.setState({ routes: BUILT_IN_ROUTES });
  setProximityGuard(false);
}
