// ─── Audio: reading an uploaded file as one channel ──────────────────────────

import { Readable } from 'node:stream';

import { secondsInMinute } from 'date-fns/constants';

import { AUDIO_FORMATS_TEXT, MAX_CLIP_MINUTES } from '#domain/model/audio';
import { Refusal } from '#domain/refusal';

export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

type Decoder = 'm4a' | 'mp3' | 'wav' | 'webm' | 'opus' | 'oga' | 'aac' | 'flac';

/** By what the bytes say, whatever the name does. Android and Safari label their M4A as MP4 or 3GP. */
const DECODERS: Record<string, Decoder> = {
  m4a: 'm4a',
  mp4: 'm4a',
  '3gp': 'm4a',
  mp3: 'mp3',
  wav: 'wav',
  webm: 'webm',
  opus: 'opus',
  ogg: 'oga',
  aac: 'aac',
  flac: 'flac',
};

const MAX_SECONDS = MAX_CLIP_MINUTES * secondsInMinute;

/** Hours of audio fit in a few megabytes, so it is decoded a piece at a time and stopped early. */
const PIECE_BYTES = 256 * 1024;

function* piecesOf(bytes: Buffer): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield new Uint8Array(bytes.subarray(start, start + PIECE_BYTES));
  }
}

/** A phone writes an M4A's index last, so it decodes all at once: its header is asked first. */
function statedSeconds(m4a: Buffer): number {
  const header = m4a.subarray(m4a.lastIndexOf('mvhd') + 'mvhd'.length);
  const isWide = header[0] === 1;
  const ticksPerSecond = header.readUInt32BE(isWide ? 20 : 12);
  return header.readInt32BE(isWide ? 28 : 16) / ticksPerSecond;
}

function mixed([first = new Float32Array(), ...others]: Float32Array[]): Float32Array {
  return first.map((sample, index) =>
    others.reduce((sum, channel) => sum + (channel[index] ?? 0), sample),
  );
}

function joined(parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

async function decode(bytes: Buffer): Promise<MonoAudio | 'tooLong' | 'notAudio'> {
  const { fileTypeFromBuffer } = await import('file-type');
  const decoder = DECODERS[(await fileTypeFromBuffer(bytes))?.ext ?? ''];
  if (!decoder) return 'notAudio';
  if (decoder === 'm4a' && statedSeconds(bytes) > MAX_SECONDS + 1) return 'tooLong';

  const { decodeChunked } = await import('audio-decode');
  const parts: Float32Array[] = [];
  let sampleRate = 0;
  let seconds = 0;
  for await (const piece of decodeChunked(Readable.from(piecesOf(bytes)), decoder)) {
    const part = mixed(piece.channelData);
    parts.push(part);
    sampleRate = piece.sampleRate;
    seconds += part.length / sampleRate;
    if (Math.floor(seconds) > MAX_SECONDS) return 'tooLong';
  }
  return seconds > 0 ? { samples: joined(parts), sampleRate } : 'notAudio';
}

export async function decodeUpload(bytes: Buffer, fileName: string): Promise<MonoAudio> {
  const audio = await decode(bytes).catch(() => 'notAudio' as const);
  if (typeof audio !== 'string') return audio;

  const reasons = {
    tooLong: `is longer than ${MAX_CLIP_MINUTES} minutes.`,
    notAudio: `is not audio, or is damaged. Use ${AUDIO_FORMATS_TEXT}.`,
  };
  throw new Refusal('invalid-argument', `“${fileName}” ${reasons[audio]}`);
}
