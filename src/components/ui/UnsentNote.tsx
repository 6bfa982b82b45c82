// ─── UI: says that a change is held up on its way to the server ──────────────

import type { ReactNode } from 'react';

import type { Unsent } from '../../services/data/unsent';
import { Words } from './Words';

export function UnsentNote({ unsent }: { unsent?: Unsent | null }): ReactNode {
  if (unsent?.state !== 'waiting') return null;
  return (
    <Words kind="label" tone="warning" aria-live="polite">
      Not saved yet
    </Words>
  );
}
