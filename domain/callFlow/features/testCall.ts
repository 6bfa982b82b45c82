// ─── Call features: a test call, which rings one app and echoes it ───────────

import { SIP_ACCOUNTS } from '../../model/sipAccount';
import { TEST_CALL_DELAY_SECONDS, TEST_CALL_RING_SECONDS } from '../../testCall';
import { originate } from '../flow/commands';
import type { Behaviour, Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import type { Dialler } from '../ringing/dialler';
import { startRing } from '../ringing/ringAttempts';
import type { Call, RingTarget } from '../state/call';
import { ringingTargets } from '../state/selectors';

const CALLER_NAME = 'Test call';
const ECHO_ANSWER_SECONDS = 5;

/**
 * The caller is the switch's echo, which also does the waiting. The user is no participant, so the
 * call is in nobody's log and cannot be missed or passed on.
 */
export function placeTestCall(flow: Flow, { user, extension }: Dialler, accountId: string): void {
  const { call } = flow;
  call.companyId = user.companyId;
  call.lastSeenAt = flow.at;

  const leg = addLeg(flow, {
    id: call.id,
    role: 'caller',
    party: { number: extension.number, name: CALLER_NAME },
    extensionId: null,
    device: null,
    activity: { kind: 'testCalling', accountId, userId: user.id, extensionId: extension.id },
  });
  originate(flow, [leg, { do: 'wait', seconds: TEST_CALL_DELAY_SECONDS }], {
    echo: true,
    callerNumber: extension.number,
    seconds: ECHO_ANSWER_SECONDS,
  });
}

export function usersRungByTest(call: Call): string[] {
  return call.legs
    .filter((leg) => ringingTargets(leg).length > 0)
    .flatMap(({ activity }) => (activity.kind === 'testCalling' ? activity.userId : []));
}

export const testCalling: Behaviour<'testCalling'> = {
  async finished(flow, leg, { accountId, userId, extensionId }) {
    const { party, step } = leg;
    if (step?.do === 'ring') return hangUp();

    // The device may have been signed out during the wait.
    const deviceId = (await flow.setup.find(SIP_ACCOUNTS, accountId))?.deviceId;
    if (!deviceId) return hangUp();

    const wakeUp = { callId: flow.call.id, callerNumber: party.number, callerName: CALLER_NAME };
    flow.effects.push({ kind: 'wakeUp', userIds: [userId], deviceId, wakeUp });
    const targets: RingTarget[] = [{ account: accountId, device: 'app', extensionId, party }];
    return startRing(flow, leg, { targets, shown: party, seconds: TEST_CALL_RING_SECONDS });
  },
};
