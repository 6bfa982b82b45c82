// ─── Call features: what follows when somebody leaves a bridge ───────────────

import { leaveBridge } from '../bridging/bridges';
import type { Flow } from '../flow/flow';
import type { Call } from '../state/call';
import { allMembersOf, type Member } from '../state/members';
import { isLive } from '../state/selectors';
import { followConsultation } from './attendedTransfer';
import { followHoldEnding } from './hold';
import { completePull } from './pull';

function departedMembers(call: Call): Member[] {
  return allMembersOf(call).filter(({ leg }) => !isLive(leg));
}

export async function followDepartures(flow: Flow): Promise<void> {
  await followConsultation(flow);
  for (const member of departedMembers(flow.call)) {
    completePull(flow, member);
    leaveBridge(flow.call, member.leg);
    await followHoldEnding(flow, member);
  }
}
