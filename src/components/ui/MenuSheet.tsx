// ─── UI: a sheet of actions ──────────────────────────────────────────────────

import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Row, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends Pick<RowProps, 'icon' | 'title' | 'detail' | 'tone'> {
  run(): void;
}

interface MenuSheetProps extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  items: MenuItem[];
}

export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactNode {
  const deferred = useRef<() => void>(undefined);

  function choose(run: () => void): void {
    sheet.onClose();
    // iOS drops a picker that is presented while a modal is still leaving.
    if (Platform.OS === 'ios') deferred.current = run;
    else run();
  }

  function runDeferred(): void {
    deferred.current?.();
    deferred.current = undefined;
  }

  return (
    <Sheet {...sheet} onGone={runDeferred}>
      {items.map(({ run, ...row }) => (
        <Row key={row.title} {...row} onPress={() => choose(run)} />
      ))}
    </Sheet>
  );
}
