// ─── Page: the bar that says "Offline", or that changes are held up ──────────

import type { ReactNode } from 'react';

import { useIsListPane } from '../../context/PaneContext';
import { useIsConnected } from '../../stores/networkStore';
import { useUnsentStore } from '../../stores/unsentStore';
import { countText } from '../../utils/countText';
import { StatusStrip } from './StatusStrip';

export function OfflineBar(): ReactNode {
  const connected = useIsConnected();
  const waitingCount = useUnsentStore((state) => state.waitingCount);
  // The detail pane says it once for the whole window.
  if (useIsListPane() || (connected && waitingCount === 0)) return null;

  if (!connected) return <StatusStrip icon="cloud-offline" text="Offline" />;
  return <StatusStrip icon="time" text={`Waiting to send ${countText(waitingCount, 'change')}`} />;
}
