// ─── Call flow: naming an outside party who is a customer ────────────────────

import { customerNumbersOf, type CustomerNumber } from '../../model/customer';
import type { Party } from '../state/call';
import type { Flow, Setup } from './flow';

export async function findCustomer(
  { setup, call }: Flow,
  number: string,
): Promise<CustomerNumber | undefined> {
  return number.startsWith('+') ? setup.find(customerNumbersOf(call.companyId), number) : undefined;
}

export async function outsideParty(flow: Flow, e164: string): Promise<Party> {
  return { number: e164, name: (await findCustomer(flow, e164))?.name ?? null };
}

/** The company's own name for a caller replaces the carrier's. */
export async function nameCaller(flow: Flow, caller: Party): Promise<void> {
  caller.name = (await findCustomer(flow, caller.number))?.name ?? caller.name;
}

/**
 * Names a new caller at no extra round trip: the first documents that `route` asks for are fetched
 * together with the customer, and handed to it only once the caller has their name.
 */
export async function routeNamedCaller<Result>(
  flow: Flow,
  caller: Party,
  route: (flow: Flow) => Promise<Result>,
): Promise<Result> {
  const naming = nameCaller(flow, caller);
  const setup: Setup = Object.create(flow.setup);
  setup.find = async (collection, id) => {
    const [row] = await Promise.all([flow.setup.find(collection, id), naming]);
    return row;
  };
  const [result] = await Promise.all([route({ ...flow, setup }), naming]);
  return result;
}
