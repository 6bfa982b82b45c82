// ─── Meetings: keeping a connection in step with the devices ─────────────────

import { pictureLimit, type PictureLimit } from '../../../domain/meetings/room';
import { followVisit, type Visit } from '../../stores/meetingStore';

const fed = new Set<RTCPeerConnection>();

/** The first line of each kind is this device's own. The switch adds other people's after it. */
export function ownLine(
  connection: RTCPeerConnection,
  kind: 'audio' | 'video',
): RTCRtpTransceiver | undefined {
  return connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);
}

export function isHeard({ micOn, paused }: Visit): boolean {
  return micOn && !paused;
}

async function sendPicture(
  sender: RTCRtpSender,
  track: MediaStreamTrack | null,
  limit: PictureLimit,
): Promise<void> {
  await sender.replaceTrack(track);
  if (!track) return;

  const { width = limit.lines, height = limit.lines } = track.getSettings();
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) {
    encoding.maxBitrate = limit.bitsPerSecond;
    encoding.scaleResolutionDownBy = Math.max(1, Math.min(width, height) / limit.lines);
  }
  await sender.setParameters(parameters);
}

/** For a connection that has been negotiated. Returns the function that stops feeding it. */
export function feed(id: string, connection: RTCPeerConnection): () => void {
  let sent: { track: MediaStreamTrack | null; limit: PictureLimit } | undefined;
  let sending = Promise.resolve();

  function alignPicture({ camera, attendees, route, link }: Visit): void {
    const track = camera?.getVideoTracks()[0] ?? null;
    const limit = pictureLimit(attendees.length, route === 'direct', link === 'poor');
    const sender = ownLine(connection, 'video')?.sender;
    if (!sender || (track === sent?.track && limit === sent.limit)) return;

    sent = { track, limit };
    // It fails if the connection closes or renegotiates meanwhile; the next change tries again.
    sending = sending.then(() => sendPicture(sender, track, limit)).catch(() => (sent = undefined));
  }

  function changed(visit: Visit): void {
    const voices = ownLine(connection, 'audio')?.receiver.track;
    if (voices) voices.enabled = !visit.paused;
    if (visit.way === 'video') alignPicture(visit);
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
