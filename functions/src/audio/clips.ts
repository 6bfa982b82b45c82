// ─── Audio: storing telephone audio as a Clip ────────────────────────────────

import { WaveFile } from 'wavefile';

import { CLIP_MIME, CLIP_SAMPLE_RATE, type Clip } from '#domain/model/audio';
import { putObject } from '../media/objectStore';
import { waveformOf } from './waveform';

/** Reads a mono 16-bit WAV, such as the switch records. */
export function samplesOf(wav: Uint8Array): Int16Array {
  return Int16Array.from(new WaveFile(wav).getSamples(true));
}

export async function storeClip(
  mediaKey: string,
  samples: Int16Array,
  sampleRate: number = CLIP_SAMPLE_RATE,
): Promise<Clip> {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', samples);
  await putObject(mediaKey, wav.toBuffer(), CLIP_MIME);

  const durationSec = Math.max(1, Math.round(samples.length / sampleRate));
  return { mediaKey, durationSec, waveform: waveformOf(samples) };
}
