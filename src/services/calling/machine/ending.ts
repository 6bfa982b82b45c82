// ─── Call machine: how calls end ─────────────────────────────────────────────

import { isArriving, isLive, type Call, type Ending } from './call';
import { findCall, type Turn } from './turn';

const LINGER_MS = 1500;
const LATE_ARRIVAL_MS = 15_000;

export function isFailure(ending: Ending | null): boolean {
  return ending !== null && ending !== 'finished' && ending !== 'transferred';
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
  // A call that is being pulled still belongs to the desk phone.
  const isRingingOut = (call.phase === 'dialling' || call.phase === 'ringback') && !call.pulled;
  if (!isRingingOut || !call.hasLeg) return;
  if (call.switchCallId) hangUpOnServer(turn, call.switchCallId);
  else turn.uncancelled = [...turn.uncancelled, call.id];
}

function closeLeg(turn: Turn, call: Call): void {
  if (!call.hasLeg) return;
  call.hasLeg = false;
  turn.effects.push({ do: 'closeLeg', id: call.id, as: isArriving(call) ? 'decline' : 'hangUp' });
}

/** The switch ends a transferred or a silent call just as it ends any other. */
function reasonForHangUp({ transferring, link }: Call): Ending {
  if (transferring) return 'transferred';
  return link === 'reconnecting' ? 'lost' : 'finished';
}

/** A failure stays on screen until it is dismissed; anything else leaves by itself. */
export function end(turn: Turn, call: Call, ending: Ending): void {
  closeLeg(turn, call);
  if (call.phase === 'ringing') return remove(turn, call.id);

  call.phase = 'ended';
  call.ending = ending === 'finished' ? reasonForHangUp(call) : ending;
  if (isFailure(call.ending)) return;
  turn.effects.push({ do: 'wait', ms: LINGER_MS, next: { type: 'lingered', id: call.id } });
}

export function endLeg(turn: Turn, call: Call, ending: Ending): void {
  if (ending === 'noLine') cancelOnServer(turn, call);
  call.hasLeg = false;
  // The call has moved to the carrier network, and goes on there.
  if (call.mode === 'carrier') return;
  end(turn, call, ending);
}

export function hangUp(turn: Turn, id: string): void {
  const call = findCall(turn, id);
  if (!call) {
    // The system's call screen can decline a call that this code has yet to hear of.
    if (!turn.departed.some((gone) => gone.id === id)) remove(turn, id, true);
    return;
  }

  const byeWouldBeLost = call.phase === 'connected' && turn.line !== 'ready';
  if (isLive(call) && (call.mode === 'carrier' || byeWouldBeLost)) {
    hangUpOnServer(turn, call.switchCallId);
  }
  // A dead socket can still look open.
  cancelOnServer(turn, call);
  const inviteIsDue = isLive(call) && call.direction === 'in' && !call.hasLeg;
  closeLeg(turn, call);
  remove(turn, id, inviteIsDue && call.mode === 'voip');
}
