// ─── Call flow: the one way out to the carrier ───────────────────────────────

import { USAGE, usageAfter, type Usage } from '../../destinationPolicy';
import { Refusal } from '../../refusal';
import { TRUNK } from '../../switchContract/events';
import { companyOf, type Flow } from '../flow/flow';
import type { RingPlan } from '../state/activity';
import type { Occupant, Party } from '../state/call';

export const OUTSIDE_RING_SECONDS = 60;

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
  const { call, setup, at } = flow;
  const usageOf = async (id: string): Promise<Usage | undefined> =>
    flow.usage.get(id) ?? setup.find(USAGE, id);
  // Reads are remembered, so starting this one now saves a round trip.
  const [company] = await Promise.all([companyOf(flow), usageOf(payerId)]);

  const changed = await usageAfter(company, { payerId, e164, at, callId: call.id }, usageOf);
  for (const [id, usage] of changed) flow.usage.set(id, usage);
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
