// ─── Call flow: a call that arrives on a business number ─────────────────────

import { internationalReading, nationalReadings, readCallerNumber } from '../../carrierNumbers';
import { MOST_VALUES_IN_A_FILTER } from '../../collection';
import type { ServiceRoute } from '../../model/callEvent';
import type { Destination } from '../../model/callHandling';
import {
  leadsToPeople,
  PHONE_NUMBERS,
  type NumberRoute,
  type PhoneNumber,
} from '../../model/phoneNumber';
import { MAX_NAME_LENGTH } from '../../model/user';
import { numbersAmong } from '../../queries/directory';
import { nameField } from '../../schemas/fields';
import { recordEvent } from '../flow/events';
import type { Flow, Setup } from '../flow/flow';
import { addLeg } from '../flow/legs';
import { outsider } from '../ringing/outside';
import type { Next } from '../state/activity';
import type { Leg, Party } from '../state/call';
import { giveUp } from './voicemail';

export type ClaimedNumber = PhoneNumber & { companyId: string };

/** Undefined too if the same digits are a company's number in two countries. */
async function findNationalNumber(setup: Setup, to: string): Promise<PhoneNumber | undefined> {
  const readings = nationalReadings(to);
  const lookups: Promise<PhoneNumber[]>[] = [];
  while (readings.length > 0) {
    lookups.push(
      setup.list(
        numbersAmong(readings.splice(0, MOST_VALUES_IN_A_FILTER)),
        MOST_VALUES_IN_A_FILTER,
      ),
    );
  }
  const claimed = (await Promise.all(lookups)).flat().filter(({ companyId }) => companyId);
  return claimed.length === 1 ? claimed[0] : undefined;
}

export async function findCalledNumber(
  setup: Setup,
  to: string,
): Promise<ClaimedNumber | undefined> {
  const e164 = internationalReading(to);
  const [international, national] = await Promise.all([
    e164 ? setup.find(PHONE_NUMBERS, e164) : undefined,
    findNationalNumber(setup, to),
  ]);
  const number = international ?? national;
  return number?.companyId ? { ...number, companyId: number.companyId } : undefined;
}

/** Anything but a full number counts as withheld, so nobody outside can pose as an extension. */
export function readCaller(
  { from, fromName }: { from: string; fromName: string },
  country: string,
): Party {
  const number = readCallerNumber(from, country);
  if (!number) return { number: '', name: null };

  // Carriers that have no name for a caller repeat the number in its place.
  const name = nameField.safeParse(fromName.slice(0, MAX_NAME_LENGTH)).data ?? '';
  return { number, name: /\p{L}/u.test(name) ? name : null };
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

function isServiceRoute(route: NumberRoute): route is ServiceRoute {
  return !leadsToPeople(route);
}

export function destinationOfNumber({ route, assignedTo }: PhoneNumber): Destination | undefined {
  return !isServiceRoute(route) && assignedTo ? { kind: route, target: assignedTo } : undefined;
}

export function recordNumberReached(flow: Flow, { e164, label, route }: PhoneNumber): void {
  recordEvent(flow, { type: 'numberReached', e164, label });
  if (isServiceRoute(route)) recordEvent(flow, { type: 'serviceReached', route });
}

export function routeNumber(flow: Flow, leg: Leg, number: PhoneNumber): Next {
  recordNumberReached(flow, number);
  return destinationOfNumber(number) ?? giveUp(leg);
}
