// ─── Call machine: following the server's ActiveCall rows ────────────────────

import { CALL_CUT_OFF, type ActiveCall } from '#domain/model/call';
import { isLive, newCall, type Call } from './call';
import { end, hangUpOnServer } from './ending';
import { dropMetHoldRequest, sendWaitingHoldRequest } from './holding';
import { sendPendingKeys } from './keys';
import type { Turn } from './turn';

/** A transfer can ring back while the call that made it is still on screen, so live ones come first. */
function callOf(
  { calls }: Turn,
  { dialId, providerCallId, movedFrom }: ActiveCall,
): Call | undefined {
  const described = calls.filter(
    ({ id, switchCallId }) =>
      id === dialId || switchCallId === providerCallId || switchCallId === movedFrom,
  );
  return described.find(isLive) ?? described[0];
}

function isOnMobile({ device, state }: ActiveCall): boolean {
  return device === 'mobile' && (state === 'active' || state === 'held');
}

function follow(turn: Turn, call: Call, row: ActiveCall): void {
  const wasUnnamed = call.switchCallId === null;
  // The time spent hearing a screened caller's name is not talk time.
  if (call.server?.screened && call.connectedAt)
    call.connectedAt = row.answeredAt ?? call.connectedAt;
  call.server = row;
  call.switchCallId = row.providerCallId;
  // A transfer by the other side changes who is on the line.
  call.number = row.remoteE164;
  call.name = row.remoteName;
  if (wasUnnamed) sendWaitingHoldRequest(turn, call);
  dropMetHoldRequest(call);
  sendPendingKeys(turn, call);

  if (isOnMobile(row) && (call.mode === 'carrier' || call.connectedAt !== null)) {
    // After a move to the carrier, the app's own leg may have ended before this news came.
    Object.assign(call, { mode: 'carrier', phase: 'connected', ending: null, link: null });
    call.connectedAt ??= row.answeredAt;
  } else if (row.callBackAccepted && call.mode === 'carrier' && call.phase === 'dialling') {
    call.phase = 'ringback';
  }
}

/** A carrier call outlives the app, and one made through the access number never began in it. */
function adopt(turn: Turn, row: ActiveCall): Call | undefined {
  const id = row.dialId ?? row.providerCallId;
  const wasHungUp = turn.departed.some((call) => call.id === id);
  if (!isOnMobile(row) || wasHungUp) return undefined;

  const call = newCall({ id, direction: row.direction, mode: 'carrier', phase: 'connected' });
  turn.calls.push(call);
  return call;
}

function followEnd(turn: Turn, call: Call, row: ActiveCall): void {
  // A call that rings a second time can still have the ended row of its first ring.
  const hasJustEnded = call.server !== null && call.server.state !== 'ended';
  const isCutOff = row.notice === CALL_CUT_OFF && call.server?.notice !== CALL_CUT_OFF;
  call.server = row;
  // The server may only have lost touch with the switch. The leg ends itself once its sound stops.
  if (isCutOff && call.phase === 'connected' && call.hasLeg) return;
  // Also for a call that has just ended here, since a BYE or a silence does not say why.
  if (isCutOff) return end(turn, call, 'cutOff');

  // For a VoIP call this matters when its BYE was lost with a socket.
  if (call.phase === 'connected' && hasJustEnded) end(turn, call, 'finished');
  else if (call.mode === 'carrier' && isLive(call)) {
    end(turn, call, row.notice ? 'failed' : 'finished');
  }
}

/** Taken elsewhere or given up, which no CANCEL tells a call that has no INVITE or lost its socket. */
function ringsInVain({ phase, hasLeg, server }: Call, row: ActiveCall): boolean {
  if (server?.screened && row.device === 'desk') return true;
  const isWaiting = phase === 'ringing' || (phase === 'answering' && !hasLeg);
  if (!isWaiting || row.state === 'ringing') return false;
  return server?.state === 'ringing' || (!hasLeg && row.state !== 'ended');
}

export function followRingingRows(turn: Turn): void {
  for (const row of turn.ringingRows) {
    const call = callOf(turn, row);
    if (call) follow(turn, call, row);
  }
}

function finishCancelling(turn: Turn, { dialId, providerCallId, state }: ActiveCall): void {
  if (!dialId || !turn.uncancelled.includes(dialId)) return;
  turn.uncancelled = turn.uncancelled.filter((id) => id !== dialId);
  if (state !== 'ended') hangUpOnServer(turn, providerCallId);
}

export function followServerCalls(turn: Turn, rows: ActiveCall[]): void {
  turn.ringingRows = rows.filter(({ state }) => state === 'ringing');
  for (const row of rows) {
    // The call that a leg has moved out of ends without it.
    if (rows.some(({ movedFrom }) => movedFrom === row.providerCallId)) continue;
    finishCancelling(turn, row);
    const call = callOf(turn, row) ?? adopt(turn, row);
    if (!call) continue;
    if (ringsInVain(call, row)) end(turn, call, 'finished');
    else if (row.state === 'ended') followEnd(turn, call, row);
    else follow(turn, call, row);
  }
}
