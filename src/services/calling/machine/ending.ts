// ─── Call machine: how calls end ─────────────────────────────────────────────

import { CALL_CUT_OFF, HELD_PARTY_LEFT } from '#domain/model/call';
import { frontCall, isArriving, isHeld, isLive, type Call, type Ending } from './call';
import { findCall, type Turn } from './turn';

const LINGER_MS = 1500;
const LATE_ARRIVAL_MS = 15_000;
const NEW_LEG_MS = 1000;

const EXPECTED_ENDINGS: Ending[] = ['finished', 'transferred', 'parked'];

export function isFailure(ending: Ending | null): boolean {
  return ending !== null && !EXPECTED_ENDINGS.includes(ending);
}

export function forget(turn: Turn, id: string): void {
  turn.departed = turn.departed.filter((call) => call.id !== id);
}

export function remove(turn: Turn, id: string, declined: boolean = false): void {
  forget(turn, id);
  turn.departed.push({ id, declined });
  turn.calls = turn.calls.filter((call) => call.id !== id);
  turn.effects.push({ do: 'wait', ms: LATE_ARRIVAL_MS, next: { type: 'forget', id } });
}

export function hangUpOnServer(turn: Turn, switchCallId: string | null): void {
  if (switchCallId) turn.effects.push({ do: 'hangUpOnServer', switchCallId });
}

/** The switch rings on when the caller's socket closes, and a CANCEL cannot use a new one. */
function cancelOnServer(turn: Turn, call: Call): void {
  // A call that is being taken over carries on where it is.
  const isRingingOut = (call.phase === 'dialling' || call.phase === 'ringback') && !call.takeOver;
  if (!isRingingOut || !call.hasLeg) return;
  if (call.switchCallId) hangUpOnServer(turn, call.switchCallId);
  else turn.uncancelled = [...turn.uncancelled, call.id];
}

function closeLeg(turn: Turn, call: Call): void {
  if (!call.hasLeg) return;
  call.hasLeg = false;
  turn.effects.push({ do: 'closeLeg', id: call.id, as: isArriving(call) ? 'decline' : 'hangUp' });
}

function wasLeftOnHold(turn: Turn, call: Call): boolean {
  const { phase, server } = call;
  const hasMoved = server?.movingTo !== undefined || server?.device === 'desk';
  if (phase !== 'connected' || hasMoved) return false;
  return isHeld(call) || call !== frontCall(turn) || server?.notice === HELD_PARTY_LEFT;
}

/** The switch ends a transferred, a silent or a held call just as it ends any other. */
function reasonForHangUp(turn: Turn, call: Call): Ending {
  if (call.handOver) return call.handOver;
  if (call.link === 'reconnecting') return 'lost';
  return wasLeftOnHold(turn, call) ? 'leftOnHold' : 'finished';
}

/** A failure stays on screen until it is dismissed; anything else leaves by itself. */
export function end(turn: Turn, call: Call, ending: Ending): void {
  closeLeg(turn, call);
  if (call.phase === 'ringing') return remove(turn, call.id);

  call.ending = ending === 'finished' ? reasonForHangUp(turn, call) : ending;
  call.phase = 'ended';
  if (isFailure(call.ending)) return;
  turn.effects.push({ do: 'wait', ms: LINGER_MS, next: { type: 'lingered', id: call.id } });
}

/** The server may have told of a failure meanwhile. */
export function finishLingering(turn: Turn, id: string): void {
  const call = findCall(turn, id);
  if (call?.phase === 'ended' && !isFailure(call.ending)) remove(turn, id);
}

export function endLeg(turn: Turn, call: Call, ending: Ending): void {
  if (ending === 'noLine') cancelOnServer(turn, call);
  call.hasLeg = false;
  // The call has moved to the carrier network, and goes on there.
  if (call.mode === 'carrier') return;
  const isCutOff = call.phase === 'connected' && call.server?.notice === CALL_CUT_OFF;
  if (isCutOff) return end(turn, call, 'cutOff');
  if (call.phase !== 'answering' || ending !== 'finished') return end(turn, call, ending);

  // The switch may have cancelled this leg only to ring again, and the answer stands for that.
  turn.effects.push({ do: 'wait', ms: NEW_LEG_MS, next: { type: 'legOverdue', id: call.id } });
}

/** Takes the call off the screen at once, and ends it by whatever means there are. */
export function abandon(turn: Turn, call: Call): void {
  const byeWouldBeLost = call.phase === 'connected' && turn.line !== 'ready';
  if (isLive(call) && (call.mode === 'carrier' || byeWouldBeLost)) {
    hangUpOnServer(turn, call.switchCallId);
  }
  // A dead socket can still look open.
  cancelOnServer(turn, call);
  const inviteIsDue = isLive(call) && call.direction === 'in' && !call.hasLeg;
  closeLeg(turn, call);
  remove(turn, call.id, inviteIsDue && call.mode === 'voip');
}

export function hangUp(turn: Turn, id: string): void {
  const call = findCall(turn, id);
  if (!call) {
    // The system's call screen can decline a call that this code has yet to hear of.
    if (!turn.departed.some((gone) => gone.id === id)) remove(turn, id, true);
  } else if (call.mode === 'carrier' && isLive(call) && call.switchCallId) {
    call.hangUpRequest = 'sending';
    hangUpOnServer(turn, call.switchCallId);
  } else {
    abandon(turn, call);
  }
}

export function takeHangUpResult(turn: Turn, switchCallId: string, done: boolean): void {
  const call = turn.calls.find((each) => each.switchCallId === switchCallId && each.hangUpRequest);
  if (!call) return;
  if (done) remove(turn, call.id);
  else call.hangUpRequest = 'failing';
}
