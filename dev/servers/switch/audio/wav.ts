// ─── Stand-in switch: WAV files in and out ───────────────────────────────────

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE, type Samples } from './frames';

/** Like Asterisk, this expects one channel at 8 kHz. */
export function readWav(bytes: Uint8Array): Samples {
  return Int16Array.from(new WaveFile(bytes).getSamples(true));
}

function wavOf(samples: Samples, sampleRate: number): WaveFile {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', samples);
  return wav;
}

export function writeWav(samples: Samples): Uint8Array {
  return wavOf(samples, SAMPLE_RATE).toBuffer();
}

export function resampled(samples: Samples, fromRate: number): Samples {
  const wav = wavOf(samples, fromRate);
  wav.toSampleRate(SAMPLE_RATE);
  return Int16Array.from(wav.getSamples(true));
}
