// ─── Recognition: the program that runTranscriber starts ─────────────────────

import { env } from 'onnxruntime-web';

import { recognise } from './recognise';

// The function has one processor, however many its machine reports.
env.wasm.numThreads = 1;

process.once('message', async (clips: Int16Array[]) => {
  const texts: string[] = [];
  for (const clip of clips) texts.push(await recognise(clip));
  process.send?.(texts, () => process.exit());
});
