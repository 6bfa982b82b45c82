// ─── Call machine: outgoing calls ────────────────────────────────────────────

import { canDial, newCall } from './call';
import { hangUpOnServer } from './ending';
import type { Dialled } from './events';
import { bringToFront } from './holding';
import { findCall, type Turn } from './turn';

const LINE_DEADLINE_MS = 10_000;

/** A call dialled while the line was still connecting goes out as soon as it is ready. */
export function sendDueInvites(turn: Turn): void {
  if (turn.line !== 'ready') return;
  for (const call of turn.calls) {
    if (call.phase !== 'dialling' || call.mode !== 'voip' || call.hasLeg) continue;
    call.hasLeg = true;
    turn.effects.push({ do: 'invite', call });
  }
}

export function dial(turn: Turn, dialled: Dialled): void {
  if (!canDial(turn, dialled.mode)) return;
  const call = newCall({ ...dialled, direction: 'out', phase: 'dialling' });
  bringToFront(turn, call);

  if (call.mode === 'carrier') {
    turn.effects.push({ do: 'startCallBack', call });
  } else if (turn.line === 'ready') {
    sendDueInvites(turn);
  } else {
    turn.effects.push(
      { do: 'checkLine' },
      { do: 'wait', ms: LINE_DEADLINE_MS, next: { type: 'legOverdue', id: call.id } },
    );
  }
}

export function noteCallBack(turn: Turn, id: string, switchCallId: string): void {
  const call = findCall(turn, id);
  if (call) call.switchCallId = switchCallId;
  // The user hung up before the server had named the call.
  else hangUpOnServer(turn, switchCallId);
}
