// ─── Call flow: making the switch act when no leg has asked for a step ───────

import type { OriginationDetails, Redirect } from '../../switchContract/commands';
import type { Step } from '../../switchContract/steps';
import type { Leg } from '../state/call';
import { isLive } from '../state/selectors';
import type { Flow } from './flow';
import { assignStep, endLeg } from './legs';

/** A leg and its new step. Whoever makes the order sets the leg's activity to match. */
export type Order = [leg: Leg, step: Step];

function issue(flow: Flow, [leg, step]: Order): Redirect {
  assignStep(flow, leg, step);
  leg.redirecting = true;
  flow.call.commandCount += 1;
  return { legId: leg.id, commandId: `c${flow.call.commandCount}` };
}

/** Two legs that are talking must be redirected together. Of racing orders, the last holds. */
export function redirect(flow: Flow, first: Order, second?: Order): void {
  const [[leg], [fellow] = []] = [first, second];
  leg.lastRedirect = { at: flow.at, withLegId: fellow?.id ?? null };
  if (fellow) fellow.lastRedirect = { at: flow.at, withLegId: leg.id };

  flow.effects.push({
    kind: 'redirect',
    callId: flow.call.id,
    first: issue(flow, first),
    second: second ? issue(flow, second) : null,
  });
}

/** Rings a number or a desk phone as a leg that was just added, which takes its step on answering. */
export function originate(flow: Flow, order: Order, details: OriginationDetails): void {
  const origination = { ...issue(flow, order), ...details, callId: flow.call.id };
  flow.effects.push({ kind: 'originate', origination });
}

export function dropLeg(flow: Flow, leg: Leg): void {
  if (!isLive(leg)) return;
  endLeg(flow, leg);
  flow.effects.push({ kind: 'hangUp', legId: leg.id });
}
