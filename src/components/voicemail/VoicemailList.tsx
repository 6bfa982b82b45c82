// ─── Slot: VoicemailList ─────────────────────────────────────────────────────

import type { ReactNode } from 'react';

export function VoicemailList(): ReactNode {
  return null;
}
