// ─── API: call recordings ────────────────────────────────────────────────────

import { z } from 'zod';

import { RECORDED_KINDS, RECORDING_MODES, RETENTION_DAYS } from '../model/callRecording';
import { e164Field, idField } from '../schemas/fields';
import { returns, type Operations } from './operation';

export const recordingsOperations = {
  setRecordingMode: {
    access: 'admin',
    input: z.object({
      kind: z.enum(RECORDED_KINDS),
      id: z.union([e164Field, idField]),
      mode: z.enum(RECORDING_MODES),
    }),
  },
  setRecordingRetention: { access: 'admin', input: z.object({ days: z.literal(RETENTION_DAYS) }) },
  /** For admins, whose use of it is logged, and for those who took part. */
  openRecording: {
    access: 'member',
    input: z.object({ callId: idField, purpose: z.enum(['listen', 'download']) }),
    output: returns<{ url: string }>(),
  },
  deleteRecording: { access: 'admin', input: z.object({ callId: idField }) },
} satisfies Operations;
