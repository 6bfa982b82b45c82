// ─── Audio: the header of a telephone WAV file ───────────────────────────────

import { WaveFile } from 'wavefile';

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';

export const WAV_HEADER_BYTES = 44;

/** Where the header says how many bytes follow: for the whole file, and for the samples. */
const LENGTH_OFFSETS = [4, 40];

export function writeWavLengths(wav: Buffer, fileBytes: number): Buffer {
  for (const offset of LENGTH_OFFSETS) {
    wav.writeUInt32LE(fileBytes - offset - Uint32Array.BYTES_PER_ELEMENT, offset);
  }
  return wav;
}

/** For samples that follow as a stream. */
export function wavHeaderFor(sampleBytes: number): Buffer {
  const empty = new WaveFile();
  empty.fromScratch(1, CLIP_SAMPLE_RATE, '16', []);
  return writeWavLengths(Buffer.from(empty.toBuffer()), WAV_HEADER_BYTES + sampleBytes);
}
