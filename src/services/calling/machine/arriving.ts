// ─── Call machine: a push, an INVITE and an answer, in any order ─────────────

import { isArriving, isLive, MAX_LIVE_CALLS, newCall, type Call } from './call';
import { forget, remove } from './ending';
import type { Arrival } from './events';
import { bringToFront } from './holding';
import { findCall, type Turn } from './turn';

/** Time for a woken app to start, register and be rung. */
const INVITE_DEADLINE_MS = 15_000;

function hasRoom(turn: Turn): boolean {
  return turn.line !== 'closed' && turn.calls.filter(isLive).length < MAX_LIVE_CALLS;
}

function add(turn: Turn, id: string): Call {
  const call = newCall({ id, direction: 'in', phase: 'ringing' });
  turn.calls = [...turn.calls.filter((other) => other.id !== id), call];
  return call;
}

function awaitInvite(turn: Turn, id: string): void {
  turn.effects.push({ do: 'wait', ms: INVITE_DEADLINE_MS, next: { type: 'legOverdue', id } });
}

/** Makes a place for a call whose INVITE is yet to come. */
function expectCall(turn: Turn, id: string): Call | undefined {
  if (!hasRoom(turn) || turn.departed.some((call) => call.id === id)) return undefined;
  turn.effects.push({ do: 'checkLine' });
  awaitInvite(turn, id);
  return add(turn, id);
}

export function wake(turn: Turn, arrival: Arrival): void {
  const call = findCall(turn, arrival.id) ?? expectCall(turn, arrival.id);
  if (call && !call.switchCallId) Object.assign(call, arrival);
}

export function takeInvite(turn: Turn, arrival: Arrival): void {
  const { id } = arrival;
  const expected = turn.calls.find((call) => call.id === id && isLive(call));
  const declined = turn.departed.some((call) => call.id === id && call.declined);

  if (declined || !(expected || hasRoom(turn))) {
    turn.effects.push({ do: 'closeLeg', id, as: declined ? 'decline' : 'busy' });
    return remove(turn, id);
  }

  // A queue can ring again with a call that has only just gone.
  forget(turn, id);
  const call = Object.assign(expected ?? add(turn, id), arrival, { hasLeg: true });
  if (call.phase === 'answering') turn.effects.push({ do: 'accept', id });
}

/** An INVITE can be answered only on its own socket. The switch rings again on the next one. */
export function dropUnansweredLegs(turn: Turn): void {
  for (const call of turn.calls) {
    if (!call.hasLeg || !isArriving(call)) continue;
    call.hasLeg = false;
    turn.effects.push({ do: 'closeLeg', id: call.id, as: 'hangUp' });
    awaitInvite(turn, call.id);
  }
}

export function answer(turn: Turn, id: string): void {
  const call = findCall(turn, id) ?? expectCall(turn, id);
  if (call?.phase !== 'ringing') return;

  call.phase = 'answering';
  if (call.hasLeg) turn.effects.push({ do: 'accept', id });
  bringToFront(turn, call);
}
