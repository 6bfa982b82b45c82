// ─── Meetings: the sound on a connection ─────────────────────────────────────

import { followVisit, type Visit } from '../../stores/meetingStore';
import { ownLine } from './ownLine';

const fed = new Set<RTCPeerConnection>();

export function isHeard({ micOn, paused }: Visit): boolean {
  return micOn && !paused;
}

/** For a connection that has been negotiated. Returns the function that stops it. */
export function feedSound(id: string, connection: RTCPeerConnection): () => void {
  function changed({ paused }: Visit): void {
    const voices = ownLine(connection, 'audio')?.receiver.track;
    if (voices) voices.enabled = !paused;
  }

  fed.add(connection);
  const stopFollowing = followVisit(id, { changed });
  return () => {
    fed.delete(connection);
    stopFollowing();
  };
}

/** From 0 to 1. Only a connection's statistics give this on a phone. */
export async function microphoneLevel(): Promise<number> {
  // Asked before its handshake, WebRTC never again reports the certificate for the security code.
  const connection = [...fed].find(({ connectionState }) => connectionState === 'connected');
  const sender = connection && ownLine(connection, 'audio')?.sender;
  const report = await sender?.getStats().catch(() => undefined);

  let level = 0;
  report?.forEach((stats) => {
    if (stats.type === 'media-source') level = stats.audioLevel ?? 0;
  });
  return level;
}
