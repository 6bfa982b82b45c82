// ─── Calls: starting a test call to the device that asks for one ─────────────

import { randomUUID } from 'node:crypto';

import { placeTestCall } from '#domain/callFlow/features/testCall';
import { dropLeg } from '#domain/callFlow/flow/commands';
import { findDialler } from '#domain/callFlow/ringing/dialler';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { testCallId } from '#domain/testCall';
import { changeCall } from './changeCall';
import { findAccounts } from './sipAccounts';

export async function startTestCall(user: User, deviceId: string): Promise<{ callId: string }> {
  const callId = testCallId(randomUUID());
  const account = (await findAccounts(user.id)).find((each) => each.deviceId === deviceId);

  const { effectsDone } = await changeCall(callId, async (flow) => {
    const dialler = await findDialler(flow, user.id);
    if (!dialler || !account) {
      throw new Refusal('failed-precondition', 'This device has no phone line yet to ring.');
    }
    placeTestCall(flow, dialler, account.id);
  });
  if (effectsDone) return { callId };

  // Otherwise it would ring out of the blue when the switch came back.
  await changeCall(callId, (flow) => flow.call.legs.forEach((leg) => dropLeg(flow, leg)));
  throw new Refusal('unavailable', 'The phone system can’t be reached. Try again in a minute.');
}
