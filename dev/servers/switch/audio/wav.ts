// ─── Stand-in switch: WAV files in and out ───────────────────────────────────

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE, type Samples } from './frames';

/** Like Asterisk, this expects one channel at 8 kHz. */
export function readWav(bytes: Uint8Array): Samples {
  return Int16Array.from(new WaveFile(bytes).getSamples(true));
}

export function writeWav(samples: Samples): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  return wav.toBuffer();
}
