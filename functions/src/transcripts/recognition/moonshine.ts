// ─── Recognition: the words of one passage, from Moonshine ───────────────────

import tokenizer from 'llama-tokenizer-js';
import { InferenceSession, Tensor } from 'onnxruntime-web';
import { WaveFile } from 'wavefile';

import { CLIP_SAMPLE_RATE } from '#domain/model/audio';

export interface Moonshine {
  encoder: InferenceSession;
  decoder: InferenceSession;
}

export interface Reading {
  text: string;
  /** From 0 to 1: the geometric mean of each token's probability. */
  confidence: number;
}

const MODEL_SAMPLE_RATE = 16_000;
const START_TOKEN = 1;
const END_TOKEN = 2;
/** More than anybody says, even in digits. Past it the model is repeating itself. */
const MOST_TOKENS_A_SECOND = 10;
const CACHE_INPUT = 'past_key_values';
const EMPTY_CACHE_SHAPE = [0, 8, 1, 36];

function atModelRate(samples: Float32Array): Float32Array {
  const wav = new WaveFile();
  wav.fromScratch(1, CLIP_SAMPLE_RATE, '32f', samples);
  wav.toSampleRate(MODEL_SAMPLE_RATE);
  return Float32Array.from(wav.getSamples(true));
}

function likeliestOf(logits: Float32Array): { token: number; logProbability: number } {
  const highest = logits.reduce((most, logit) => Math.max(most, logit));
  const total = logits.reduce((sum, logit) => sum + Math.exp(logit - highest), 0);
  return { token: logits.indexOf(highest), logProbability: -Math.log(total) };
}

export async function readPassage(
  { encoder, decoder }: Moonshine,
  samples: Float32Array,
): Promise<Reading> {
  const sound = atModelRate(samples);
  const encoded = await encoder.run({ input_values: new Tensor(sound, [1, sound.length]) });
  const cacheNames = decoder.inputNames.filter((name) => name.startsWith(CACHE_INPUT));
  const cache: Record<string, Tensor> = Object.fromEntries(
    cacheNames.map((name) => [name, new Tensor('float32', [], EMPTY_CACHE_SHAPE)]),
  );

  const tokens = [START_TOKEN];
  let totalLogProbability = 0;
  while (tokens.length <= MOST_TOKENS_A_SECOND * Math.ceil(sound.length / MODEL_SAMPLE_RATE)) {
    const isFirst = tokens.length === 1;
    const step = await decoder.run({
      ...cache,
      input_ids: new Tensor('int64', tokens.slice(-1), [1, 1]),
      encoder_hidden_states: encoded.last_hidden_state as Tensor,
      use_cache_branch: new Tensor('bool', [!isFirst]),
    });
    const logits = step.logits?.data as Float32Array;
    // The model tends to say nothing of a passage that is only digits.
    if (isFirst) logits[END_TOKEN] = -Infinity;
    const { token, logProbability } = likeliestOf(logits);
    totalLogProbability += logProbability;
    if (token === END_TOKEN) {
      const confidence = Math.exp(totalLogProbability / tokens.length);
      return { text: tokenizer.decode(tokens, true, false).trim(), confidence };
    }
    tokens.push(token);

    // Only the first step works out the keys of the sound itself.
    for (const name of cacheNames.filter((one) => isFirst || one.includes('.decoder.'))) {
      cache[name] = step[name.replace(CACHE_INPUT, 'present')] as Tensor;
    }
  }
  return { text: '', confidence: 0 };
}
