// ─── Queues: dividing free agents among waiting callers ──────────────────────

import type { Queue } from '../../../model/callHandling';
import type { QueueTicket } from '../../../model/queueState';

/** An agent who would have less time than this to pick up is left for the next ring. */
export const SHORTEST_RING_MS = 2000;

export interface Candidate {
  id: string;
  blockedNumbers: string[];
}

export interface WaitingCaller {
  ticket: QueueTicket;
  queue: Pick<Queue, 'strategy' | 'memberExtensionIds'>;
  /** The agent whom a rotating queue rang last, for any caller. */
  turn?: string;
}

export interface Assignment<Agent> {
  ticket: QueueTicket;
  agents: Agent[];
}

export function accepts({ blockedNumbers }: Candidate, callerNumber: string): boolean {
  return !blockedNumbers.includes(callerNumber);
}

function canTake(agent: Candidate, { ticket, queue }: WaitingCaller): boolean {
  return queue.memberExtensionIds.includes(agent.id) && accepts(agent, ticket.callerNumber);
}

/** Goes on from whoever was rung last for this caller, or else for the one before. */
function nextInTurn<Agent extends Candidate>(
  caller: WaitingCaller,
  agents: Agent[],
): Agent | undefined {
  const ids = caller.queue.memberExtensionIds;
  const lastId = caller.ticket.lastAgentId ?? caller.turn;
  const start = ids.findIndex((id) => id === lastId) + 1;
  const distance = ({ id }: Agent): number => (ids.indexOf(id) - start + ids.length) % ids.length;
  const able = agents.filter((agent) => canTake(agent, caller));
  return able.sort((a, b) => distance(a) - distance(b))[0];
}

function wantsMoreAgents({ ticket, queue }: WaitingCaller, at: number): boolean {
  const ringEndsAt = ticket.ringEndsAt ?? Infinity;
  return queue.strategy === 'simultaneous' && ringEndsAt - at >= SHORTEST_RING_MS;
}

/**
 * Each caller for whom nobody is being rung gets one agent, the longest waiting first. The agents
 * who are left are then shared among the callers of their simultaneous queues.
 */
export function match<Agent extends Candidate>(
  callers: WaitingCaller[],
  freeAgents: Agent[],
  at: number,
): Assignment<Agent>[] {
  const shares = callers
    .map((caller) => ({ ...caller, agents: [] as Agent[] }))
    .sort((a, b) => a.ticket.waitingSince - b.ticket.waitingSince);
  const left = new Set(freeAgents);

  for (const share of shares) {
    const agent = share.ticket.ringEndsAt === null && nextInTurn(share, [...left]);
    if (!agent) continue;
    share.agents.push(agent);
    left.delete(agent);
  }

  for (const agent of left) {
    const [smallest] = shares
      .filter((share) => wantsMoreAgents(share, at) && canTake(agent, share))
      .sort((a, b) => a.agents.length - b.agents.length);
    smallest?.agents.push(agent);
  }
  return shares.filter(({ agents }) => agents.length > 0);
}
