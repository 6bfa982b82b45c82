// ─── Test support: call recordings ───────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { mediaKey, recordingScope, SERVER } from '#domain/mediaKeys';
import {
  callRecordingsOf,
  DEFAULT_RECORDING_POLICY,
  type CallRecording,
  type RecordingPolicy,
} from '#domain/model/callRecording';
import { COMPANIES } from '#domain/model/company';
import { refTo } from './server';

export const recordCallsOf = (companyId: string, ...targets: RecordingPolicy['targets']) =>
  refTo(COMPANIES, companyId).update({
    recording: true,
    recordingPolicy: { ...DEFAULT_RECORDING_POLICY, targets },
  });

/** The document alone, with no file behind it. */
export async function addRecording(companyId: string, fields: Partial<CallRecording> = {}) {
  const id = fields.id ?? randomUUID();
  const recording = {
    id,
    mediaKey: mediaKey(recordingScope(companyId, id), SERVER, 'call.wav'),
    startedAt: Date.now(),
    durationSec: 1,
    sizeBytes: 16_044,
    waveform: [1],
    listenerIds: [],
    outsideE164: '+447700900123',
    ...fields,
  };
  await refTo(callRecordingsOf(companyId), id).set(recording);
  return recording;
}
