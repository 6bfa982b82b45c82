// ─── Call machine: hold, resume and swap ─────────────────────────────────────

import { isConversation, isHeld, isHeldOnServer, type Call } from './call';
import { abandon } from './ending';
import type { Turn } from './turn';

/** One command at a time for each call, so that quick swaps cannot overtake each other. */
function send(turn: Turn, call: Call, held: boolean): void {
  const { id, switchCallId } = call;
  call.holdRequest = { held, sending: switchCallId !== null };
  if (switchCallId) turn.effects.push({ do: 'setHold', id, switchCallId, held });
}

function requestHold(turn: Turn, call: Call, held: boolean): void {
  if (call.phase !== 'connected' || isHeld(call) === held) return;
  if (call.holdRequest?.sending) call.holdRequest = { held, sending: true };
  else send(turn, call, held);
}

/** The others make way: a conversation is held, and any other call is given up. */
export function bringToFront(turn: Turn, call: Call): void {
  for (const other of turn.calls) {
    if (other === call || other.phase === 'ringing') continue;
    if (isConversation(other)) requestHold(turn, other, true);
    else abandon(turn, other);
  }
  turn.calls = [call, ...turn.calls.filter((other) => other !== call)];
}

export function hold(turn: Turn, call: Call, held: boolean): void {
  if (!isConversation(call)) return;
  if (!held) bringToFront(turn, call);
  requestHold(turn, call, held);
}

export function dropMetHoldRequest(call: Call): void {
  const request = call.holdRequest;
  if (request && !request.sending && request.held === isHeldOnServer(call)) call.holdRequest = null;
}

/** A hold asked for before the server had named the call could not be sent then. */
export function sendWaitingHoldRequest(turn: Turn, call: Call): void {
  if (call.holdRequest) send(turn, call, call.holdRequest.held);
}

export function settleHold(turn: Turn, call: Call, held: boolean, done: boolean): void {
  const wanted = call.holdRequest?.held ?? held;
  if (wanted !== held) return send(turn, call, wanted);

  call.holdRequest = done ? { held, sending: false } : null;
  dropMetHoldRequest(call);
}
