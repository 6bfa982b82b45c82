// ─── Device: WebRTC in a browser ─────────────────────────────────────────────

import { selectedRouteType, useAudioRouteStore } from '../../../stores/audioRouteStore';

/** A browser cannot choose the earpiece, so there Speaker is simply the louder setting. */
const HANDSET_VOLUME = 0.6;

export function mediaDevices(): MediaDevices {
  return navigator.mediaDevices;
}

/** A touch screen tells a phone or tablet from a desktop. */
export function hasBackCamera(): boolean {
  return navigator.maxTouchPoints > 0;
}

/** Returns the function that stops it. */
export function playRemoteAudio(connection: RTCPeerConnection): () => void {
  const player = new Audio();

  function setVolume(): void {
    const onSpeaker = selectedRouteType(useAudioRouteStore.getState().routes) === 'Speaker';
    player.volume = onSpeaker ? 1 : HANDSET_VOLUME;
  }

  function play({ track }: RTCTrackEvent): void {
    if (track.kind !== 'audio') return;
    setVolume();
    player.srcObject = new MediaStream([track]);
    // It rejects when the call ends before any sound has come.
    player.play().catch(() => undefined);
  }

  connection.addEventListener('track', play);
  const unsubscribe = useAudioRouteStore.subscribe(setVolume);
  return () => {
    unsubscribe();
    connection.removeEventListener('track', play);
    player.srcObject = null;
  };
}
