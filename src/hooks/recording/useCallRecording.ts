// ─── Hook: a call’s recording ────────────────────────────────────────────────

import { callRecordingsOf, type CallRecording } from '#domain/model/callRecording';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';

/** Reads nothing in a company that has never set up recording. */
export function useCallRecording(callId: string): LiveRow<CallRecording> {
  const { id, recordingPolicy } = useAccount().company;
  return useLiveDocument(recordingPolicy ? callRecordingsOf(id) : null, callId);
}
