// ─── Model: CallRecording, and which calls a company records ─────────────────

import { companyCollection } from '../collection';

export const RECORDING_MODES = ['off', 'onRequest', 'always'] as const;

export type RecordingMode = (typeof RECORDING_MODES)[number];

export const RECORDING_MODE_NAMES: Record<RecordingMode, string> = {
  off: 'Off',
  onRequest: 'On request',
  always: 'Always',
};

export const RECORDED_KINDS = ['number', 'queue', 'extension'] as const;

/** A business number, whose id is its E.164 form, a queue, or a person's extension. */
export interface RecordingTarget {
  kind: (typeof RECORDED_KINDS)[number];
  id: string;
}

export interface RecordingPolicy {
  retentionDays: number;
  /** Whatever is not listed is off. */
  targets: (RecordingTarget & { mode: RecordingMode })[];
}

export const DEFAULT_RECORDING_POLICY: RecordingPolicy = { retentionDays: 90, targets: [] };

export const RETENTION_DAYS = [30, 90, 180, 365, 730, 1825] as const;

export function recordingModeOf(policy: RecordingPolicy, target: RecordingTarget): RecordingMode {
  const chosen = policy.targets.find(({ kind, id }) => kind === target.kind && id === target.id);
  return chosen?.mode ?? 'off';
}

/** As the call screen shows it. On `standby` it is on, but the customer is talking to nobody. */
export type RecordingStatus = 'available' | 'announcing' | 'on' | 'standby' | 'paused';

/** Its id is the call's. */
export interface CallRecording {
  id: string;
  mediaKey: string;
  startedAt: number;
  durationSec: number;
  sizeBytes: number;
  waveform: number[];
  /** The users who took part. Not their extensions, which can pass to somebody else. */
  listenerIds: string[];
  /** The customer's number, or empty when withheld. */
  outsideE164: string;
}

export const callRecordingsOf = companyCollection<CallRecording>('callRecordings');

/** A recording that is still on the switch. */
export interface FinishedRecording {
  companyId: string;
  switchId?: string;
  nameOnSwitch: string;
  /** The file is whole once these have left the switch. */
  legIds: string[];
  /** So much of the file's end is not to be kept. */
  overrunMs?: number;
  details: Pick<CallRecording, 'id' | 'startedAt' | 'listenerIds' | 'outsideE164'>;
}
