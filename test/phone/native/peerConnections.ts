// ─── Native fakes: connections that negotiate, and carry no media ────────────

import { randomUUID } from 'node:crypto';

import { LOOPBACK } from '#dev/addresses';
import { host } from './device';
import { disposeTrack, newTrack, tracks } from './mediaStreams';

type Description = { type: string; sdp: string };
type Line = ReturnType<typeof newLine>;

const FINGERPRINT = Array(32).fill('AB').join(':');
const CANDIDATE = `candidate:1 1 udp 1 ${LOOPBACK} 9 typ host`;
const CODECS = { audio: [0, 'PCMU/8000'], video: [96, 'VP8/90000'] };
const rtpParameters = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [{ active: true }] };

export const connections = new Map<number, { lines: Line[]; hasRemoteOffer: boolean }>();

/** The sources of the tracks that open connections are sending. */
export const sending = () =>
  [...connections.values()]
    .flatMap(({ lines }) => lines)
    .flatMap(({ sentTrackId }) => tracks.get(sentTrackId ?? '')?.source ?? []);

/** WebRTC takes the phone's audio session for any line that it has described as active. */
export const holdsAudioSession = () =>
  [...connections.values()].some(({ lines }) => lines.some(({ isActive }) => isActive));

function newLine(peerConnectionId: number, kind: string, order: number) {
  const end = () => ({ id: randomUUID(), peerConnectionId, rtpParameters });
  return {
    kind,
    order,
    peerConnectionId,
    mid: String(order),
    direction: 'sendrecv',
    isActive: false,
    sentTrackId: null as string | null,
    sender: end(),
    receiver: { ...end(), track: newTrack(kind, 'remote', peerConnectionId) },
  };
}

const linesOf = (id: number) => connections.get(id)?.lines ?? [];
const listed = (line: Line) => ({
  transceiverOrder: line.order,
  transceiver: line,
  sender: line.sender,
});

function addLine(id: number, kind: string) {
  const line = newLine(id, kind, linesOf(id).length);
  linesOf(id).push(line);
  return line;
}

function describe(id: number, type: string): Description {
  const sections = linesOf(id).flatMap(({ kind, mid, order, direction }) => [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF ${CODECS[kind][0]}`,
    `c=IN IP4 ${LOOPBACK}`,
    `a=mid:${mid}`,
    `a=rtpmap:${CODECS[kind].join(' ')}`,
    `a=ssrc:${order + 1} cname:phone`,
    `a=fingerprint:sha-256 ${FINGERPRINT}`,
    `a=setup:${type === 'offer' ? 'actpass' : 'active'}`,
    'a=ice-ufrag:phone',
    'a=ice-pwd:no-check-is-ever-sent-with-it',
    'a=rtcp-mux',
    `a=${direction}`,
  ]);
  const bundle = `a=group:BUNDLE ${linesOf(id)
    .map(({ mid }) => mid)
    .join(' ')}`;
  const session = ['v=0', `o=- 1 1 IN IP4 ${LOOPBACK}`, 's=-', 't=0 0', bundle];
  return { type, sdp: [...session, ...sections, ''].join('\r\n') };
}

const outcome = (sdpInfo: Description) => ({ sdpInfo, transceiversInfo: [] });

function reportState(pcId: number, side: 'local' | 'remote', { type }: Description) {
  const signalingState = type === 'answer' ? 'stable' : `have-${side}-offer`;
  host.send('peerConnectionSignalingStateChanged', { pcId, signalingState });
  if (type === 'answer')
    host.send('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
}

export const peerConnections = {
  generateCertificate: async () => ({ certificateId: randomUUID(), fingerprints: [] }),
  receiverGetCapabilities: () => ({ codecs: [{ mimeType: 'video/VP8' }] }),
  peerConnectionInit: (_settings: unknown, id: number) =>
    connections.set(id, { lines: [], hasRemoteOffer: false }),
  peerConnectionAddTransceiver: (id: number, { type }) => listed(addLine(id, type)),
  peerConnectionCreateOffer: async (id: number) => outcome(describe(id, 'offer')),
  peerConnectionCreateAnswer: async (id: number) => outcome(describe(id, 'answer')),
  peerConnectionAddICECandidate: async (id: number) => describe(id, 'answer'),
  senderSetParameters: async (_id: number, _senderId: string, parameters: object) => parameters,
  createDataChannel: (peerConnectionId: number) => ({
    peerConnectionId,
    reactTag: randomUUID(),
    readyState: 'connecting',
  }),
  senderGetStats: async () => '[]',

  peerConnectionAddTrack(id: number, trackId: string) {
    const { kind } = tracks.get(trackId)!;
    const unused = linesOf(id).find((line) => line.kind === kind && !line.sentTrackId);
    return listed(Object.assign(unused ?? addLine(id, kind), { sentTrackId: trackId }));
  },

  async senderReplaceTrack(id: number, senderId: string, trackId: string | null) {
    linesOf(id).find(({ sender }) => sender.id === senderId)!.sentTrackId = trackId;
  },

  async transceiverSetDirection(id: number, senderId: string, direction: string) {
    linesOf(id).find(({ sender }) => sender.id === senderId)!.direction = direction;
  },

  async peerConnectionSetLocalDescription(pcId: number, given: Description | null) {
    const sdp = given ?? describe(pcId, connections.get(pcId)!.hasRemoteOffer ? 'answer' : 'offer');
    const candidate = { candidate: CANDIDATE, sdpMLineIndex: 0 };
    for (const line of linesOf(pcId)) line.isActive = line.direction !== 'inactive';
    reportState(pcId, 'local', sdp);
    host.send('peerConnectionGotICECandidate', { pcId, sdp, candidate });
    host.send('peerConnectionIceGatheringChanged', { pcId, sdp, iceGatheringState: 'complete' });
    return outcome(sdp);
  },

  async peerConnectionSetRemoteDescription(id: number, description: Description) {
    connections.get(id)!.hasRemoteOffer = description.type === 'offer';
    const newTransceivers = [...description.sdp.matchAll(/^m=(\w+).*?^a=mid:(\S+)/gms)]
      .slice(linesOf(id).length)
      .map(([, kind, mid]) => listed(Object.assign(addLine(id, kind), { mid })));
    reportState(id, 'remote', description);
    return { ...outcome(description), newTransceivers };
  },

  async peerConnectionGetStats() {
    const report = [
      { id: 'sound', type: 'inbound-rtp', kind: 'audio', packetsReceived: Date.now() },
      { id: 'key', type: 'certificate', fingerprint: FINGERPRINT },
      { id: 'path', type: 'transport', localCertificateId: 'key', remoteCertificateId: 'key' },
    ];
    return JSON.stringify(report.map((stats) => [stats.id, stats]));
  },

  peerConnectionClose(pcId: number) {
    host.send('peerConnectionStateChanged', { pcId, connectionState: 'closed' });
    host.send('peerConnectionSignalingStateChanged', { pcId, signalingState: 'closed' });
  },

  peerConnectionDispose(id: number) {
    linesOf(id).forEach(({ receiver }) => disposeTrack(receiver.track.id));
    connections.delete(id);
  },
};
