// ─── Stand-in switch: one stream's audio and keys as numbered RTP packets ────

import { randomInt } from 'node:crypto';

import { mulaw } from 'alawmulaw';
import { RtpHeader, RtpPacket } from 'werift';

import { FRAME_SAMPLES, type Samples } from '../audio/frames';
import { PCMU } from './sdp';

/** In the order of RFC 4733's event numbers. */
export const KEYS = '0123456789*#';

const KEY_SAMPLES = 5 * FRAME_SAMPLES;
const KEY_DOWN = 0x0a;
const KEY_UP = 0x8a;

export class Packetiser {
  private readonly ssrc = randomInt(2 ** 32);
  private packets = 0;
  private frames = 0;

  ofAudio(frame: Samples): RtpPacket {
    this.frames += 1;
    return this.next({ payloadType: PCMU }, Buffer.from(mulaw.encode(frame)));
  }

  /** The press, then its end three times, as RFC 4733 asks. */
  ofKey(key: string, payloadType: number): RtpPacket[] {
    this.frames += 1;
    return [KEY_DOWN, KEY_UP, KEY_UP, KEY_UP].map((state) => {
      const event = Buffer.from([KEYS.indexOf(key), state, 0, 0]);
      event.writeUInt16BE(KEY_SAMPLES, 2);
      return this.next({ payloadType, marker: state === KEY_DOWN }, event);
    });
  }

  private next(fields: Partial<RtpHeader>, payload: Buffer): RtpPacket {
    this.packets += 1;
    const header = new RtpHeader({
      ...fields,
      ssrc: this.ssrc,
      sequenceNumber: this.packets % 2 ** 16,
      timestamp: (this.frames * FRAME_SAMPLES) % 2 ** 32,
    });
    return new RtpPacket(header, payload);
  }
}
