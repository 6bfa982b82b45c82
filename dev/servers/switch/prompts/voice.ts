// ─── Stand-in switch: speaks a stock prompt, the first time that it is needed ───

import type { Speaker } from '@echogarden/espeak-ng-emscripten';

import { joined, type Samples } from '../audio/frames';
import { CHIME, pause } from '../audio/tones';
import { resampled } from '../audio/wav';
import { wordsOf } from './wording';

const BRITISH_VOICE = 'en+f3';
const BREATH = pause(0.2);

const spoken = new Map<string, Promise<Samples>>();
let loadingSpeaker: Promise<Speaker> | undefined;

async function loadSpeaker(): Promise<Speaker> {
  const { default: load } = await import('@echogarden/espeak-ng-emscripten');
  const { eSpeakNGWorker } = await load();
  const speaker = new eSpeakNGWorker();
  speaker.set_voice(BRITISH_VOICE);
  return speaker;
}

async function speak(words: string): Promise<Samples> {
  loadingSpeaker ??= loadSpeaker();
  const speaker = await loadingSpeaker;
  const pieces: Samples[] = [];
  speaker.synthesize(words, (samples) => void pieces.push(samples));
  return joined([resampled(joined(pieces), speaker.get_samplerate()), BREATH]);
}

/** The first words take a second to make, which would hold up every call's audio. */
export async function warmUpVoice(): Promise<void> {
  await speak('Hello');
}

export async function soundOfPrompt(prompt: string): Promise<Samples> {
  const silentSeconds = /^silence\/(\d+)$/.exec(prompt)?.[1];
  if (silentSeconds) return pause(Number(silentSeconds));

  const words = wordsOf(prompt);
  if (!words) return CHIME;

  const sound = spoken.get(words) ?? speak(words);
  spoken.set(words, sound);
  return sound;
}
