// ─── Model: a voicemail that is to be transcribed (server only) ──────────────

import type { Collection, Expiring } from '../collection';

/** It has the voicemail's id, and stays for a while so that a repeat asks for nothing more. */
export interface TranscriptRequest extends Expiring {
  id: string;
  companyId: string;
}

export const TRANSCRIPT_REQUESTS: Collection<TranscriptRequest> = {
  path: 'transcriptRequests',
  ttlField: 'expireAt',
};
