// ─── Stand-in switch: what carries a SIP leg's sound ─────────────────────────

import { mulaw } from 'alawmulaw';
import { RtpHeader, RtpPacket } from 'werift';

import { FRAME_SAMPLES, type Samples } from '../audio/frames';
import type { VideoLines } from './videoLines';

export const PCMU = 0;

export interface Media {
  readonly video?: VideoLines;
  offer(): Promise<string>;
  answer(offer: string): Promise<string>;
  acceptAnswer(answer: string): Promise<void>;
  send(frame: Samples): void;
  close(): void;
}

export interface MediaListener {
  onAudio(samples: Samples): void;
  onKey(key: string): void;
  onFailure(error: unknown): void;
}

/** Turns one stream's frames into numbered G.711 packets. */
export function newPacketiser(ssrc?: number): (frame: Samples) => RtpPacket {
  let sent = 0;
  return (frame) => {
    sent += 1;
    const header = new RtpHeader({
      ssrc,
      payloadType: PCMU,
      sequenceNumber: sent % 2 ** 16,
      timestamp: (sent * FRAME_SAMPLES) % 2 ** 32,
    });
    return new RtpPacket(header, Buffer.from(mulaw.encode(frame)));
  };
}
