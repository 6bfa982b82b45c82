// ─── Stand-in switch: the default hold music, a music box over four chords ───

import { joined, type Samples } from './frames';
import { sine, synthesise } from './tones';

/** C, A minor, F and G, as MIDI note numbers. */
const CHORDS = [
  [60, 64, 67, 72, 76, 72, 67, 64],
  [57, 60, 64, 69, 72, 69, 64, 60],
  [53, 60, 65, 69, 72, 69, 65, 60],
  [55, 62, 67, 71, 74, 71, 67, 62],
];
const NOTE_SECONDS = 0.3;
const NOTE_LEVEL = 0.16;
const ATTACK_SECONDS = 0.01;
const DECAY_PER_SECOND = 5;

function plucked(note: number, age: number): number {
  if (age < 0) return 0;
  const hertz = 440 * 2 ** ((note - 69) / 12);
  const envelope = Math.min(1, age / ATTACK_SECONDS) * Math.exp(-DECAY_PER_SECOND * age);
  return NOTE_LEVEL * envelope * (sine(hertz, age) + sine(2 * hertz, age) / 3);
}

function bar(notes: number[]): Samples {
  const seconds = notes.length * NOTE_SECONDS;
  return synthesise(seconds, (time) => {
    const fadeOut = Math.min(1, (seconds - time) / ATTACK_SECONDS);
    const levels = notes.map((note, beat) => plucked(note, time - beat * NOTE_SECONDS));
    return fadeOut * levels.reduce((sum, level) => sum + level);
  });
}

export const DEFAULT_MUSIC: Samples = joined(CHORDS.map(bar));
