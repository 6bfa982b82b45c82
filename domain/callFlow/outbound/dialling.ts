// ─── Call flow: sending a leg to a number that a user gave ───────────────────

import { readDialString, type DialString } from '../../dialling';
import { extensionClaimsOf, extensionsOf, type Extension } from '../../model/extension';
import { PHONE_NUMBERS, type PhoneNumber } from '../../model/phoneNumber';
import { displayNumber } from '../../phoneDisplay';
import { Refusal } from '../../refusal';
import { publicServiceAt } from '../../serviceNumbers';
import type { Next } from '../activity';
import { companyOf, findOwn, note, type Flow } from '../flow';
import { destinationOfNumber, routeNumber } from '../inbound/numbers';
import { partyOf } from '../lines';
import { startRing } from '../rings';
import type { Leg, Party } from '../state';
import { chooseCallerId } from './callerIds';
import type { Dialler } from './dialler';
import { OUTSIDE_RING_SECONDS, outsider, planOutsideRing } from './outside';
import { planEmergencyCall, planServiceCall } from './shortNumbers';

export interface DialOrder {
  dialler: Dialler;
  dialled: DialString;
  /** Null for the user's usual one. */
  callerId: string | null;
  /** Where the leg goes if an outside number does not answer. */
  otherwise: Next | null;
}

/** An extension comes before a public service that has the same number. */
export async function readDialled(flow: Flow, text: string): Promise<DialString> {
  const { country } = await companyOf(flow);
  const dialled = readDialString(text, country);
  if (dialled.kind !== 'extension') return dialled;

  const { number } = dialled;
  const service = publicServiceAt(number, country);
  if (!service || (await findExtension(flow, number))) return dialled;
  return { kind: service.isEmergency ? 'emergency' : 'service', number };
}

export async function findOwnNumber(flow: Flow, e164: string): Promise<PhoneNumber | undefined> {
  const number = await flow.setup.find(PHONE_NUMBERS, e164);
  return number?.companyId === flow.call.companyId ? number : undefined;
}

export async function findExtension(flow: Flow, number: string): Promise<Extension | undefined> {
  if (!/^\d{3,5}$/.test(number)) return undefined;
  const claim = await findOwn(flow, extensionClaimsOf, number);
  return findOwn(flow, extensionsOf, claim?.extensionId);
}

export async function requireExtension(flow: Flow, number: string): Promise<Extension> {
  const extension = await findExtension(flow, number);
  if (extension) return extension;
  throw new Refusal('not-found', `There is no extension ${number}. Check the number.`);
}

export async function partyDialled(flow: Flow, dialled: DialString): Promise<Party | undefined> {
  switch (dialled.kind) {
    case 'invalid':
      return undefined;
    case 'emergency':
      return { number: dialled.number, name: 'Emergency services' };
    case 'service': {
      const service = publicServiceAt(dialled.number, (await companyOf(flow)).country);
      return { number: dialled.number, name: service?.name ?? null };
    }
    case 'external':
      return { number: dialled.e164, name: null };
    case 'extension': {
      const extension = await findExtension(flow, dialled.number);
      return extension ? partyOf(extension) : { number: dialled.number, name: null };
    }
  }
}

export async function requireDialled(
  flow: Flow,
  text: string,
): Promise<{ dialled: DialString; party: Party }> {
  const dialled = await readDialled(flow, text);
  const party = await partyDialled(flow, dialled);
  if (!party) throw new Refusal('invalid-argument', 'Enter an extension or a full phone number.');
  return { dialled, party };
}

/** A user's own mobile is known to everybody else by their extension. */
export function asOthersSee({ user, extension }: Dialler, dialledParty: Party): Party {
  return dialledParty.number === user.mobileNumber ? partyOf(extension) : dialledParty;
}

async function dialExternal(flow: Flow, leg: Leg, order: DialOrder, e164: string): Promise<Next> {
  const { dialler, otherwise } = order;
  // The company's own numbers are reached inside the switch, at no cost.
  const own = await findOwnNumber(flow, e164);
  if (own && destinationOfNumber(own)) return routeNumber(flow, leg, own);

  const plan = await planOutsideRing(flow, dialler.user.id, {
    number: e164,
    callerId: await chooseCallerId(flow, dialler, order.callerId),
    seconds: OUTSIDE_RING_SECONDS,
    occupant: outsider(asOthersSee(dialler, { number: e164, name: null })),
  });
  const { country } = await companyOf(flow);
  note(flow, `rang ${displayNumber(e164, country)}`, dialler.extension.id);
  leg.activity = { kind: 'ringing', otherwise };
  return startRing(flow, leg, plan);
}

/** Throws a Refusal, before it has changed anything, if the user may not call there. */
export async function dial(flow: Flow, leg: Leg, order: DialOrder): Promise<Next> {
  const { dialler, dialled, otherwise } = order;
  switch (dialled.kind) {
    case 'invalid':
      throw new Refusal('invalid-argument', dialled.reason);
    case 'extension':
      return { kind: 'extension', target: (await requireExtension(flow, dialled.number)).id };
    case 'external':
      return dialExternal(flow, leg, order, dialled.e164);
    case 'emergency': {
      const plan = await planEmergencyCall(flow, dialler, dialled.number);
      leg.activity = { kind: 'ringing', otherwise };
      return { ...(await startRing(flow, leg, plan)), emergency: true };
    }
    case 'service': {
      const plan = await planServiceCall(flow, order, dialled.number);
      leg.activity = { kind: 'ringing', otherwise };
      return startRing(flow, leg, plan);
    }
  }
}
