// ─── Permissions: reading and asking for what calls and alerts need ──────────

import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { appServices } from '../../config/appServices';
import { useReadinessStore, type Readiness } from '../../stores/readinessStore';
import { ringSettings } from '../calling/device/ringSettings';
import { microphonePermission, requestMicrophone } from './microphone';

const REQUESTS = {
  microphone: requestMicrophone,
  notifications: () => appServices().pushService.requestPermission(),
};

export type PermissionName = keyof typeof REQUESTS;

export function askablePermissions(readiness: Readiness): PermissionName[] {
  const names = Object.keys(REQUESTS) as PermissionName[];
  return names.filter((name) => readiness[name] === 'undetermined');
}

/** One that the system will not report, as in an older browser, stays unknown. */
async function readPermissions(): Promise<void> {
  const [microphone, notifications] = await Promise.all([
    microphonePermission(readPermissions).catch(() => null),
    appServices()
      .pushService.getPermission()
      .catch(() => null),
  ]);
  const android = ringSettings();
  useReadinessStore.setState({
    microphone,
    notifications,
    canUseFullScreen: android?.fullScreenIntent.allowsRinging() ?? null,
    canRunInBackground: android?.battery.allowsRinging() ?? null,
  });
}

/** Reads them again whenever the user comes back, perhaps from the system's settings. */
export function watchPermissions(): void {
  void readPermissions();
  AppState.addEventListener('change', readPermissions);
}

/** Shows the system's question, or its settings if it will not ask again. */
export async function obtainPermission(name: PermissionName): Promise<void> {
  if (useReadinessStore.getState()[name] === 'denied') return openSettings();
  await REQUESTS[name]();
  await readPermissions();
}

/** In turn, because a phone shows one question at a time. */
export async function askForPermissions(): Promise<void> {
  for (const name of askablePermissions(useReadinessStore.getState())) await obtainPermission(name);
}
