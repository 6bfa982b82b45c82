// ─── Call: picks the screen for the calls in hand ────────────────────────────

import type { ReactNode } from 'react';

import {
  currentCall,
  frontCall,
  ringingCall,
  waitingCall,
} from '../../services/calling/machine/call';
import { useRingsInBanner } from '../../stores/bannerStore';
import { useCallStore } from '../../stores/callStore';
import { ActiveCallScreen } from './ActiveCallScreen';
import { IncomingCallScreen } from './IncomingCallScreen';
import { MinimisedCall } from './MinimisedCall';

export function CallScreens(): ReactNode {
  const { calls, minimised } = useCallStore();
  const ringing = ringingCall({ calls });
  const front = frontCall({ calls });
  const current = currentCall({ calls });
  const ringsInBanner = useRingsInBanner();

  if (ringing && !ringsInBanner) return <IncomingCallScreen call={ringing} current={current} />;
  if (!front) return null;
  if (minimised) return <MinimisedCall call={front} />;
  return <ActiveCallScreen call={front} waiting={waitingCall({ calls })} />;
}
