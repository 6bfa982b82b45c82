// ─── Admin: a row that opens another screen ──────────────────────────────────

import type { ReactNode } from 'react';

import { Glyph } from '../ui/Glyph';
import { Row, type RowProps } from '../ui/Row';

export function DoorRow(row: RowProps): ReactNode {
  return <Row trailing={<Glyph name="chevron-forward" tone="quiet" size={18} />} {...row} />;
}
