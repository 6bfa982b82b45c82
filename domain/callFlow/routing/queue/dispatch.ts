// ─── Queues: acting on waiting callers when something outside their call changes ───

import { MAX_QUEUE_MEMBERS, queuesOf } from '../../../model/callHandling';
import type { QueueTicket } from '../../../model/queueState';
import { ticketsOfCompany } from '../../../queries/queues';
import type { Step } from '../../../switchContract/steps';
import { redirect } from '../../flow/commands';
import { findOwn, newFlow, type Flow, type Setup } from '../../flow/flow';
import { assignStep } from '../../flow/legs';
import { newCall, type Leg } from '../../state/call';
import { ticketOf, waitOf, type JoinedWait } from '../../state/queueing';
import { findLeg } from '../../state/selectors';
import { proceed } from '../proceed';
import { findFreeAgents, isStaffedFor, type Agent } from './agents';
import { leaveQueue } from './leave';
import type { Assignment } from './match';
import { planOffers } from './offers';
import { addAgentsToRing, ringAgents, secondsLeft } from './wait';

/** Each round is lost to another dispatch's success, and this many agents can come free at once. */
const MAX_ROUNDS = MAX_QUEUE_MEMBERS;

/** What a dispatch needs of the server. */
export interface Switchboard {
  now(): number;
  /** One that has read nothing yet. */
  newSetup(): Setup;
  changeCall<Result>(callId: string, change: (flow: Flow) => Promise<Result>): Promise<Result>;
}

/** A flow of no call, for reading. */
function lookAt(board: Switchboard, companyId: string): Flow {
  return newFlow(board.newSetup(), { ...newCall(''), companyId }, board.now());
}

/** Undefined if the caller has moved on since the ticket was read. */
function stillWaiting(
  { call }: Flow,
  ticket: QueueTicket,
): { leg: Leg; wait: JoinedWait } | undefined {
  const leg = findLeg(call, ticket.id);
  const wait = leg && waitOf(leg);
  if (!leg || wait?.queueId !== ticket.queueId) return undefined;
  return ticketOf(call, leg)?.ringEndsAt === ticket.ringEndsAt ? { leg, wait } : undefined;
}

/** A leg that is about to ask for a step anyway, as after a transfer, needs no second redirect. */
function interrupt(flow: Flow, leg: Leg, step: Step): void {
  if (leg.redirecting || leg.connection.kind !== 'ownSteps') assignStep(flow, leg, step);
  else redirect(flow, [leg, step]);
}

async function sendOn(flow: Flow, ticket: QueueTicket): Promise<void> {
  const { leg, wait } = stillWaiting(flow, ticket) ?? {};
  if (leg && wait)
    interrupt(flow, leg, await proceed(flow, leg, await leaveQueue(flow, leg, wait)));
}

/** False when the caller or an agent is no longer as the plan found them. */
async function makeOffer(flow: Flow, { ticket, agents }: Assignment<Agent>): Promise<boolean> {
  const waiting = stillWaiting(flow, ticket);
  if (!waiting) return false;

  const agentIds = agents.map(({ id }) => id);
  const [queue, free] = await Promise.all([
    findOwn(flow, queuesOf, ticket.queueId),
    findFreeAgents(flow, agentIds),
  ]);
  if (!queue || secondsLeft(flow, queue, ticket.waitingSince) <= 0) {
    await sendOn(flow, ticket);
    return false;
  }
  if (free.length < agents.length) return false;

  const caller = { ...waiting, queue };
  if (ticket.ringEndsAt === null)
    interrupt(flow, waiting.leg, await ringAgents(flow, caller, free));
  else await addAgentsToRing(flow, caller, free);
  return true;
}

/** Stops at the first offer that fails, so that nobody is served ahead of that caller. */
async function carryOut(board: Switchboard, plan: Assignment<Agent>[]): Promise<boolean> {
  for (const offer of plan) {
    const isMade = await board.changeCall(offer.ticket.callId, (flow) => makeOffer(flow, offer));
    if (!isMade) return false;
  }
  return true;
}

/** Offers waiting callers to those of the agents who are free. Safe to repeat, or to run twice at once. */
export async function dispatch(
  board: Switchboard,
  companyId: string,
  agentIds: string[],
  flow: Flow = lookAt(board, companyId),
): Promise<void> {
  const [anyTicket] = await flow.setup.list(ticketsOfCompany(companyId), 1);
  let plan = anyTicket ? await planOffers(flow, agentIds) : [];

  for (let round = 1; round <= MAX_ROUNDS; round++) {
    if (await carryOut(board, plan)) return;
    plan = await planOffers(lookAt(board, companyId), agentIds);
  }
  throw new Error('The queues changed faster than their agents could be matched.');
}

/** Sends on the callers who have nothing left to wait for, and finds agents for the rest. */
export async function reviewTickets(
  board: Switchboard,
  companyId: string,
  tickets: QueueTicket[],
): Promise<void> {
  const flow = lookAt(board, companyId);
  const agentIds = await Promise.all(
    tickets.map(async (ticket) => {
      const queue = await findOwn(flow, queuesOf, ticket.queueId);
      const hasTime = queue && secondsLeft(flow, queue, ticket.waitingSince) > 0;
      if (hasTime && (await isStaffedFor(flow, queue, ticket.callerNumber))) {
        return queue.memberExtensionIds;
      }
      // A ring runs its course, since somebody may be picking up.
      if (ticket.ringEndsAt === null) {
        await board.changeCall(ticket.callId, (own) => sendOn(own, ticket));
      }
      return [];
    }),
  );
  await dispatch(board, companyId, [...new Set(agentIds.flat())], flow);
}
