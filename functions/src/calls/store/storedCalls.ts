// ─── Call store: reading a call's state ──────────────────────────────────────

import type { Call } from '#domain/callFlow/state/call';
import { callIn } from '#domain/callFlow/state/storedCall';
import { CALLS } from '#domain/model/callState';
import { findRow } from '../../core/database';

export async function findCall(callId: string): Promise<Call | undefined> {
  const stored = await findRow(CALLS, callId);
  return stored && callIn(stored);
}
