// ─── Call: picks the screen for the calls in hand ────────────────────────────

import type { ReactNode } from 'react';

import { frontCall, ringingCall } from '../../services/calling/machine/call';
import { useCallStore } from '../../stores/callStore';
import { ActiveCallScreen } from './ActiveCallScreen';
import { IncomingCallScreen } from './IncomingCallScreen';
import { MinimisedCall } from './MinimisedCall';

export function CallScreens(): ReactNode {
  const { calls, minimised } = useCallStore();
  const ringing = ringingCall({ calls });
  const front = frontCall({ calls });
  const conversations = calls.filter((call) => call.phase === 'connected');

  if (ringing) return <IncomingCallScreen call={ringing} current={conversations[0]} />;
  if (!front) return null;
  if (minimised) return <MinimisedCall call={front} />;
  return <ActiveCallScreen call={front} waiting={conversations.find((call) => call !== front)} />;
}
