// ─── Transcripts: asking for one, without waiting for it ─────────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import { COMPANIES } from '#domain/model/company';
import { TRANSCRIPT_REQUESTS } from '#domain/model/transcriptRequest';
import type { Voicemail } from '#domain/model/voicemail';
import { createOnce } from '../core/createOnce';
import { findRow } from '../core/database';

/** Safe to repeat. */
export async function requestTranscript({ id, companyId, transcript }: Voicemail): Promise<void> {
  if (transcript || !(await findRow(COMPANIES, companyId))?.transcripts) return;
  const expireAt = new Date(Date.now() + millisecondsInWeek);
  await createOnce(TRANSCRIPT_REQUESTS, { id, companyId, expireAt });
}
