// ─── Seed: a few bars of bells, as sample hold music ─────────────────────────

import { randomUUID } from 'node:crypto';

import { mediaKey, SERVER, type MediaScope } from '#domain/mediaKeys';
import { CLIP_SAMPLE_RATE, type Clip } from '#domain/model/audio';
import { storeClip } from '#functions/src/audio/clips';

const NOTES_HZ = [523, 659, 784, 659, 440, 523, 659, 523, 349, 440, 523, 440, 392, 494, 587, 784];
const SAMPLES_PER_NOTE = CLIP_SAMPLE_RATE / 2;
const LOUDNESS = 9000;
const FADE_PER_SECOND = 7;

function bell(hertz: number): number[] {
  return Array.from({ length: SAMPLES_PER_NOTE }, (_, index) => {
    const seconds = index / CLIP_SAMPLE_RATE;
    return (
      LOUDNESS * Math.exp(-FADE_PER_SECOND * seconds) * Math.sin(2 * Math.PI * hertz * seconds)
    );
  });
}

export function storeHoldTune(scope: MediaScope): Promise<Clip> {
  const key = mediaKey(scope, SERVER, `${randomUUID()}.wav`);
  return storeClip(key, Int16Array.from(NOTES_HZ.flatMap(bell)));
}
