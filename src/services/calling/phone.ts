// ─── Calling: runs the call machine and publishes its state ──────────────────

import { useCallStore } from '../../stores/callStore';
import { frontCall, STARTING_STATE, type PhoneState } from './machine/call';
import { isFailure } from './machine/ending';
import type { Effect, PhoneEvent } from './machine/events';
import { transition } from './machine/transition';

type Performer = (effect: Effect) => void;

const performers = new Set<Performer>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();
let state = STARTING_STATE;

export function phoneState(): PhoneState {
  return state;
}

export function addPerformer(performer: Performer): void {
  performers.add(performer);
}

function publish(): void {
  useCallStore.setState((shown) => {
    const front = frontCall(state);
    const needsAttention = front?.id !== frontCall(shown)?.id || isFailure(front?.ending ?? null);
    return { ...state, minimised: shown.minimised && !needsAttention };
  });
}

/** A call that rings again gets a fresh deadline in place of its old one. */
function wait(ms: number, next: PhoneEvent & { id: string }): void {
  const key = `${next.type} ${next.id}`;
  function fire(): void {
    timers.delete(key);
    dispatch(next);
  }
  clearTimeout(timers.get(key));
  timers.set(key, setTimeout(fire, ms));
}

export function dispatch(event: PhoneEvent): void {
  const { state: next, effects } = transition(state, event);
  state = next;

  for (const effect of effects) {
    if (effect.do === 'wait') wait(effect.ms, effect.next);
    else performers.forEach((perform) => perform(effect));
  }
  publish();
}

/** Resolves when the screens next hear from the machine. */
export function nextPublication(): Promise<void> {
  return new Promise((resolve) => {
    const stop = useCallStore.subscribe(() => {
      stop();
      resolve();
    });
  });
}
