// ─── Native fakes: WebRTC's tracks and streams, after WebRTCModule.java ──────

import { randomUUID } from 'node:crypto';

import { device, isIos } from './device';

export interface Track {
  id: string;
  kind: string;
  /** 'microphone', 'user' or 'environment' for a camera, 'screen' or 'remote'. */
  source: string;
  isDisposed: boolean;
}

export const tracks = new Map<string, Track>();
export const streams = new Map<string, Set<Track>>();

/** The microphone and cameras that are open. */
export const capturing = () =>
  [...tracks.values()]
    .filter((track) => !track.isDisposed && track.source !== 'remote')
    .map(({ source }) => source);

export function newTrack(kind: string, source: string, peerConnectionId = -1) {
  const id = randomUUID();
  tracks.set(id, { id, kind, source, isDisposed: false });
  return {
    id,
    kind,
    peerConnectionId,
    remote: source === 'remote',
    enabled: true,
    readyState: 'live',
  };
}

/** The module forgets a track when it disposes of it, and then ignores calls that name it. */
function knownTrack(id: string) {
  const track = tracks.get(id);
  return track?.isDisposed ? undefined : track;
}

export function disposeTrack(id: string) {
  Object.assign(knownTrack(id) ?? {}, { isDisposed: true });
}

export const mediaStreams = {
  requestPermission: async () => true,

  getUserMedia({ audio, video }, succeed: (streamId: string, made: object[]) => void) {
    const made = [
      audio && newTrack('audio', 'microphone'),
      video && newTrack('video', video.facingMode),
    ].filter(Boolean);
    const streamId = randomUUID();
    streams.set(streamId, new Set(made.map(({ id }) => tracks.get(id)!)));
    succeed(streamId, made);
  },

  async getDisplayMedia() {
    const track = newTrack('video', 'screen');
    const streamId = randomUUID();
    streams.set(streamId, new Set([tracks.get(track.id)!]));
    return { streamId, track };
  },

  mediaStreamCreate: (streamId: string) => streams.set(streamId, new Set()),
  mediaStreamTrackRelease: disposeTrack,

  mediaStreamAddTrack(streamId: string, _connectionId: number, trackId: string) {
    const track = knownTrack(trackId);
    if (track) streams.get(streamId)?.add(track);
  },

  mediaStreamRemoveTrack(streamId: string, _connectionId: number, trackId: string) {
    const track = knownTrack(trackId);
    if (track) streams.get(streamId)?.delete(track);
  },

  /** On Android a stream disposes of the tracks that it still holds, on a thread with no handler. */
  mediaStreamRelease(streamId: string) {
    const held = streams.get(streamId) ?? [];
    streams.delete(streamId);
    if (isIos) return;
    for (const { id, source, isDisposed } of held) {
      if (isDisposed)
        device.faults.push(`IllegalStateException: the ${source} track has been disposed.`);
      disposeTrack(id);
    }
  },
};
