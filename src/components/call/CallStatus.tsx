// ─── Call: its timer, or what it is waiting for ──────────────────────────────

import type { ReactNode } from 'react';

import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import {
  consultedParty,
  isBeingScreened,
  isHeld,
  type Call,
} from '../../services/calling/machine/call';
import type { TextKind } from '../../theme/typography';
import { Words } from '../ui/Words';
import { Elapsed } from './Elapsed';

function waitingText({ phase, mode, pulled, ending }: Call): string {
  if (phase === 'ended') return ending === 'transferred' ? 'Call transferred' : 'Call ended';
  if (pulled) return 'Switching from your desk phone…';
  if (mode === 'carrier') return 'Connecting through your mobile…';
  if (phase === 'answering') return 'Connecting…';
  return phase === 'ringback' ? 'Ringing…' : 'Calling…';
}

export function CallStatus({ call, kind }: { call: Call; kind: TextKind }): ReactNode {
  const screening = isBeingScreened(call);
  if (call.phase !== 'connected' || call.connectedAt === null || screening) {
    return (
      <Words kind={kind} tone="accent" centred aria-live="polite">
        {screening ? 'Screening…' : waitingText(call)}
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

export function ForwardedLine({ call }: { call: Call }): ReactNode {
  if (!call.server?.forwardedBy) return null;
  return (
    <Words kind="strong" centred>
      For {call.server.forwardedBy}
    </Words>
  );
}

export function CallerIdLine({ call }: { call: Call }): ReactNode {
  const { country } = useAccount().company;
  const { direction, callerIdUsed } = call.server ?? { ...call, callerIdUsed: call.callerId };
  // A colleague sees the extension instead.
  if (!callerIdUsed || (direction === 'out' && !call.number.startsWith('+'))) return null;

  return (
    <Words kind="hint" tone="quiet" centred>
      {direction === 'out' ? 'They see' : 'They dialled'} {displayNumber(callerIdUsed, country)}
    </Words>
  );
}
