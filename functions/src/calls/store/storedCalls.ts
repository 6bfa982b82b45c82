// ─── Call store: reading a call's state ──────────────────────────────────────

import type { Call } from '#domain/callFlow/state/call';
import { CALLS, type StoredCall } from '#domain/model/callState';
import { findRow } from '../../core/database';

export function callIn({ state }: Pick<StoredCall, 'state'>): Call {
  return JSON.parse(state);
}

export async function findCall(callId: string): Promise<Call | undefined> {
  const stored = await findRow(CALLS, callId);
  return stored && callIn(stored);
}
