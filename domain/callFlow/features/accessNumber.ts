// ─── Call features: a carrier call through the access number ─────────────────

import { ACCESS_CODE_LENGTH, readAccessKeys } from '../../carrierAccess';
import type { Step } from '../../switchContract/steps';
import { recordEvent } from '../flow/events';
import type { Behaviour, Flow } from '../flow/flow';
import { sayGoodbye } from '../flow/legs';
import { ensureParticipant, partyOf } from '../flow/participants';
import { say } from '../flow/prompts';
import { partyDialled, readDialled } from '../ringing/dialledNumbers';
import { findDialler, type Dialler } from '../ringing/dialler';
import { dialAs } from '../routing/placeCall';
import type { Leg } from '../state/call';
import { redeemAccessCode } from './accessCodes';

const LONGEST_NUMBER = 15;

/** Every caller hears the same, so that a call does not reveal whose mobile is verified. */
export function answerAccessNumber(flow: Flow, leg: Leg): Step {
  // It is no business number, so it must not become anybody's caller ID.
  flow.call.calledNumber = null;
  leg.activity = { kind: 'enteringAccessCode' };
  const maxDigits = ACCESS_CODE_LENGTH + LONGEST_NUMBER;
  return { do: 'gather', sounds: say('vm-password'), maxDigits, seconds: 10 };
}

async function identify(flow: Flow, leg: Leg, code: string): Promise<Dialler | undefined> {
  const user = await redeemAccessCode(flow, leg, code);
  return user && findDialler(flow, user.id);
}

export const enteringAccessCode: Behaviour<'enteringAccessCode'> = {
  async finished(flow, leg, _activity, { digits }) {
    const keyed = readAccessKeys(digits);
    const dialler = keyed && (await identify(flow, leg, keyed.code));
    if (!keyed || !dialler) return sayGoodbye(leg, 'vm-incorrect');

    const dialled = await readDialled(flow, keyed.destination);
    const remote = await partyDialled(flow, dialled);
    if (!remote) return sayGoodbye(leg, 'pbx-invalid');

    const { extension } = dialler;
    Object.assign(leg, { party: partyOf(extension), extensionId: extension.id, device: 'mobile' });
    const participant = ensureParticipant(flow, extension, { direction: 'out', remote });
    recordEvent(flow, { type: 'dialled', via: 'accessNumber' }, extension.id);
    return dialAs(flow, leg, participant, { dialler, dialled, callerId: null });
  },
};
