// ─── Device: WebRTC on a phone ───────────────────────────────────────────────

import { registerGlobals } from 'react-native-webrtc';

// JsSIP looks for the browser's globals.
registerGlobals();

export function mediaDevices(): MediaDevices {
  return navigator.mediaDevices;
}

export function hasBackCamera(): boolean {
  return true;
}

/** Returns the function that stops it. A phone plays remote audio tracks by itself. */
export function playRemoteAudio(_connection: RTCPeerConnection): () => void {
  return () => undefined;
}
