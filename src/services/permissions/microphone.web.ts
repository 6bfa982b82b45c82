// ─── Permissions: the microphone in a browser ────────────────────────────────

import { Refusal } from '#domain/refusal';
import { capture, isCaptureDenied, release } from '../calling/device/capture';
import type { Permission } from './permission';

let status: PermissionStatus | undefined;

/** The address bar changes it without the page ever being left, which `onChange` reports. */
export async function microphonePermission(onChange: () => void): Promise<Permission> {
  status ??= await navigator.permissions.query({ name: 'microphone' });
  status.onchange = onChange;
  return status.state === 'prompt' ? 'undetermined' : status.state;
}

export async function requestMicrophone(): Promise<void> {
  try {
    release(await capture({ audio: true }));
  } catch (error) {
    if (isCaptureDenied(error)) return;
    throw new Refusal('failed-precondition', 'No microphone was found. Connect one and try again.');
  }
}
