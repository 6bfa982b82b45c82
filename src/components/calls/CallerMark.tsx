// ─── Calls: the other party's avatar, the same wherever they appear ──────────

import type { ReactNode } from 'react';

import { Monogram } from '../ui/Monogram';

interface CallerMarkProps {
  /** As `usePartyName` gives it, since the colour follows from it. */
  name: string;
  /** Empty when withheld. */
  number: string;
  size?: number;
}

export function CallerMark({ name, number, size }: CallerMarkProps): ReactNode {
  return <Monogram name={name} size={size} icon={number ? undefined : 'eye-off'} />;
}
