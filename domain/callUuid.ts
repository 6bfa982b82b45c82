// ─── Domain: an incoming call's id on the phone ──────────────────────────────

import { v5 } from 'uuid';

const NAMESPACE = '0b6f5c0e-7d43-4f0b-9a53-5d2c8e1a47c9';

/** CallKit takes only UUIDs, and the push and the INVITE must lead to the same one. */
export function callUuid(switchCallId: string): string {
  return v5(switchCallId, NAMESPACE);
}
