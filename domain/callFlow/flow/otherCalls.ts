// ─── Call flow: changing a second call in the same commit ────────────────────

import { CALLS } from '../../model/callState';
import type { Extension } from '../../model/extension';
import type { Call } from '../state/call';
import { isLive, legsOf } from '../state/selectors';
import { callIn } from '../state/storedCall';
import { findOwn, type Flow } from './flow';

/** Only a call of the same company. */
export async function findOtherCall(flow: Flow, callId: string): Promise<Call | undefined> {
  const stored = callId !== flow.call.id && (await findOwn(flow, () => CALLS, callId));
  const call = stored ? callIn(stored) : undefined;
  return call?.companyId === flow.call.companyId ? call : undefined;
}

/** Gives a flow in which to edit that call. */
export function editOtherCall(flow: Flow, before: Call): Flow {
  const call = structuredClone(before);
  flow.otherCalls.push({ before, call });
  return { ...flow, call };
}

/** The call that a desk phone has put on hold in order to dial. */
export async function findDeskCall(flow: Flow, extension: Extension): Promise<Call | undefined> {
  const calls = await Promise.all(extension.liveCallIds.map((id) => findOtherCall(flow, id)));
  return calls.findLast(
    (call) =>
      call && legsOf(call, extension.id).some((leg) => isLive(leg) && leg.device === 'desk'),
  );
}

export async function editDeskCall(flow: Flow, extension: Extension): Promise<Flow | undefined> {
  const held = await findDeskCall(flow, extension);
  return held && editOtherCall(flow, held);
}

/** In place of a reply: the event is for another call, and must be taken there. */
export interface Relay {
  relayTo: string;
}
