// ─── Queues: working out which callers some agents should be offered ─────────

import { MAX_CALL_HANDLERS, MAX_QUEUE_MEMBERS, type Queue } from '../../../model/callHandling';
import { queueTurnsOf, type QueueTicket } from '../../../model/queueState';
import { queuesOfAgent, ticketsInQueue } from '../../../queries/queues';
import { findOwn, type Flow } from '../../flow/flow';
import { findFreeAgents, idleAmong, type Agent } from './agents';
import { accepts, match, type Assignment, type WaitingCaller } from './match';

/** Reads only as far down the line as it takes to find a caller for each agent. */
async function frontOfLine(flow: Flow, queue: Queue, agents: Agent[]): Promise<QueueTicket[]> {
  const query = ticketsInQueue(queue.companyId, queue.id);
  const suitsAll = ({ ringEndsAt, callerNumber }: QueueTicket): boolean =>
    ringEndsAt === null && agents.every((agent) => accepts(agent, callerNumber));

  for (let limit = agents.length; ; limit = 2 * limit + MAX_QUEUE_MEMBERS) {
    const tickets = await flow.setup.list(query, limit);
    if (tickets.length < limit || tickets.filter(suitsAll).length >= agents.length) return tickets;
  }
}

async function callersIn(flow: Flow, queue: Queue, agents: Agent[]): Promise<WaitingCaller[]> {
  const [tickets, turn] = await Promise.all([
    frontOfLine(flow, queue, agents),
    agents.length > 1 ? findOwn(flow, queueTurnsOf, queue.id) : undefined,
  ]);
  return tickets.map((ticket) => ({ ticket, queue, turn: turn?.extensionId }));
}

async function queuesOfAgents({ setup, call }: Flow, ids: string[]): Promise<Queue[]> {
  const queues = await Promise.all(
    ids.map((id) => setup.list(queuesOfAgent(call.companyId, id), MAX_CALL_HANDLERS)),
  );
  return [...new Map(queues.flat().map((queue) => [queue.id, queue])).values()];
}

/** Looks at every queue of each agent, so that the longest wait in any of them comes first. */
export async function planOffers(flow: Flow, agentIds: string[]): Promise<Assignment<Agent>[]> {
  const agents = await findFreeAgents(flow, await idleAmong(flow, agentIds));
  const freeIds = agents.map(({ id }) => id);
  const queues = await queuesOfAgents(flow, freeIds);
  const callers = await Promise.all(queues.map((queue) => callersIn(flow, queue, agents)));
  return match(callers.flat(), agents, flow.at);
}
