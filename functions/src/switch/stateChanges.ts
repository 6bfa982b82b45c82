// ─── Switch: storing a change of its state ───────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { SWITCHES, type SwitchState } from '#domain/model/switch';
import { refTo } from '../core/database';
import { addBackgroundJob } from '../jobs/addJob';
import type { JobName } from '../jobs/jobKind';

export interface SwitchChange {
  before: SwitchState;
  after: SwitchState;
}

export const FOLLOW_SWITCH_NAME: JobName<SwitchChange> = { name: 'followSwitch' };

export function changeSwitch(
  transaction: Transaction,
  { id, isDraining = false, downSince = null }: SwitchState,
  changes: Omit<SwitchState, 'id'>,
): void {
  const before = { id, isDraining, downSince };
  const after = { ...before, ...changes };
  transaction.set(refTo(SWITCHES, id), after, { merge: true });
  addBackgroundJob(transaction, FOLLOW_SWITCH_NAME, { before, after });
}
