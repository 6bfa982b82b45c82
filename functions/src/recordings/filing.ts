// ─── Recordings: from the switch to the media store ──────────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import { mediaKey, recordingScope, SERVER } from '#domain/mediaKeys';
import { CLIP_MIME, CLIP_SAMPLE_RATE } from '#domain/model/audio';
import { callRecordingsOf, type FinishedRecording } from '#domain/model/callRecording';
import type { FileStream } from '#domain/switchContract/commands';
import { WaveformSampler } from '../audio/waveform';
import { WAV_HEADER_BYTES, wavHeaderFor } from '../audio/wavHeader';
import { createOnce } from '../core/createOnce';
import { findRow } from '../core/database';
import type { JobKind, Unfinished } from '../jobs/jobKind';
import { putStream } from '../media/objectStore';
import { controlOf } from '../switch/switchControl';
import { FILE_RECORDING_NAME } from './jobNames';
import { logLostRecording } from './lost';

/** Within a job's lease. Two hours of sound are 115 MB. */
const TRANSFER_TIMEOUT_MS = 100_000;
const HANG_UP_WAITS_MS = [0, 200, 500, 1500, 3000];
const BYTES_PER_SECOND = CLIP_SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT;

/** A call can end a moment before the switch has hung up its customer and closed the file. */
async function haveHungUp({ switchId, legIds }: FinishedRecording): Promise<boolean> {
  for (const waitMs of HANG_UP_WAITS_MS) {
    await delay(waitMs);
    if (!(await controlOf(switchId).liveLegIds()).some((id) => legIds.includes(id))) return true;
  }
  return false;
}

async function store(
  { companyId, details, overrunMs = 0 }: FinishedRecording,
  samples: FileStream,
): Promise<void> {
  const overrunBytes =
    Math.ceil((overrunMs / 1000) * CLIP_SAMPLE_RATE) * Int16Array.BYTES_PER_ELEMENT;
  const keptBytes = samples.sizeBytes - overrunBytes;
  if (keptBytes <= 0) return;

  const sampler = new WaveformSampler(keptBytes);
  async function* asWav(): AsyncGenerator<Uint8Array> {
    yield wavHeaderFor(keptBytes);
    let bytesLeft = keptBytes;
    for await (const chunk of samples.chunks) {
      const kept = chunk.subarray(0, bytesLeft);
      sampler.take(kept);
      yield kept;
      bytesLeft -= kept.length;
      if (bytesLeft === 0) return;
    }
  }

  const key = mediaKey(recordingScope(companyId, details.id), SERVER, 'call.wav');
  const sizeBytes = WAV_HEADER_BYTES + keptBytes;
  await putStream(key, { sizeBytes, chunks: asWav() }, CLIP_MIME, TRANSFER_TIMEOUT_MS);
  await createOnce(callRecordingsOf(companyId), {
    ...details,
    mediaKey: key,
    sizeBytes,
    durationSec: Math.ceil(keptBytes / BYTES_PER_SECOND),
    waveform: sampler.waveform(),
  });
}

/** The switch keeps its copy until the store has one. If neither has any sound, it was lost. */
export async function fileRecording(
  recording: FinishedRecording,
): Promise<Unfinished<FinishedRecording> | void> {
  if (!(await haveHungUp(recording))) return { left: recording };

  const { companyId, switchId, nameOnSwitch, details } = recording;
  const samples = await controlOf(switchId).streamRecording(nameOnSwitch, TRANSFER_TIMEOUT_MS);
  if (samples?.sizeBytes) await store(recording, samples);
  else if (!(await findRow(callRecordingsOf(companyId), details.id))) logLostRecording(details.id);

  if (samples) await controlOf(switchId).removeRecording(nameOnSwitch);
}

export const FILE_RECORDING: JobKind<FinishedRecording> = {
  ...FILE_RECORDING_NAME,
  giveUpAfterMs: Infinity,
  run: fileRecording,
};
