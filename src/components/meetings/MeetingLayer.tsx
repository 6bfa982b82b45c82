// ─── Slot: MeetingLayer ──────────────────────────────────────────────────────

import type { ReactNode } from 'react';

export function MeetingLayer(): ReactNode {
  return null;
}
