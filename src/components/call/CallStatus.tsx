// ─── Call: its timer, or what it is waiting for ──────────────────────────────

import type { ReactNode } from 'react';

import type { CallOrigin } from '#domain/model/call';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import {
  consultedParty,
  isBeingScreened,
  isHeld,
  isOnDesk,
  type Call,
  type Ending,
} from '../../services/calling/machine/call';
import type { TextKind } from '../../theme/typography';
import { Words } from '../ui/Words';
import { Elapsed } from './Elapsed';

const ENDED: Partial<Record<Ending, string>> = {
  transferred: 'Call transferred',
  parked: 'Call parked',
};

const RETURNED = {
  transfer: 'Nobody answered your transfer',
  park: 'Nobody took the call that you parked',
  hold: 'Your desk phone left this call on hold',
};

function endedText({ ending, server }: Call): string {
  if (server && isOnDesk(server)) return 'Moved to your desk phone';
  return (ending && ENDED[ending]) ?? 'Call ended';
}

/** Null while the timer says it all. */
function statusText(call: Call): string | null {
  const { phase, mode, takeOver } = call;
  if (phase === 'ended') return endedText(call);
  if (call.hangUpRequest === 'sending') return 'Hanging up…';
  if (isBeingScreened(call)) return 'Screening…';
  if (phase === 'connected') return null;
  if (takeOver?.from === 'desk') return 'Switching from your desk phone…';
  if (takeOver || phase === 'answering') return 'Connecting…';
  if (phase === 'ringback') return 'Ringing…';
  return mode === 'carrier' ? 'Connecting through your mobile…' : 'Calling…';
}

export function CallStatus({ call, kind }: { call: Call; kind: TextKind }): ReactNode {
  const text = statusText(call);
  if (text || call.connectedAt === null) {
    return (
      <Words kind={kind} tone="accent" centred aria-live="polite">
        {text}
      </Words>
    );
  }

  const held = isHeld(call) || consultedParty(call) !== undefined;
  return (
    <Words kind={kind} tone={held ? 'warning' : 'accent'} centred>
      {held && 'On hold · '}
      <Elapsed since={call.connectedAt} />
    </Words>
  );
}

export function originsOf({ via, forwardedBy, transferredBy, returnedFrom }: CallOrigin): string[] {
  if (returnedFrom) return [RETURNED[returnedFrom]];
  return [
    via && `Through ${via}`,
    forwardedBy && `For ${forwardedBy}`,
    transferredBy && `Transferred by ${transferredBy}`,
  ].flatMap((origin) => origin || []);
}

/** How the call came here, so that the user knows how to greet the caller. */
export function OriginLines({ call }: { call: Call }): ReactNode {
  return originsOf(call.server ?? {}).map((origin) => (
    <Words key={origin} kind="strong" centred>
      {origin}
    </Words>
  ));
}

export function CallerIdLine({ call }: { call: Call }): ReactNode {
  const { country } = useAccount().company;
  // Only the server knows, since ringing back can replace the number that the user picked.
  if (!call.server) return null;

  const { direction, callerIdUsed } = call.server;
  // A colleague sees the extension instead.
  if (!callerIdUsed || (direction === 'out' && !call.number.startsWith('+'))) return null;

  return (
    <Words kind="hint" tone="quiet" centred>
      {direction === 'out' ? 'They see' : 'They dialled'} {displayNumber(callerIdUsed, country)}
    </Words>
  );
}
