// ─── UI: a row that opens another screen ─────────────────────────────────────

import type { ReactNode } from 'react';

import { useIsCramped } from '../../theme/useIsCramped';
import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';

export function LinkRow(row: Omit<RowProps, 'trailing'>): ReactNode {
  const hasRoom = !useIsCramped() || !row.leading;
  return (
    <Row {...row} trailing={hasRoom && <Glyph name="chevron-forward" tone="quiet" size={18} />} />
  );
}
