// ─── Call machine: the one transition function ───────────────────────────────

import { answer, dropUnansweredLegs, takeInvite, wake } from './arriving';
import { isLive, type Call, type LineStatus, type PhoneState } from './call';
import { dial, noteCallBack, sendDueInvites } from './dialling';
import { end, endLeg, finishLingering, forget, hangUp, remove, takeHangUpResult } from './ending';
import type { CallEvent, Effect, PhoneEvent } from './events';
import { hold, settleHold } from './holding';
import { press, sendPostDial } from './keys';
import { followRingingRows, followServerCalls } from './serverView';
import { beginTurn, findCall, type Turn } from './turn';

function removeEveryCall(turn: Turn): void {
  for (const { id, hasLeg } of turn.calls) {
    if (hasLeg) turn.effects.push({ do: 'closeLeg', id, as: 'hangUp' });
    remove(turn, id);
  }
}

function changeLine(turn: Turn, line: LineStatus): void {
  const wasReady = turn.line === 'ready';
  turn.line = line;
  if (line === 'ready') sendDueInvites(turn);
  else if (line === 'closed') removeEveryCall(turn);
  else if (wasReady) dropUnansweredLegs(turn);
}

function connect(turn: Turn, call: Call, at: number): void {
  if (call.phase === 'connected') return;
  call.phase = 'connected';
  call.connectedAt = (call.takeOver?.from === 'desk' ? call.server?.answeredAt : null) ?? at;
  sendPostDial(turn, call);
}

function applyToCall(turn: Turn, call: Call, event: CallEvent): void {
  switch (event.type) {
    case 'progress':
      if (call.phase !== 'connected') call.phase = 'ringback';
      return;
    case 'connected':
      return connect(turn, call, event.at);
    case 'linkChanged':
      if (call.mode === 'voip') call.link = event.link;
      return;
    case 'legEnded':
      return endLeg(turn, call, event.ending);
    case 'legOverdue':
      if (call.hasLeg || call.phase === 'connected') return;
      return end(turn, call, turn.line === 'ready' ? 'finished' : 'noLine');
    case 'mute':
      call.muted = event.muted;
      return;
    case 'press':
      return press(turn, call, event.keys);
    case 'hold':
      return hold(turn, call, event.held);
    case 'holdSettled':
      return settleHold(turn, call, event.held, event.done);
    case 'commanded':
      call.handOver = event.handOver;
      call.pendingKeys = event.pendingKeys;
  }
}

function apply(turn: Turn, event: PhoneEvent): void {
  switch (event.type) {
    case 'lineChanged':
      return changeLine(turn, event.line);
    case 'woken':
      wake(turn, event.arrival);
      return followRingingRows(turn);
    case 'invited':
      takeInvite(turn, event.arrival);
      return followRingingRows(turn);
    case 'answer':
      return answer(turn, event.id);
    case 'dial':
      return dial(turn, event.dialled);
    case 'callBackStarted':
      return noteCallBack(turn, event.id, event.switchCallId);
    case 'serverCallsChanged':
      return followServerCalls(turn, event.rows);
    case 'hangUp':
      return hangUp(turn, event.id);
    case 'hangUpTried':
      return takeHangUpResult(turn, event.switchCallId, event.done);
    case 'dismiss':
      return remove(turn, event.id);
    case 'lingered':
      return finishLingering(turn, event.id);
    case 'forget':
      return forget(turn, event.id);
    default: {
      const call = findCall(turn, event.id);
      if (call && isLive(call)) applyToCall(turn, call, event);
    }
  }
}

/** Pure: it changes a copy, and lists what must be done about it. */
export function transition(
  state: PhoneState,
  event: PhoneEvent,
): { state: PhoneState; effects: Effect[] } {
  const turn = beginTurn(state);
  apply(turn, event);
  const { effects, ...next } = turn;
  return { state: next, effects };
}
