// ─── UI: a row that can be chosen or ticked ──────────────────────────────────

import type { ReactNode } from 'react';

import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Omit<RowProps, 'trailing' | 'role'> {
  chosen: boolean;
  role?: 'radio' | 'checkbox';
}

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

export function OptionRow({ chosen, role = 'radio', ...row }: OptionRowProps): ReactNode {
  const { on, off } = MARKS[role];
  return (
    <Row
      {...row}
      role={role}
      aria-checked={chosen}
      highlighted={chosen}
      trailing={<Glyph name={chosen ? on : off} tone={chosen ? 'accent' : 'quiet'} size={24} />}
    />
  );
}
