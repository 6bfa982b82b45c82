// ─── Call store: reading a call's state ──────────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import type { Call } from '#domain/callFlow/state/call';
import { callIn } from '#domain/callFlow/state/storedCall';
import { CALLS } from '#domain/model/callState';
import { findRow } from '../../core/database';

export async function findCall(
  callId: string,
  transaction?: Transaction,
): Promise<Call | undefined> {
  const stored = await findRow(CALLS, callId, transaction);
  return stored && callIn(stored);
}
