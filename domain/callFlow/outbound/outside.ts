// ─── Call flow: the one way out to the carrier ───────────────────────────────

import { destinationRefusal, spend, USAGE } from '../../destinationPolicy';
import { Refusal } from '../../refusal';
import { TRUNK } from '../../switchContract/events';
import type { RingPlan } from '../activity';
import { companyOf, type Flow } from '../flow';
import type { Occupant, Party } from '../state';

export interface OutsideRing {
  number: string;
  callerId: string;
  seconds: number;
  /** Who will be on the leg that answers. */
  occupant: Occupant;
}

export function outsider(party: Party): Occupant {
  return { party, extensionId: null, device: null };
}

/** Counts one outside leg against the payer's caps, or throws the policy's refusal. */
export async function charge(flow: Flow, payerId: string, e164: string): Promise<void> {
  const { call, setup } = flow;
  const [company, stored] = await Promise.all([companyOf(flow), setup.find(USAGE, payerId)]);
  const usage =
    destinationRefusal(company, e164) ??
    spend(company, flow.usage.get(payerId) ?? stored, flow.at, call.id);
  if (usage instanceof Refusal) throw usage;

  flow.usage.set(payerId, usage);
  if (!call.payerIds.includes(payerId)) call.payerIds.push(payerId);
}

/** Only an emergency call has no payer: nothing may stand in its way. */
export async function planOutsideRing(
  flow: Flow,
  payerId: string | null,
  { number, callerId, seconds, occupant }: OutsideRing,
): Promise<RingPlan> {
  if (payerId) await charge(flow, payerId, number);
  const { name } = await companyOf(flow);
  const targets = [{ ...occupant, account: TRUNK }];
  return { targets, number, shown: { number: callerId, name }, seconds };
}

/** For `catch`: gives a refusal back as a value, and lets any other failure through. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}
