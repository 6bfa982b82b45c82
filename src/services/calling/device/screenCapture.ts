// ─── Device: capturing a phone’s screen ─────────────────────────────────────

import { Platform } from 'react-native';

import { mediaDevices } from './webrtc';

/** An iPhone shows other apps only to a broadcast extension, which this app does not have. */
export function canCaptureScreen(): boolean {
  return Platform.OS === 'android';
}

/** Null when the user declines the system's question. */
export async function captureScreen(): Promise<MediaStream | null> {
  try {
    return await mediaDevices().getDisplayMedia();
  } catch (error) {
    // react-native-webrtc gives this name as the message.
    if ((error as Error).message === 'NotAllowedError') return null;
    throw error;
  }
}
