// ─── Call flow: ringing a person, for their own call or for a colleague's ────

import { withOrigin } from '../../model/call';
import type { Extension } from '../../model/extension';
import type { DeviceKind } from '../../model/sipAccount';
import { type User } from '../../model/user';
import { displayNumber } from '../../phoneDisplay';
import { recordEvent } from '../flow/events';
import { companyOf, type Flow } from '../flow/flow';
import { markRung } from '../flow/participants';
import { devicesOf } from '../ringing/devices';
import type { Dialler } from '../ringing/dialler';
import type { Next, RingPlan } from '../state/activity';
import type { Leg, Party } from '../state/call';
import { screenAndRing } from './screening';
import { voicemailOf } from './voicemail';

/** What the called extension decides about a call, however far its rule forwards it. */
export interface RingTerms {
  /** The extension that was called. Its screening and its voicemail apply. */
  owner: Extension;
  seconds: number;
}

export interface Callee extends Dialler, RingTerms {}

export function hasBlocked({ preferences }: User, caller: Party): boolean {
  return preferences.blockedNumbers.includes(caller.number);
}

export function isCovering({ extension, owner }: Callee): boolean {
  return extension.id !== owner.id;
}

export function ringCallee(
  flow: Flow,
  leg: Leg,
  callee: Callee,
  plan: RingPlan,
  asksForKey: boolean = false,
): Promise<Next> {
  if (isCovering(callee)) markRung(flow, leg, callee.extension).forwardedBy = callee.owner.name;
  return screenAndRing(flow, leg, callee.owner, plan, asksForKey);
}

async function callerShownTo(flow: Flow, callee: Callee, caller: Party): Promise<Party> {
  if (!isCovering(callee)) return caller;
  const name = caller.name ?? displayNumber(caller.number, (await companyOf(flow)).country);
  return { ...caller, name: withOrigin(name, { forwardedBy: callee.owner.name }) };
}

export async function ringDevices(
  flow: Flow,
  leg: Leg,
  callee: Callee,
  kinds: DeviceKind[],
): Promise<Next> {
  const devices = await devicesOf(flow, callee.extension);
  const targets = devices.filter(({ device }) => kinds.some((kind) => kind === device));
  if (targets.length === 0) {
    recordEvent(flow, { type: 'noPhone' });
    return voicemailOf(callee.owner);
  }
  const shown = await callerShownTo(flow, callee, leg.party);
  return ringCallee(flow, leg, callee, { targets, shown, seconds: callee.seconds });
}
