// ─── Overlay: calls, which live above the navigator ──────────────────────────

import { useEffect, type ReactNode } from 'react';

import { useCallerIds } from '../../hooks/calls/useCallerIds';
import { useCallStore } from '../../stores/callStore';
import { Guarded } from '../page/Guarded';
import { CallScreens } from './CallScreens';

export function CallLayer(): ReactNode {
  const callerId = useCallerIds().current?.e164 ?? null;

  useEffect(() => {
    useCallStore.setState({ callerId });
  }, [callerId]);

  return (
    <Guarded>
      <CallScreens />
    </Guarded>
  );
}
