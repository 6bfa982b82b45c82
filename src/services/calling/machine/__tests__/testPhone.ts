// ─── Test support: a call machine that remembers what it asked for ───────────

import type { ActiveCall } from '#domain/model/call';
import { isAudible, STARTING_STATE, type LineStatus } from '../call';
import type { Dialled, Effect, PhoneEvent } from '../events';
import { transition } from '../transition';

const NUMBER = '+447700900123';

const arrival = (id: string) => ({ id, switchCallId: `switch-${id}`, number: NUMBER, name: null });

export const line = (status: LineStatus): PhoneEvent => ({ type: 'lineChanged', line: status });
export const push = (id: string): PhoneEvent => ({ type: 'woken', arrival: arrival(id) });
export const invite = (id: string): PhoneEvent => ({ type: 'invited', arrival: arrival(id) });
export const answer = (id: string): PhoneEvent => ({ type: 'answer', id });
export const connect = (id: string): PhoneEvent => ({ type: 'connected', id, at: 1000 });
export const hangUp = (id: string): PhoneEvent => ({ type: 'hangUp', id });
export const talkOn = (id: string) => [invite(id), answer(id), connect(id)];

export const dial = (id: string, details: Partial<Dialled> = {}): PhoneEvent => ({
  type: 'dial',
  dialled: { id, number: NUMBER, mode: 'voip', ...details },
});

export function serverSays(id: string, details: Partial<ActiveCall> = {}): PhoneEvent {
  const row: ActiveCall = {
    id: `row-${id}`,
    extensionId: 'own',
    providerCallId: `switch-${id}`,
    dialId: id,
    direction: 'out',
    device: 'app',
    state: 'active',
    remoteE164: NUMBER,
    remoteName: null,
    callerIdUsed: null,
    startedAt: 0,
    answeredAt: 500,
    others: [],
    notice: null,
    ...details,
  };
  return { type: 'serverCallsChanged', rows: [row] };
}

export function phoneAfter(...history: PhoneEvent[]) {
  const phone = {
    state: STARTING_STATE,
    effects: [] as Effect[],
    send(...events: PhoneEvent[]) {
      for (const event of events) {
        const { state, effects } = transition(phone.state, event);
        phone.state = state;
        phone.effects.push(...effects);
      }
      return phone;
    },
    asked: <Kind extends Effect['do']>(kind: Kind) =>
      phone.effects.filter((effect): effect is Extract<Effect, { do: Kind }> => effect.do === kind),
    call: (id: string) => phone.state.calls.find((call) => call.id === id),
    audible: () =>
      phone.state.calls.filter((call) => isAudible(phone.state, call)).map(({ id }) => id),
    letTimePass: () => phone.send(...phone.asked('wait').map(({ next }) => next)),
  };
  return phone.send(...history);
}

export const readyPhoneAfter = (...history: PhoneEvent[]) => phoneAfter(line('ready'), ...history);
