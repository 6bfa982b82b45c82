// ─── Permissions: the microphone on a phone ──────────────────────────────────

import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { permissionIn, type Permission } from './permission';

/** A phone has no use for `onChange`: there it changes only while the app is away. */
export async function microphonePermission(_onChange: () => void): Promise<Permission> {
  return permissionIn(await getRecordingPermissionsAsync());
}

export async function requestMicrophone(): Promise<void> {
  await requestRecordingPermissionsAsync();
}
