// ─── Stand-in switch: WebRTC, for apps and browsers ──────────────────────────

import { mulaw } from 'alawmulaw';
import { RTCPeerConnection, usePCMU as pcmuCodec, useVP8 as vp8Codec } from 'werift';

import { logFault } from '../faults';
import type { Media, MediaListener } from './media';
import { Packetiser } from './packetiser';
import { bundlingOnlyOpenSections, PCMU, withoutCandidates } from './sdp';
import { VideoLines } from './videoLines';

/** This switch does not measure the link, so a sender would otherwise creep up from 300 kbit/s. */
const FAST_LINK = 'x-google-start-bitrate=1500';

function newConnection(address: string): RTCPeerConnection {
  return new RTCPeerConnection({
    // This, and not the empty list, is what keeps werift from asking a public STUN server.
    iceLite: true,
    iceServers: [],
    iceUseIpv4: false,
    iceUseIpv6: false,
    iceAdditionalHostAddresses: [address],
    iceInterfaceAddresses: { udp4: address },
    bundlePolicy: 'max-bundle',
    codecs: { audio: [pcmuCodec()], video: [vp8Codec({ parameters: FAST_LINK })] },
  });
}

export function openWebRtc(address: string, listener: MediaListener): Media {
  const connection = newConnection(address);
  const audio = connection.addTransceiver('audio', { direction: 'sendrecv' });
  const video = new VideoLines(connection);
  const packets = new Packetiser();
  let iceRestarts = 0;

  // Not from the track: werift gives that only packets of a source that the SDP named, and an
  // answer made while ringing names none.
  audio.dtlsTransport.onRtp.subscribe(({ header, payload }) => {
    if (header.payloadType === PCMU) listener.onAudio(mulaw.decode(payload));
  });
  audio.dtlsTransport.onRtp.once(() => void audio.receiver.runRtcp());

  audio.dtlsTransport.onRtcp.subscribe(listener.onReport);

  // werift never starts ICE again once DTLS is up, which would leave the leg deaf after a restart.
  function resumeIce(): void {
    const ice = audio.dtlsTransport.iceTransport;
    if (ice.iceRestarts > iceRestarts) ice.start().catch(logFault);
    iceRestarts = ice.iceRestarts;
  }

  async function describe(type: 'offer' | 'answer'): Promise<string> {
    const draft = await (type === 'offer' ? connection.createOffer() : connection.createAnswer());
    await connection.setLocalDescription(draft);
    resumeIce();
    const { sdp } = connection.localDescription ?? draft;
    return video.labelled(bundlingOnlyOpenSections(sdp));
  }

  return {
    video,
    offer: () => describe('offer'),
    async answer(offer) {
      await connection.setRemoteDescription({ type: 'offer', sdp: withoutCandidates(offer) });
      return describe('answer');
    },
    async acceptAnswer(answer) {
      await connection.setRemoteDescription({ type: 'answer', sdp: withoutCandidates(answer) });
      video.requestKeyFrames();
    },
    send: (frame) => void audio.sender.sendRtp(packets.ofAudio(frame)).catch(listener.onFailure),
    close() {
      video.show(new Map());
      connection.close().catch(logFault);
    },
  };
}
