// ─── Call flow: a call that arrives on a business number ─────────────────────

import { readDialString } from '../../dialling';
import type { Destination } from '../../model/callHandling';
import { PHONE_NUMBERS, type PhoneNumber } from '../../model/phoneNumber';
import { MAX_NAME_LENGTH } from '../../model/user';
import { displayNumber } from '../../phoneDisplay';
import { e164Field, nameField } from '../../schemas/fields';
import type { Next } from '../activity';
import { note, type Flow, type Setup } from '../flow';
import { addLeg } from '../legs';
import { outsider } from '../outbound/outside';
import type { Leg, Party } from '../state';
import { giveUp } from './voicemail';

type ClaimedNumber = PhoneNumber & { companyId: string };

/** Carriers send the number in international form, with a plus, with 00 or with neither. */
export async function findCalledNumber(
  setup: Setup,
  to: string,
): Promise<ClaimedNumber | undefined> {
  const e164 = e164Field.safeParse(to.replace(/^(\+|00)?/, '+')).data;
  const number = e164 ? await setup.find(PHONE_NUMBERS, e164) : undefined;
  return number?.companyId ? { ...number, companyId: number.companyId } : undefined;
}

/** Anything but a full number counts as withheld, so nobody outside can pose as an extension. */
export function readCaller(
  { from, fromName }: { from: string; fromName: string },
  country: string,
): Party {
  const read = [from, `+${from}`]
    .map((spelling) => readDialString(spelling, country))
    .find((candidate) => candidate.kind === 'external');
  if (!read) return { number: '', name: null };

  // Carriers that have no name for a caller repeat the number in its place.
  const name = nameField.safeParse(fromName.slice(0, MAX_NAME_LENGTH)).data ?? '';
  return { number: read.e164, name: /\p{L}/u.test(name) ? name : null };
}

export function admitCaller(
  flow: Flow,
  legId: string,
  caller: Party,
  called: { companyId: string; e164: string | null },
): Leg {
  flow.call.companyId = called.companyId;
  flow.call.calledNumber = called.e164;
  return addLeg(flow, { id: legId, role: 'caller', ...outsider(caller) });
}

export function destinationOfNumber({ route, assignedTo }: PhoneNumber): Destination | undefined {
  const isAnswered = route === 'extension' || route === 'receptionist' || route === 'queue';
  return isAnswered && assignedTo ? { kind: route, target: assignedTo } : undefined;
}

export function noteNumber(flow: Flow, { label, e164, country }: PhoneNumber): void {
  note(flow, label || displayNumber(e164, country));
}

export function routeNumber(flow: Flow, leg: Leg, number: PhoneNumber): Next {
  noteNumber(flow, number);
  return destinationOfNumber(number) ?? giveUp(leg);
}
