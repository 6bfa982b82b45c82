// ─── Call: picks the screen for the calls in hand ────────────────────────────

import type { ReactNode } from 'react';

import { frontCall, isLive, ringingCall, waitingCall } from '../../services/calling/machine/call';
import { useCallStore } from '../../stores/callStore';
import { ActiveCallScreen } from './ActiveCallScreen';
import { IncomingCallScreen } from './IncomingCallScreen';
import { MinimisedCall } from './MinimisedCall';

export function CallScreens(): ReactNode {
  const { calls, minimised } = useCallStore();
  const ringing = ringingCall({ calls });
  const front = frontCall({ calls });
  const current = frontCall({ calls: calls.filter(isLive) });

  if (ringing) return <IncomingCallScreen call={ringing} current={current} />;
  if (!front) return null;
  if (minimised) return <MinimisedCall call={front} />;
  return <ActiveCallScreen call={front} waiting={waitingCall({ calls })} />;
}
