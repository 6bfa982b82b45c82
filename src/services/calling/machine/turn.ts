// ─── Call machine: the working copy that one event changes ───────────────────

import type { Call, PhoneState } from './call';
import type { Effect } from './events';

export interface Turn extends PhoneState {
  effects: Effect[];
}

export function beginTurn(state: PhoneState): Turn {
  return { ...state, calls: state.calls.map((call) => ({ ...call })), effects: [] };
}

export function findCall(turn: Turn, id: string | null): Call | undefined {
  return turn.calls.find((call) => call.id === id);
}
