// ─── Call flow: ringing a person, for their own call or for a colleague's ────

import type { Extension } from '../../model/extension';
import type { DeviceKind } from '../../model/sipAccount';
import type { User } from '../../model/user';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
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
  const { extension, owner } = callee;
  if (!isCovering(callee)) return screenAndRing(flow, leg, owner, plan, asksForKey);

  markRung(flow, leg, extension);
  return screenAndRing(flow, leg, owner, { ...plan, forwardedBy: owner.name }, asksForKey);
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
  return ringCallee(flow, leg, callee, { targets, shown: leg.party, seconds: callee.seconds });
}
