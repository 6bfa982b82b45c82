// ─── Slot: FaxList ───────────────────────────────────────────────────────────

import type { ReactNode } from 'react';

export function FaxList(): ReactNode {
  return null;
}
