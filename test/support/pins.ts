// ─── Test support: trying a voicemail PIN as a call does ─────────────────────

import { randomUUID } from 'node:crypto';

import { endLeg } from '#domain/callFlow/flow/legs';
import { checkBoxPin } from '#domain/callFlow/routing/boxPin';
import { admitCaller } from '#domain/callFlow/routing/numbers';
import { changeCall } from '#functions/src/calls/changeCall';

export async function checkPin(
  companyId: string,
  boxId: string,
  pin: string,
  callId: string = randomUUID(),
) {
  const { result } = await changeCall(callId, (flow) => {
    const caller = { number: '', name: null };
    endLeg(flow, admitCaller(flow, randomUUID(), caller, { companyId, e164: null }));
    return checkBoxPin(flow, boxId, pin);
  });
  return result;
}
