// ─── Call flow: a new leg, from the carrier or from a company's own phone ────

import { TRUNK, type EventOf } from '../../switchContract/events';
import { SERVICE_CODES, VOICEMAIL_CODE } from '../../switchContract/sipHeaders';
import type { Step } from '../../switchContract/steps';
import { answerAccessNumber } from '../features/accessNumber';
import { callOwnVoicemail } from '../features/ownVoicemail';
import { pullCall } from '../features/pull';
import type { Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import { findOwnNumber, readDialled } from '../ringing/dialledNumbers';
import { identifyDialler } from '../ringing/dialler';
import { admitCaller, findCalledNumber, readCaller, routeNumber } from '../routing/numbers';
import { placeCall } from '../routing/placeCall';
import { proceed } from '../routing/proceed';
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
  return number.route === 'none' ? hangUp('unknownNumber') : proceed(flow, leg, next);
}

async function startFromDevice(flow: Flow, event: EventOf<'start'>): Promise<Step | HandOver> {
  const dialler = await identifyDialler(flow, event.account);
  if (!dialler) return hangUp('refused');
  if (event.to === SERVICE_CODES.pullCall) return pullCall(flow, event, dialler);

  const { user, extension } = dialler;
  const arrival = { companyId: user.companyId, number: null, user, from: extension.number };
  if (event.to === SERVICE_CODES.meeting) return { service: 'meeting', event, arrival };

  flow.call.companyId = user.companyId;
  if (event.to === VOICEMAIL_CODE) return callOwnVoicemail(flow, event.legId, dialler);

  const dialled = await readDialled(flow, event.to);
  const number = dialled.kind === 'external' ? await findOwnNumber(flow, dialled.e164) : undefined;
  const service = number && SERVICE_OF_ROUTE[number.route];
  if (service) return { service, event, arrival: { ...arrival, number } };
  return placeCall(flow, event, dialler, dialled);
}

export function startLeg(flow: Flow, event: EventOf<'start'>): Promise<Step | HandOver> {
  return event.account === TRUNK ? startFromTrunk(flow, event) : startFromDevice(flow, event);
}
