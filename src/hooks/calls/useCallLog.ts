// ─── Hook: one row of the call log ───────────────────────────────────────────

import { callLogsOf, type CallLog } from '#domain/model/call';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument, type LiveRow } from '../data/useLiveDocument';

export function useCallLog(callLogId: string): LiveRow<CallLog> {
  return useLiveDocument(callLogsOf(useAccount().company.id), callLogId);
}
