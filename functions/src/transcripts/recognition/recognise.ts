// ─── Recognition: the words of a whole message ───────────────────────────────

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { InferenceSession } from 'onnxruntime-web';

import { hasLongNumber, withDoubtsMarked } from '../spokenNumbers';
import { MODEL_FILES, type ModelName } from './modelFiles';
import { readPassage, type Moonshine } from './moonshine';
import { FRAME_SAMPLES, passagesIn } from './passages';
import { speechChances } from './voiceDetector';

/** Under this the model is guessing, as it does at a mumble or another language. */
const LEAST_CONFIDENCE = 0.6;
/** A moment's silence in front is enough to change a reading that was a guess. */
const LEAD_IN = new Float32Array(2 * FRAME_SAMPLES);
const UNCLEAR = '[unclear]';

let moonshine: Moonshine | undefined;

function readModel(name: ModelName): Promise<Buffer> {
  return readFile(join(__dirname, MODEL_FILES[name]));
}

async function wordsOf(sound: Float32Array): Promise<string> {
  moonshine ??= {
    encoder: await InferenceSession.create(await readModel('encoder')),
    decoder: await InferenceSession.create(await readModel('decoder')),
  };
  const { text, confidence } = await readPassage(moonshine, sound);
  if (text === '' || confidence < LEAST_CONFIDENCE) return UNCLEAR;
  if (!hasLongNumber(text)) return text;

  // The model drops and doubles digits with full confidence, so a number is read twice.
  const second = await readPassage(moonshine, Float32Array.from([...LEAD_IN, ...sound]));
  return withDoubtsMarked(text, second.text);
}

/** Empty when nothing could be made out. The model hears only speech, or it would invent some. */
export async function recognise(clip: Int16Array): Promise<string> {
  const peak = clip.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 1);
  const samples = Float32Array.from(clip, (sample) => sample / peak);

  const parts: string[] = [];
  const chances = await speechChances(await readModel('detector'), samples);
  for (const { start, end } of passagesIn(chances)) {
    const words = await wordsOf(samples.subarray(start * FRAME_SAMPLES, end * FRAME_SAMPLES));
    if (words !== UNCLEAR || parts.at(-1) !== UNCLEAR) parts.push(words);
  }
  return parts.every((part) => part === UNCLEAR) ? '' : parts.join(' ');
}
