// ─── Call flow: a new leg, from the carrier or from a company's own phone ────

import { readFeatureCode } from '../../featureCodes';
import type { PhoneNumber } from '../../model/phoneNumber';
import { TRUNK, type EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { answerAccessNumber } from '../features/accessNumber';
import { followBlindReferral } from '../features/deskTransfer';
import { startFeature } from '../features/featureCodes';
import { joinAsGuest } from '../features/joinMeeting';
import { findCustomer, routeNamedCaller } from '../flow/customers';
import type { Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import type { Relay } from '../flow/otherCalls';
import { readAhead } from '../flow/readAhead';
import { findOwnNumber, readDialled } from '../ringing/dialledNumbers';
import { identifyDialler } from '../ringing/dialler';
import { answerDialIn } from '../routing/conference/dialIn';
import { answerFax } from '../routing/fax/receiving';
import {
  admitCaller,
  findCalledNumber,
  readCaller,
  recordNumberReached,
  routeNumber,
} from '../routing/numbers';
import { admitDialler, placeCall } from '../routing/placeCall';
import { proceed } from '../routing/proceed';
import type { Leg } from '../state/call';
import { findLeg, findParticipant, isLive, legsOf } from '../state/selectors';
import { takeNotification } from './notifications';

function isFaxOrDialIn({ route }: PhoneNumber): boolean {
  return route === 'fax' || route === 'conference';
}

async function answerFaxOrDialIn(
  flow: Flow,
  leg: Leg,
  number: PhoneNumber,
  userId: string | null,
): Promise<Step> {
  recordNumberReached(flow, number);
  return number.route === 'fax' ? answerFax(flow, leg, number) : answerDialIn(flow, leg, userId);
}

async function startFromTrunk(flow: Flow, event: EventOf<'start'>): Promise<Step> {
  const number = await findCalledNumber(flow.setup, event.to);
  if (!number) return hangUp('unknownNumber');

  const leg = admitCaller(flow, event.legId, readCaller(event, number.country), number);
  if (isFaxOrDialIn(number)) return answerFaxOrDialIn(flow, leg, number, null);
  if (number.route === 'carrierAccess') return answerAccessNumber(flow, leg);
  const next = routeNumber(flow, leg, number);
  if (number.route === 'none') return hangUp('unknownNumber');
  return routeNamedCaller(flow, leg.party, (named) => proceed(named, leg, next));
}

async function startFromDevice(flow: Flow, event: EventOf<'start'>): Promise<Step | Relay> {
  const dialler = await identifyDialler(flow, event.account);
  if (!dialler) return joinAsGuest(flow, event);

  const { user } = dialler;
  const feature = readFeatureCode(event.to);
  flow.call.companyId = user.companyId;
  if (feature) return startFeature(flow, feature.name, { ...feature, event, dialler });

  const dialled = await readDialled(flow, event.to);
  if (dialled.kind === 'external') readAhead(findCustomer(flow, dialled.e164));
  const number = dialled.kind === 'external' ? await findOwnNumber(flow, dialled.e164) : undefined;
  if (number && isFaxOrDialIn(number)) {
    return answerFaxOrDialIn(flow, admitDialler(flow, event.legId, dialler), number, user.id);
  }
  return placeCall(flow, event, dialler, dialled);
}

export function startLeg(flow: Flow, event: EventOf<'start'>): Promise<Step | Relay> {
  return event.account === TRUNK ? startFromTrunk(flow, event) : startFromDevice(flow, event);
}

/** A leg that a phone has sent on with its own transfer key starts again. */
export async function startReferredLeg(flow: Flow, event: EventOf<'start'>): Promise<Step> {
  const { callId, legId, account, at, referredBy, to } = event;
  const referrer = await identifyDialler(flow, referredBy);
  if (!referrer || !findParticipant(flow.call, referrer.extension.id)) return hangUp('refused');

  // A leg that the referrer rang can be transferred before the news of its answer arrives.
  const parentLegId = legsOf(flow.call, referrer.extension.id).at(-1)?.id;
  if (parentLegId) {
    await takeNotification(flow, { type: 'answered', callId, legId, account, at, parentLegId });
  }
  const leg = findLeg(flow.call, legId);
  return leg && isLive(leg) ? followBlindReferral(flow, referrer, leg, to) : hangUp();
}
