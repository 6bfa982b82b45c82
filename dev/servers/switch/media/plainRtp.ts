// ─── Stand-in switch: plain RTP, for desk phones and the trunk ───────────────

import { createSocket } from 'node:dgram';

import { mulaw } from 'alawmulaw';
import { isRtcp, RtpPacket } from 'werift';

import { LOOPBACK } from '../../../addresses';
import { guarded } from '../faults';
import type { Media, MediaListener } from './media';
import { KEYS, Packetiser } from './packetiser';
import { audioDirection, audioPort, keyPayloadType, PCMU, plainDescription, REPLY_TO } from './sdp';

const USUAL_KEY_TYPE = 101;

export function openPlainRtp(listener: MediaListener): Media {
  const socket = createSocket('udp4').on('error', listener.onFailure);
  const ownPort = new Promise<number>((resolve) => {
    socket.bind(0, LOOPBACK, () => resolve(socket.address().port));
  });
  const packets = new Packetiser();
  let farPort = 0;
  let keyType = USUAL_KEY_TYPE;
  let lastKeyTimestamp: number | undefined;
  // A caller who sends no audio is sent none, which keeps a thousand such callers cheap.
  let wantsAudio = false;

  function receive({ header, payload }: RtpPacket): void {
    if (header.payloadType === PCMU) {
      wantsAudio = true;
      listener.onAudio(mulaw.decode(payload));
    }
    // Every packet of one key press carries the same timestamp.
    if (header.payloadType === keyType && header.timestamp !== lastKeyTimestamp) {
      lastKeyTimestamp = header.timestamp;
      listener.onKey(KEYS.charAt(payload.readUInt8(0)));
    }
  }
  socket.on(
    'message',
    guarded((bytes) => {
      if (!isRtcp(bytes)) receive(RtpPacket.deSerialize(bytes));
    }),
  );

  function follow(description: string): void {
    farPort = audioPort(description);
    keyType = keyPayloadType(description) ?? keyType;
  }

  function send(packet: RtpPacket): void {
    if (farPort) socket.send(packet.serialize(), farPort, LOOPBACK);
  }

  return {
    offer: async () => plainDescription(await ownPort, keyType, 'sendrecv'),
    async answer(offer) {
      follow(offer);
      return plainDescription(await ownPort, keyType, REPLY_TO[audioDirection(offer)]);
    },
    async acceptAnswer(answer) {
      follow(answer);
      wantsAudio = audioDirection(answer) !== 'inactive';
    },
    send(frame) {
      if (wantsAudio) send(packets.ofAudio(frame));
    },
    sendKey: (key) => packets.ofKey(key, keyType).forEach(send),
    close: () => void socket.close(),
  };
}
