// ─── Component: the avatar of whoever left a message ─────────────────────────

import type { ReactNode } from 'react';

import { Monogram } from '../ui/Monogram';

interface CallerMarkProps {
  /** Null for a stranger. */
  name: string | null;
  /** Empty when withheld. */
  number: string;
  size?: number;
}

export function CallerMark({ name, number, size }: CallerMarkProps): ReactNode {
  if (name) return <Monogram name={name} size={size} />;
  return <Monogram name={number} size={size} icon={number ? 'person' : 'eye-off'} />;
}
