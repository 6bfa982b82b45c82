// ─── Call control: ringing a user's own mobile ───────────────────────────────

import { CALL_BACK_UNANSWERED } from '../../model/call';
import type { Step } from '../../switchContract/steps';
import { park } from '../bridging/arrangement';
import { dismiss, isMember, membersOf, seat } from '../bridging/seats';
import { originate } from '../flow/commands';
import { recordEvent } from '../flow/events';
import type { Behaviour, Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import { ensureParticipant, partyOf } from '../flow/participants';
import { say } from '../flow/prompts';
import { chooseCallerId } from '../ringing/callerIds';
import { readDialled, requireDialled } from '../ringing/dialledNumbers';
import { findDialler, type Dialler } from '../ringing/dialler';
import { charge } from '../ringing/outside';
import { dial, type DialOrder } from '../routing/dial';
import { dialAs } from '../routing/placeCall';
import type { Leg, Participant } from '../state/call';
import type { CarrierDial } from '../state/featureActivity';
import { findParticipant } from '../state/selectors';
import { notNow, requireFreeSeat, type Controller } from './controller';

const RING_SECONDS = 30;
/** A personal voicemail picks up too, but presses no key. */
const ASK_FOR_KEY: Step = {
  do: 'gather',
  sounds: say('followme/options'),
  maxDigits: 1,
  seconds: 8,
};
const ASK_NOTHING: Step = { do: 'play', sounds: [] };

async function ringMobile(
  flow: Flow,
  dialler: Dialler,
  carrierDial: CarrierDial | null,
): Promise<Leg> {
  const { user, extension } = dialler;
  const number = user.mobileNumber;
  if (!number) throw notNow('Verify your mobile number first.');

  const callerNumber = await chooseCallerId(flow, dialler, carrierDial?.callerId);
  await charge(flow, user.id, number);
  const leg = addLeg(flow, {
    id: `mobile${flow.call.legs.length}-${flow.call.id}`,
    role: 'caller',
    party: partyOf(extension),
    extensionId: extension.id,
    device: 'mobile',
    activity: { kind: 'callingBack', userId: user.id, dial: carrierDial },
  });
  const step = user.preferences.confirmCallBack ? ASK_FOR_KEY : ASK_NOTHING;
  originate(flow, [leg, step], { number, callerNumber, seconds: RING_SECONDS });
  return leg;
}

/** Throws what dialling would throw, and changes nothing. */
async function rehearseDial(flow: Flow, leg: Leg, order: DialOrder): Promise<void> {
  const call = structuredClone(flow.call);
  const rehearsal: Flow = { ...flow, call, effects: [], usage: new Map(flow.usage) };
  await dial(rehearsal, structuredClone(leg), order);
}

/** `flow.call` is blank, unless this is a repeat of a request that has been carried out. */
export async function startCallBack(
  flow: Flow,
  dialler: Dialler,
  { dialId, to, callerId }: CarrierDial & { dialId: string },
): Promise<void> {
  const { user, extension } = dialler;
  if (flow.call.legs.length > 0) return;
  if (to === user.mobileNumber) throw notNow('Carrier mode can’t call your own mobile.');

  flow.call.companyId = user.companyId;
  flow.call.lastSeenAt = flow.at;
  const { dialled, party } = await requireDialled(flow, to);
  ensureParticipant(flow, extension, { direction: 'out', remote: party, dialId });
  recordEvent(flow, { type: 'dialled', via: 'callBack' }, extension.id);

  const leg = await ringMobile(flow, dialler, { to, callerId });
  await rehearseDial(flow, leg, { dialler, dialled, callerId, otherwise: null });
}

/** The mobile's seat keeps the other party on the participant, even if the app's leg ends meanwhile. */
export async function moveToCarrier(flow: Flow, controller: Controller): Promise<void> {
  const own = requireFreeSeat(flow, controller.participant);
  if (own.device === 'mobile') throw notNow('This call is on the carrier network already.');

  const mobile = await ringMobile(flow, controller, null);
  seat(mobile, { ...own.seat, placement: 'away', order: null });
}

function takeOver(flow: Flow, mobile: Leg, participant: Participant): Step {
  if (!isMember(mobile)) return hangUp();
  for (const member of membersOf(flow.call)) {
    if (member !== mobile && member.extensionId === participant.extensionId) dismiss(flow, member);
  }
  mobile.connectedAt = flow.at;
  // A phone holds the app's call by itself in order to answer the carrier's.
  participant.held = false;
  recordEvent(flow, { type: 'moved', device: 'mobile' }, participant.extensionId);
  return park(mobile);
}

function noteUnanswered(flow: Flow, { extensionId }: Leg): void {
  const participant = findParticipant(flow.call, extensionId);
  if (participant) participant.notice = CALL_BACK_UNANSWERED;
  recordEvent(flow, { type: 'callBackUnanswered' }, extensionId);
}

export const callingBack: Behaviour<'callingBack'> = {
  async finished(flow, leg, activity, { digits }) {
    const participant = findParticipant(flow.call, leg.extensionId);
    const dialler = await findDialler(flow, activity.userId);
    const isAccepted = leg.step?.do !== 'gather' || digits === '1';
    if (!participant || !dialler || !isAccepted) {
      noteUnanswered(flow, leg);
      return hangUp();
    }
    if (!activity.dial) return takeOver(flow, leg, participant);

    const { to, callerId } = activity.dial;
    return dialAs(flow, leg, participant, {
      dialler,
      dialled: await readDialled(flow, to),
      callerId,
    });
  },
  ended: noteUnanswered,
};
