// ─── Call flow: a new leg, from the carrier or from a company's own phone ────

import { readFeatureCode } from '../../featureCodes';
import { TRUNK, type EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { answerAccessNumber } from '../features/accessNumber';
import { followBlindReferral } from '../features/deskTransfer';
import { startFeature } from '../features/featureCodes';
import { findCustomer, routeNamedCaller } from '../flow/customers';
import type { Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import type { Relay } from '../flow/otherCalls';
import { readAhead } from '../flow/readAhead';
import { findOwnNumber, readDialled } from '../ringing/dialledNumbers';
import { identifyDialler } from '../ringing/dialler';
import { admitCaller, findCalledNumber, readCaller, routeNumber } from '../routing/numbers';
import { placeCall } from '../routing/placeCall';
import { proceed } from '../routing/proceed';
import { findLeg, findParticipant, isLive, legsOf } from '../state/selectors';
import { takeNotification } from './notifications';
import { SERVICE_OF_ROUTE, type HandOver } from './services';

async function startFromTrunk(flow: Flow, event: EventOf<'start'>): Promise<Step | HandOver> {
  const number = await findCalledNumber(flow.setup, event.to);
  if (!number) return hangUp('unknownNumber');

  const { companyId } = number;
  const caller = readCaller(event, number.country);
  const service = SERVICE_OF_ROUTE[number.route];
  if (service)
    return { service, event, arrival: { companyId, number, user: null, from: caller.number } };

  const leg = admitCaller(flow, event.legId, caller, number);
  if (number.route === 'carrierAccess') return answerAccessNumber(flow, leg);
  const next = routeNumber(flow, leg, number);
  if (number.route === 'none') return hangUp('unknownNumber');
  return routeNamedCaller(flow, leg.party, (named) => proceed(named, leg, next));
}

async function startFromDevice(
  flow: Flow,
  event: EventOf<'start'>,
): Promise<Step | HandOver | Relay> {
  const dialler = await identifyDialler(flow, event.account);
  if (!dialler) return hangUp('refused');

  const { user, extension } = dialler;
  const arrival = { companyId: user.companyId, number: null, user, from: extension.number };
  const feature = readFeatureCode(event.to);
  if (feature?.name === 'meeting') return { service: 'meeting', event, arrival };

  flow.call.companyId = user.companyId;
  if (feature) return startFeature(flow, feature.name, { ...feature, event, dialler });

  const dialled = await readDialled(flow, event.to);
  if (dialled.kind === 'external') readAhead(findCustomer(flow, dialled.e164));
  const number = dialled.kind === 'external' ? await findOwnNumber(flow, dialled.e164) : undefined;
  const service = number && SERVICE_OF_ROUTE[number.route];
  if (service) return { service, event, arrival: { ...arrival, number } };
  return placeCall(flow, event, dialler, dialled);
}

export function startLeg(flow: Flow, event: EventOf<'start'>): Promise<Step | HandOver | Relay> {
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
