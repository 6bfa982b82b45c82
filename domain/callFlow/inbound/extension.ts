// ─── Call flow: reaching an extension, by whatever road ──────────────────────

import { DEFAULT_RING_SECONDS, pickAnsweringRule } from '../../answeringRules';
import { MAX_RULES_PER_EXTENSION, type AnsweringRule } from '../../model/answeringRule';
import { extensionsOf } from '../../model/extension';
import type { DeviceKind } from '../../model/sipAccount';
import { USERS } from '../../model/user';
import { rulesOfExtension } from '../../queries/calls';
import type { Next } from '../activity';
import { companyOf, findOwn, note, type Flow } from '../flow';
import { hangUp, isLive, legsOf } from '../legs';
import { seek } from '../lines';
import type { Dialler } from '../outbound/dialler';
import type { Leg } from '../state';
import { devicesOf } from './devices';
import { forward } from './forwarding';
import { screenAndRing } from './screening';
import { giveUp, voicemailOf } from './voicemail';

interface Ringing {
  kinds: DeviceKind[];
  seconds: number;
}

const RING_ALL: Ringing = { kinds: ['app', 'desk'], seconds: DEFAULT_RING_SECONDS };

async function ringDevices(
  flow: Flow,
  leg: Leg,
  { extension }: Dialler,
  { kinds, seconds }: Ringing,
): Promise<Next> {
  const devices = await devicesOf(flow, extension);
  const targets = devices.filter(({ device }) => kinds.some((kind) => kind === device));
  if (targets.length > 0) {
    return screenAndRing(flow, leg, extension, { targets, shown: leg.party, seconds });
  }
  note(flow, 'no phone to ring');
  return voicemailOf(extension);
}

async function followRule(
  flow: Flow,
  leg: Leg,
  owner: Dialler,
  rule: AnsweringRule,
): Promise<Next> {
  const seconds = rule.ringSeconds;
  switch (rule.action) {
    case 'ring_app':
      return ringDevices(flow, leg, owner, { kinds: ['app'], seconds });
    case 'ring_desk':
      return ringDevices(flow, leg, owner, { kinds: ['desk'], seconds });
    case 'ring_all':
      return ringDevices(flow, leg, owner, { ...RING_ALL, seconds });
    case 'forward':
      return forward(flow, leg, owner, rule);
    case 'queue':
      return rule.targetId ? { kind: 'queue', target: rule.targetId } : giveUp(leg);
    case 'voicemail':
      return voicemailOf(owner.extension);
  }
}

export async function reachExtension(flow: Flow, leg: Leg, extensionId: string): Promise<Next> {
  const { setup, call } = flow;
  const [extension, rules, { timeZone }] = await Promise.all([
    findOwn(flow, extensionsOf, extensionId),
    setup.list(rulesOfExtension(call.companyId, extensionId), MAX_RULES_PER_EXTENSION),
    companyOf(flow),
  ]);
  if (!extension) return giveUp(leg);

  note(flow, `${extension.name} (${extension.number})`);
  leg.boxId ??= extension.voicemailBoxId;
  // Nobody is rung by a call that they are already on.
  if (legsOf(call, extensionId).some(isLive)) return giveUp(leg);

  const line = seek(flow, leg, extension);
  const [user] = await Promise.all([
    extension.userId ? setup.find(USERS, extension.userId) : undefined,
    // Asked for now, to save a round trip in the usual case.
    devicesOf(flow, extension),
  ]);
  if (!user) return voicemailOf(extension);

  const isBlocked = user.preferences.blockedNumbers.includes(leg.party.number);
  if (isBlocked || extension.doNotDisturb) {
    line.alertIfMissed = false;
    note(flow, isBlocked ? 'blocked number' : 'Do Not Disturb', extensionId);
    return isBlocked ? hangUp('busy') : voicemailOf(extension);
  }

  const rule = pickAnsweringRule(rules, flow.at, timeZone);
  if (!rule) return ringDevices(flow, leg, { user, extension }, RING_ALL);
  note(flow, `rule “${rule.name}”`, extensionId);
  return followRule(flow, leg, { user, extension }, rule);
}
