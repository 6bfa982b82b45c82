// ─── Telephony: one call's PCMU audio and RFC 4733 keys ──────────────────────

import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { mulaw } from 'alawmulaw';

import { LOOPBACK } from '#dev/addresses';
import { keySamples, SAMPLE_RATE, toneSamples } from './tones';

const FRAME_MS = 20;
const FRAME_SAMPLES = (SAMPLE_RATE * FRAME_MS) / 1000;
const HEADER_BYTES = 12;
const PCMU = 0;
const KEY_EVENT = 101;
const TOP_BIT = 0x80;
const KEYS = '0123456789*#';
const KEY_FRAMES = 6;
const KEY_VOLUME = 10;
const KEY_GAP_MS = 120;

export type Direction = 'sendrecv' | 'sendonly' | 'recvonly' | 'inactive';

export type RtpStream = Awaited<ReturnType<typeof openRtpStream>>;

export async function openRtpStream(onFrame: (pcmu: Uint8Array) => void, inBandKeys = false) {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK), 'listening');
  const { port } = socket.address();
  const source = randomInt(2 ** 31);
  const openedAt = Date.now();
  let farPort = 0;
  let sequence = 0;
  let sdpVersion = 0;
  let clock: NodeJS.Timeout | undefined;
  let isOpen = true;
  let soundedKey = '';

  /** By timestamp, which all the packets of one key share. */
  const keysReceived = new Map<number, string>();

  socket.on('message', (packet) => {
    const payloadType = packet[1] & ~TOP_BIT;
    if (payloadType === PCMU) onFrame(packet.subarray(HEADER_BYTES));
    if (payloadType === KEY_EVENT)
      keysReceived.set(packet.readUInt32BE(4), KEYS[packet[HEADER_BYTES]]);
  });

  const currentTimestamp = () => Math.floor((Date.now() - openedAt) / FRAME_MS) * FRAME_SAMPLES;

  function send(payloadType: number, timestamp: number, payload: Uint8Array) {
    const header = Buffer.alloc(HEADER_BYTES);
    header.set([TOP_BIT, payloadType]);
    header.writeUInt16BE(++sequence % 2 ** 16, 2);
    header.writeUInt32BE(timestamp, 4);
    header.writeUInt32BE(source, 8);
    transmit(Buffer.concat([header, payload]));
  }

  function transmit(packet: Buffer) {
    if (isOpen && farPort) socket.send(packet, farPort, LOOPBACK);
  }

  function onPacket(take: (packet: Buffer) => void) {
    socket.on('message', take);
  }

  const stop = () => clearInterval(clock);

  function play(hz: number) {
    stop();
    let timestamp = currentTimestamp();
    clock = setInterval(() => {
      for (; timestamp <= currentTimestamp(); timestamp += FRAME_SAMPLES) {
        const samples = soundedKey
          ? keySamples(soundedKey, FRAME_SAMPLES, timestamp)
          : toneSamples(hz, FRAME_SAMPLES, timestamp);
        send(PCMU, timestamp, mulaw.encode(samples));
      }
    }, FRAME_MS / 2);
  }

  async function soundKey(key: string) {
    soundedKey = key;
    await delay(KEY_FRAMES * FRAME_MS);
    soundedKey = '';
    await delay(KEY_GAP_MS);
  }

  async function signalKey(key: string) {
    const timestamp = currentTimestamp();
    const report = (frames: number, flags: number) => {
      const event = Buffer.from([KEYS.indexOf(key), flags | KEY_VOLUME, 0, 0]);
      event.writeUInt16BE(frames * FRAME_SAMPLES, 2);
      send(frames === 1 ? TOP_BIT | KEY_EVENT : KEY_EVENT, timestamp, event);
    };
    for (let frames = 1; frames < KEY_FRAMES; frames++) {
      report(frames, 0);
      await delay(FRAME_MS);
    }
    // The RFC sends a key's end three times.
    for (let repeat = 0; repeat < 3; repeat++) report(KEY_FRAMES, TOP_BIT);
    await delay(KEY_GAP_MS);
  }

  const describe = (direction: Direction = 'sendrecv') =>
    [
      'v=0',
      `o=- ${source} ${++sdpVersion} IN IP4 ${LOOPBACK}`,
      's=-',
      `c=IN IP4 ${LOOPBACK}`,
      't=0 0',
      `m=audio ${port} RTP/AVP ${PCMU}${inBandKeys ? '' : ` ${KEY_EVENT}`}`,
      `a=rtpmap:${PCMU} PCMU/${SAMPLE_RATE}`,
      ...(inBandKeys ? [] : [`a=rtpmap:${KEY_EVENT} telephone-event/${SAMPLE_RATE}`]),
      `a=ptime:${FRAME_MS}`,
      `a=${direction}`,
      '',
    ].join('\r\n');

  function aimAt(sdp: string) {
    farPort = Number(sdp.match(/m=audio (\d+)/)?.[1] ?? farPort);
  }

  function close() {
    stop();
    if (isOpen) socket.close();
    isOpen = false;
  }

  const press = inBandKeys ? soundKey : signalKey;
  return { describe, aimAt, play, press, keysReceived, transmit, onPacket, stop, close };
}
