// ─── Queries: call recordings ────────────────────────────────────────────────

import type { Query } from '../collection';
import { callRecordingsOf, type CallRecording } from '../model/callRecording';

export function recordingsStartedBefore(companyId: string, instant: number): Query<CallRecording> {
  return { from: callRecordingsOf(companyId), where: [['startedAt', '<', instant]] };
}
