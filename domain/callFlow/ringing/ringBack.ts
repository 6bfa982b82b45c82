// ─── Call flow: dialling somebody who is waiting to be rung back ─────────────

import { mayShowAsCallerId } from '../../callerId';
import { PHONE_NUMBERS } from '../../model/phoneNumber';
import { ringBacksOf, type RingBack } from '../../model/ringBack';
import { Refusal } from '../../refusal';
import type { Flow } from '../flow/flow';
import { findOtherCall } from '../flow/otherCalls';
import type { Call, Leg } from '../state/call';
import { extensionsOn, isLive, ringingTargets } from '../state/selectors';
import type { Dialler } from './dialler';

/** The outside numbers that the call is about to ring, is ringing, or has a colleague talking to. */
export function numbersEngagedBy(call: Call): string[] {
  const isStaffed = extensionsOn(call).length > 0;
  const numbersOf = (leg: Leg): string[] => [
    ...(leg.activity.kind === 'callingBack' ? [leg.activity.to] : []),
    ...ringingTargets(leg).map(({ party }) => party.number),
    ...(isStaffed ? [leg.party.number] : []),
  ];
  const numbers = new Set(call.legs.filter(isLive).flatMap(numbersOf));
  return [...numbers].filter((number) => number.startsWith('+'));
}

export async function findOpenRingBack(
  { setup, call }: Flow,
  e164: string,
): Promise<RingBack | undefined> {
  const entry = await setup.find(ringBacksOf(call.companyId), e164);
  return entry?.isOpen ? entry : undefined;
}

/** It asks the call itself, so that one which was lost cannot hold the number. */
export async function isOnAnotherCall(flow: Flow, { id, liveCall }: RingBack): Promise<boolean> {
  if (!liveCall || liveCall.callId === flow.call.id) return false;
  const edited = flow.otherCalls.find(({ call }) => call.id === liveCall.callId)?.call;
  const other = edited ?? (await findOtherCall(flow, liveCall.callId));
  return other !== undefined && numbersEngagedBy(other).includes(id);
}

export async function refuseSecondRinger(
  flow: Flow,
  entry: RingBack,
  { extension }: Dialler,
): Promise<void> {
  const ringer = entry.liveCall?.by;
  if (!ringer || ringer.id === extension.id || !(await isOnAnotherCall(flow, entry))) return;
  throw new Refusal('failed-precondition', `${ringer.name} is on the phone to them now.`);
}

/** The number that the caller last dialled, if this user may show it. */
export async function callerIdForRingBack(
  { setup }: Flow,
  { misses: [latest] }: RingBack,
  { user }: Dialler,
): Promise<string | undefined> {
  const number = latest?.businessE164 && (await setup.find(PHONE_NUMBERS, latest.businessE164));
  return number && mayShowAsCallerId(number, user) ? number.e164 : undefined;
}
