// ─── Call flow: what a leg can be doing at a user’s command ──────────────────

import type { Named } from '../../model/callEvent';

export interface Parked {
  kind: 'parked';
  slot: number;
  since: number;
  by: Named;
}

export type FeatureActivity =
  /** Out of its bridge, and hung up as soon as that harms nobody. */
  | { kind: 'leaving' }
  /** A user's own mobile, which is to dial `to` showing the business number `callerId`. */
  | { kind: 'callingBack'; userId: string; to: string; callerId: string | null }
  /** A user's mobile or desk phone, rung to replace the phone that they are talking on. */
  | { kind: 'takingOver' }
  | { kind: 'enteringAccessCode' }
  | { kind: 'pulling'; deskLegId: string }
  /** The switch's echo, on its way to ring one app. */
  | { kind: 'testCalling'; accountId: string; userId: string; extensionId: string }
  | Parked;
