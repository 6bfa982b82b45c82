// ─── Device: the microphone and camera ───────────────────────────────────────

import { mediaDevices } from './webrtc';

/** A browser's name for a refused permission, and react-native-webrtc's. */
const DENIALS = ['NotAllowedError', 'SecurityError'];

/** Asks for permission if need be. A phone gives what it may: check the tracks when asking for both. */
export async function capture(wanted: MediaStreamConstraints): Promise<MediaStream> {
  return mediaDevices().getUserMedia(wanted);
}

export function isCaptureDenied(error: unknown): boolean {
  return DENIALS.includes((error as Error).name);
}

export function release(stream: MediaStream & { release?(): void }): void {
  stream.getTracks().forEach((track) => track.stop());
  // On a phone the native capturer lives on until it is released.
  stream.release?.();
}
