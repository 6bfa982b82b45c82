// ─── Recognition: telling a voice from silence, music and tones ──────────────

import { InferenceSession, Tensor } from 'onnxruntime-web';

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';
import { FRAME_SAMPLES } from './passages';

/** Silero hears each frame together with the end of the one before. */
const CONTEXT_SAMPLES = 32;
const STATE_SHAPE = [2, 1, 128];

/** For each frame, the chance that somebody is speaking. */
export async function speechChances(model: Uint8Array, samples: Float32Array): Promise<number[]> {
  const detector = await InferenceSession.create(model);
  const sr = new Tensor('int64', [CLIP_SAMPLE_RATE], []);
  const padded = new Float32Array(CONTEXT_SAMPLES + samples.length + FRAME_SAMPLES);
  padded.set(samples, CONTEXT_SAMPLES);

  const chances: number[] = [];
  let state: Tensor = new Tensor(new Float32Array(2 * 128), STATE_SHAPE);
  for (let start = 0; start < samples.length; start += FRAME_SAMPLES) {
    const frame = padded.slice(start, start + CONTEXT_SAMPLES + FRAME_SAMPLES);
    const input = new Tensor(frame, [1, frame.length]);
    const heard = (await detector.run({ input, state, sr })) as Record<'output' | 'stateN', Tensor>;
    chances.push(Number(heard.output.data[0]));
    state = heard.stateN;
  }
  await detector.release();
  return chances;
}
