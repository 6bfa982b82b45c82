// ─── Call control: ringing a user's own mobile ───────────────────────────────

import { CALL_BACK_UNANSWERED } from '../../model/call';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { originate } from '../flow/commands';
import { recordEvent } from '../flow/events';
import { newFlow, type Behaviour, type Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import { ensureParticipant, partyOf } from '../flow/participants';
import { say } from '../flow/prompts';
import { chooseCallerId } from '../ringing/callerIds';
import { readDialled, requireDialled } from '../ringing/dialledNumbers';
import { findDialler, type Dialler } from '../ringing/dialler';
import { charge } from '../ringing/outside';
import { dial, type DialOrder } from '../routing/dial';
import { dialAs } from '../routing/placeCall';
import type { Activity } from '../state/activity';
import type { Device, Leg } from '../state/call';
import { findParticipant } from '../state/selectors';
import { notNow } from './controller';

export const OWN_PHONE_RING_SECONDS = 30;
/** A personal voicemail picks up too, but presses no key. */
const ASK_FOR_KEY: Step = {
  do: 'gather',
  sounds: say('followme/options'),
  maxDigits: 1,
  seconds: 8,
};
export const ASK_NOTHING: Step = { do: 'play', sounds: [] };

interface CarrierDial {
  dialId: string;
  to: string;
  callerId: string | null;
}

/** Adds the leg of a phone that the server is about to ring for its user. */
export function addOwnPhone(
  flow: Flow,
  { extension }: Dialler,
  device: Device,
  activity: Activity,
): Leg {
  const id = `${device}${flow.call.legs.length}-${flow.call.id}`;
  const occupant = { party: partyOf(extension), extensionId: extension.id, device };
  return addLeg(flow, { id, role: 'caller', ...occupant, activity });
}

export async function ringMobile(
  flow: Flow,
  dialler: Dialler,
  activity: Activity,
  callerId: string | null,
): Promise<Leg> {
  const { user } = dialler;
  const number = user.mobileNumber;
  if (!number) throw notNow('Verify your mobile number first.');

  const callerNumber = await chooseCallerId(flow, dialler, callerId);
  await charge(flow, user.id, number);
  const leg = addOwnPhone(flow, dialler, 'mobile', activity);
  const step = user.preferences.confirmCallBack ? ASK_FOR_KEY : ASK_NOTHING;
  originate(flow, [leg, step], { number, callerNumber, seconds: OWN_PHONE_RING_SECONDS });
  return leg;
}

export function isAccepted({ step }: Leg, { digits }: EventOf<'finished'>): boolean {
  return step?.do !== 'gather' || digits === '1';
}

export function markCallBackUnanswered(flow: Flow, { extensionId }: Leg): void {
  const participant = findParticipant(flow.call, extensionId);
  if (participant) participant.notice = CALL_BACK_UNANSWERED;
  recordEvent(flow, { type: 'callBackUnanswered' }, extensionId);
}

/** Throws what dialling would throw, and changes nothing. */
async function rehearseDial(flow: Flow, leg: Leg, order: DialOrder): Promise<void> {
  const rehearsal = { ...newFlow(flow.setup, flow.call, flow.at), usage: new Map(flow.usage) };
  await dial(rehearsal, structuredClone(leg), order);
}

/** `flow.call` is blank, unless this is a repeat of a request that has been carried out. */
export async function startCallBack(
  flow: Flow,
  dialler: Dialler,
  { dialId, to, callerId }: CarrierDial,
): Promise<void> {
  const { user, extension } = dialler;
  if (flow.call.legs.length > 0) return;
  if (to === user.mobileNumber) throw notNow('Carrier mode can’t call your own mobile.');

  flow.call.companyId = user.companyId;
  flow.call.lastSeenAt = flow.at;
  const { dialled, party } = await requireDialled(flow, to);
  ensureParticipant(flow, extension, { direction: 'out', remote: party, dialId });
  recordEvent(flow, { type: 'dialled', via: 'callBack' }, extension.id);

  const activity: Activity = { kind: 'callingBack', userId: user.id, to, callerId };
  const leg = await ringMobile(flow, dialler, activity, callerId);
  await rehearseDial(flow, leg, { dialler, dialled, callerId });
}

export const callingBack: Behaviour<'callingBack'> = {
  async finished(flow, leg, { userId, to, callerId }, event) {
    const participant = findParticipant(flow.call, leg.extensionId);
    const dialler = await findDialler(flow, userId);
    if (!participant || !dialler || !isAccepted(leg, event)) {
      markCallBackUnanswered(flow, leg);
      return hangUp();
    }
    const dialled = await readDialled(flow, to);
    return dialAs(flow, leg, participant, { dialler, dialled, callerId });
  },
  ended: markCallBackUnanswered,
};
