// ─── Component: a browser is handed no shared files ──────────────────────────

import type { ReactNode } from 'react';

export function FaxShareListener(): ReactNode {
  return null;
}
