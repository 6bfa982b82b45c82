// ─── UI: a row that opens another screen ─────────────────────────────────────

import type { ReactNode } from 'react';

import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';

export function LinkRow(row: Omit<RowProps, 'trailing'>): ReactNode {
  return <Row {...row} trailing={<Glyph name="chevron-forward" tone="quiet" size={18} />} />;
}
