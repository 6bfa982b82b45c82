// ─── Overlay: calls, which live above the navigator ──────────────────────────

import { useEffect, type ReactNode } from 'react';

import { useCallerIds } from '../../hooks/calls/useCallerIds';
import { useCallStore } from '../../stores/callStore';
import { onDemand } from '../../utils/onDemand';
import { Guarded } from '../page/Guarded';

const CallScreens = onDemand(() => import('./CallScreens'))('CallScreens');

export function CallLayer(): ReactNode {
  // A ready line can ring at any moment, so the screens are fetched then and not at the first call.
  const isNeeded = useCallStore(({ line, calls }) => line === 'ready' || calls.length > 0);
  const callerId = useCallerIds().current?.e164 ?? null;

  useEffect(() => {
    useCallStore.setState({ callerId });
  }, [callerId]);

  return <Guarded>{isNeeded && <CallScreens />}</Guarded>;
}
