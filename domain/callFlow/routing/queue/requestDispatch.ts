// ─── Queues: asking for agents to be matched once a change is stored ─────────

import type { Flow } from '../../flow/flow';

export function requestDispatch({ call, effects }: Flow, agentIds: string[]): void {
  if (agentIds.length === 0) return;
  // Two dispatches from one change would only get in each other's way.
  const pending = effects.find((effect) => effect.kind === 'dispatch');
  if (pending) pending.agentIds = [...new Set([...pending.agentIds, ...agentIds])];
  else effects.push({ kind: 'dispatch', companyId: call.companyId, agentIds });
}
