// ─── UI: a sheet of actions ──────────────────────────────────────────────────

import type { ReactNode } from 'react';

import { Row, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';
import { useAfterSheet } from './useAfterSheet';

export interface MenuItem extends Pick<RowProps, 'icon' | 'title' | 'detail' | 'tone'> {
  run(): void;
}

interface MenuSheetProps extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  items: MenuItem[];
}

export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactNode {
  const { afterwards, onGone } = useAfterSheet();

  function choose(run: () => void): void {
    sheet.onClose();
    afterwards(run);
  }

  return (
    <Sheet {...sheet} onGone={onGone}>
      {items.map(({ run, ...row }) => (
        <Row key={row.title} {...row} onPress={() => choose(run)} />
      ))}
    </Sheet>
  );
}
