// ─── Meetings: somebody else's video track, as a stream to show ──────────────

const pictures = new WeakMap<MediaStreamTrack, MediaStream>();

/**
 * The same stream each time, for as long as the connection lasts. Android crashes on releasing a
 * stream whose track is gone, and a connection disposes of its tracks just after it says "closed".
 */
export function remotePicture(connection: RTCPeerConnection, track: MediaStreamTrack): MediaStream {
  const known = pictures.get(track);
  if (known) return known;

  const picture: MediaStream & { release?(): void } = new MediaStream([track]);
  pictures.set(track, picture);
  connection.addEventListener('signalingstatechange', () => {
    if (connection.signalingState === 'closed') picture.release?.();
  });
  return picture;
}
