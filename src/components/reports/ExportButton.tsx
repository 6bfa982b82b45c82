// ─── Reports: the bar’s button that exports what a screen shows ──────────────

import type { ReactNode } from 'react';

import { useAction } from '../../hooks/data/useAction';
import { RoundButton } from '../ui/RoundButton';

export function ExportButton({ onExport }: { onExport(): Promise<void> }): ReactNode {
  const { run, busy } = useAction(onExport);
  return (
    <RoundButton
      icon={busy ? 'hourglass-outline' : 'share-outline'}
      label="Export as CSV"
      disabled={busy}
      onPress={run}
    />
  );
}
