// ─── Overlay: calls, which live above the navigator ──────────────────────────

import { useEffect, type ReactNode } from 'react';

import { useCallerIds } from '../../hooks/calls/useCallerIds';
import { usePartyName } from '../../hooks/contacts/usePartyName';
import { announceCall } from '../../services/browser/ringingTab';
import { ringingCall, type Call } from '../../services/calling/machine/call';
import { useCallStore } from '../../stores/callStore';
import { Guarded } from '../page/Guarded';
import { CallScreens } from './CallScreens';

/** Reaches a user who is looking at another tab or window. */
function Announcement({ call }: { call: Call }): ReactNode {
  const caller = usePartyName(call.number, call.name);
  useEffect(() => announceCall(caller), [caller]);
  return null;
}

export function CallLayer(): ReactNode {
  const callerId = useCallerIds().current?.e164 ?? null;
  const ringing = useCallStore(ringingCall);

  useEffect(() => {
    useCallStore.setState({ callerId });
  }, [callerId]);

  return (
    <Guarded>
      <CallScreens />
      {ringing && <Announcement key={ringing.id} call={ringing} />}
    </Guarded>
  );
}
