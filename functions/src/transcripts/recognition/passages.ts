// ─── Recognition: cutting a message into passages, at its pauses ─────────────

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';

/** In frames. The end is not part of it. */
export interface Passage {
  start: number;
  end: number;
}

export const FRAME_SAMPLES = 256;

function framesIn(seconds: number): number {
  return Math.round((seconds * CLIP_SAMPLE_RATE) / FRAME_SAMPLES);
}

const SPEECH_CHANCE = 0.5;
const SHORTEST_SPEECH = framesIn(0.25);
/** Shorter pauses, such as those inside a phone number, stay in their passage. */
const DIVIDING_PAUSE = framesIn(0.8);
/** The model starts to skip and repeat words in longer ones. */
const LONGEST_PASSAGE = framesIn(12);
/** Keeps the soft start and end of a word, which the detector misses. */
const MARGIN = framesIn(0.2);

function spokenRuns(chances: number[]): Passage[] {
  const runs: (Passage & { spoken: number })[] = [];
  chances.forEach((chance, frame) => {
    if (chance < SPEECH_CHANCE) return;
    const last = runs.at(-1);
    if (last && frame - last.end < DIVIDING_PAUSE) {
      last.end = frame + 1;
      last.spoken += 1;
    } else {
      runs.push({ start: frame, end: frame + 1, spoken: 1 });
    }
  });
  return runs.filter(({ spoken }) => spoken >= SHORTEST_SPEECH);
}

/** Away from either end, so that neither part is a scrap. */
function clearestPause(chances: number[], { start, end }: Passage): number {
  const speechAround = (frame: number): number =>
    chances.slice(frame - MARGIN, frame + MARGIN).reduce((sum, chance) => sum + chance, 0);
  const edge = Math.floor((end - start) / 5);
  let pause = start + edge;
  for (let frame = pause; frame < end - edge; frame++) {
    if (speechAround(frame) < speechAround(pause)) pause = frame;
  }
  return pause;
}

function cutToLength(chances: number[], { start, end }: Passage): Passage[] {
  if (end - start <= LONGEST_PASSAGE) return [{ start, end }];
  const pause = clearestPause(chances, { start, end });
  return [
    ...cutToLength(chances, { start, end: pause }),
    ...cutToLength(chances, { start: pause, end }),
  ];
}

/** Takes each frame's chance of being speech. What lies between the passages is not speech. */
export function passagesIn(chances: number[]): Passage[] {
  return spokenRuns(chances).flatMap(({ start, end }) =>
    cutToLength(chances, {
      start: Math.max(0, start - MARGIN),
      end: Math.min(chances.length, end + MARGIN),
    }),
  );
}
