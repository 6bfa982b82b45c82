// ─── Call flow: reading a number that a user gave ────────────────────────────

import { readDialString, type DialString } from '../../dialling';
import { extensionClaimsOf, extensionsOf, type Extension } from '../../model/extension';
import { PHONE_NUMBERS, type PhoneNumber } from '../../model/phoneNumber';
import { Refusal } from '../../refusal';
import { publicServiceAt } from '../../serviceNumbers';
import { outsideParty } from '../flow/customers';
import { companyOf, findOwn, type Flow } from '../flow/flow';
import { partyOf } from '../flow/participants';
import type { Party } from '../state/call';
import type { Dialler } from './dialler';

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

export async function findExtensionId(flow: Flow, number: string): Promise<string | undefined> {
  if (!/^\d{3,5}$/.test(number)) return undefined;
  return (await findOwn(flow, extensionClaimsOf, number))?.extensionId;
}

export async function findExtension(flow: Flow, number: string): Promise<Extension | undefined> {
  return findOwn(flow, extensionsOf, await findExtensionId(flow, number));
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
      return outsideParty(flow, dialled.e164);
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
