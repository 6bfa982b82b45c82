// ─── Test support: listening to a call recording ─────────────────────────────

import './environment';

import { callRecordingsOf } from '#domain/model/callRecording';
import { samplesOf } from '#functions/src/audio/clips';
import { switchControl } from '#functions/src/switch/switchControl';
import { performAs } from './api';
import type { Employee } from './company';
import { eventually } from './eventually';
import { findRows } from './server';
import { holdsTone } from './telephony/tones';

const FRAME_SAMPLES = 160;
const STRAY_FRAMES = 1;

/** Which of these tones the company's one recording holds, once it has left the switch. */
export async function tonesRecorded(listener: Employee, tones: number[]) {
  const from = callRecordingsOf(listener.companyId);
  const { id: callId } = await eventually(async () => (await findRows({ from }, 1))[0], 20_000);
  await eventually(
    async () => !(await switchControl.readRecording(`call-${callId.replaceAll('.', '-')}`)),
  );

  const { url } = await performAs(listener, 'openRecording', { callId, purpose: 'listen' });
  const samples = samplesOf(new Uint8Array(await (await fetch(url)).arrayBuffer()));
  const frames = Array.from({ length: samples.length / FRAME_SAMPLES }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLES, (index + 1) * FRAME_SAMPLES),
  );
  return tones.filter((hz) => frames.filter((frame) => holdsTone(frame, hz)).length > STRAY_FRAMES);
}
