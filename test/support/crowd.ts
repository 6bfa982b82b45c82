// ─── Test support: filling a conference with silent SIP legs ─────────────────

import './environment';

import { randomUUID } from 'node:crypto';

import type { Step } from '#domain/switchContract/steps';
import { ari } from './controlPort';
import { switchControl } from '#functions/src/switch/switchControl';
import { waitUntil } from './telephony/listener';
import type { Phone } from './telephony/phone';
import type { PhoneCall } from './telephony/phoneCall';

const CROWD_NUMBER = '+441614960999';
const AT_A_TIME = 50;

/** They enter the dialplan at its conference step, as the Functions emulator cannot take a crowd. */
export function crowdIn(room: string, trunk: Phone) {
  const calls: PhoneCall[] = [];
  const step: Step = { do: 'conference', room, video: false };
  const size = () => switchControl.conferenceSize(room);

  async function addOne() {
    const channelId = randomUUID();
    const json = {
      channelId,
      endpoint: `PJSIP/${CROWD_NUMBER}@trunk`,
      callerId: `<${CROWD_NUMBER}>`,
      timeout: 60,
      context: 'step',
      extension: 'do-conference',
      priority: 1,
      variables: { CALL_ID: channelId, STEP: JSON.stringify(step) },
    };
    await ari('POST', ['channels'], { json });
  }

  async function growTo(wanted: number) {
    while (calls.length < wanted) {
      const count = Math.min(AT_A_TIME, wanted - calls.length);
      for (let placed = 0; placed < count; placed += 1) await addOne();
      for (let taken = 0; taken < count; taken += 1) {
        calls.push((await trunk.nextCall(CROWD_NUMBER)).answerWithoutMedia());
      }
      await waitUntil(`${calls.length} are seated`, async () => (await size()) >= calls.length);
    }
  }

  async function disperse() {
    while (calls.length > 0)
      await Promise.allSettled(calls.splice(0, AT_A_TIME).map((call) => call.hangUp()));
  }

  return { size, growTo, disperse };
}
