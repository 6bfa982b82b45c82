// ─── Audio: reading an uploaded file as one channel, at a telephone's rate ───

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { secondsInMinute } from 'date-fns/constants';

import { AUDIO_FORMATS_TEXT, CLIP_SAMPLE_RATE, MAX_CLIP_MINUTES } from '#domain/model/audio';
import { Refusal } from '#domain/refusal';

/** Hours of audio fit in a few megabytes, so decoding stops just past the limit. */
const TOO_LONG_SECONDS = MAX_CLIP_MINUTES * secondsInMinute + 1;
const TIME_LIMIT_MS = 60_000;

// This FFmpeg is WebAssembly, so it reaches no network and no real file. It is built for a web
// worker and blocks while it runs, so it gets a thread of its own.
const DECODER = `
  const { readFileSync } = require('node:fs');
  const { parentPort, workerData } = require('node:worker_threads');
  const { script, wasm, bytes, commandLine } = workerData;

  globalThis.self = { location: { href: '' } };
  require(script)({ wasmBinary: readFileSync(wasm) }).then((ffmpeg) => {
    ffmpeg.FS.writeFile('in', bytes);
    const status = ffmpeg.exec(...commandLine);
    parentPort.postMessage(status === 0 ? ffmpeg.FS.readFile('out') : new Uint8Array());
  });`;

async function runFfmpeg(bytes: Buffer, sampleRate: number): Promise<Float32Array> {
  const workerData = {
    script: require.resolve('@ffmpeg/core'),
    wasm: require.resolve('@ffmpeg/core/wasm'),
    bytes,
    commandLine: `-i in -vn -t ${TOO_LONG_SECONDS} -ac 1 -ar ${sampleRate} -f f32le out`.split(' '),
  };
  const worker = new Worker(DECODER, { eval: true, execArgv: [], workerData });
  try {
    const [output] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return new Float32Array((output as Uint8Array).buffer);
  } finally {
    await worker.terminate();
  }
}

export async function decodeUpload(
  bytes: Buffer,
  fileName: string,
  sampleRate: number = CLIP_SAMPLE_RATE,
): Promise<Float32Array> {
  const refusal = (reason: string): Refusal =>
    new Refusal('invalid-argument', `“${fileName}” ${reason}`);

  // FFmpeg would read its samples in the wrong byte order, as loud noise.
  if (bytes.toString('latin1', 0, 4) === 'RIFX') {
    throw refusal(`is a big-endian WAV, which can’t be read. Use ${AUDIO_FORMATS_TEXT}.`);
  }

  const samples = await runFfmpeg(bytes, sampleRate);
  if (samples.length === 0) {
    throw refusal(`is not audio, or is damaged. Use ${AUDIO_FORMATS_TEXT}.`);
  }
  if (samples.length >= TOO_LONG_SECONDS * sampleRate) {
    throw refusal(`is longer than ${MAX_CLIP_MINUTES} minutes.`);
  }
  return samples;
}
