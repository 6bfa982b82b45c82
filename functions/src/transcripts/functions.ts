// ─── Functions: transcribing voicemail ───────────────────────────────────────

import { millisecondsInHour } from 'date-fns/constants';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { TRANSCRIPT_REQUESTS, type TranscriptRequest } from '#domain/model/transcriptRequest';
import { Refusal } from '#domain/refusal';
import { rowOf } from '../core/database';
import { logFailure } from '../core/log';
import { addTranscript } from './addTranscript';

const GIVE_UP_AFTER_MS = 3 * millisecondsInHour;

// Not a job: a long message outlasts a job's lease, and its retries would run in `retryJobs`.
export const transcribeVoicemail = onDocumentCreated(
  {
    document: `${TRANSCRIPT_REQUESTS.path}/{id}`,
    memory: '2GiB',
    concurrency: 1,
    maxInstances: 20,
    timeoutSeconds: 540,
    retry: true,
  },
  async ({ data, time }) => {
    if (!data) return;
    try {
      await addTranscript(rowOf<TranscriptRequest>(data), __dirname);
    } catch (error) {
      const isOverCeiling = error instanceof Refusal && error.code === 'resource-exhausted';
      if (!isOverCeiling && Date.now() - Date.parse(time) < GIVE_UP_AFTER_MS) throw error;
      logFailure('A transcript was given up', error, { voicemailId: data.id });
    }
  },
);
