// ─── Call flow: reaching an extension, by whatever road ──────────────────────

import { DEFAULT_RING_SECONDS, pickAnsweringRule } from '../../answeringRules';
import { MAX_RULES_PER_EXTENSION, type AnsweringRule } from '../../model/answeringRule';
import { extensionsOf, type Away } from '../../model/extension';
import { rulesOfExtension } from '../../queries/calls';
import { awayAt, isOnDoNotDisturb } from '../../status';
import { named, recordEvent } from '../flow/events';
import { companyOf, findOwn, type Flow } from '../flow/flow';
import { holdTrackOf } from '../flow/holdMusic';
import { hangUp, visitOnce } from '../flow/legs';
import { markRung } from '../flow/participants';
import { readAhead } from '../flow/readAhead';
import { holderOf, readAheadHolder } from '../ringing/devices';
import { teammatesOf } from '../ringing/teammates';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { hasLiveLeg } from '../state/selectors';
import { hasBlocked, isCovering, ringDevices, type Callee, type RingTerms } from './callee';
import { destinationOfRule, forwardOutside, readAheadForwarding } from './forwarding';
import { isKnownCaller } from './screening';
import { giveUp, voicemailOf } from './voicemail';

async function ringColleague(flow: Flow, leg: Leg, callee: Callee, id: string): Promise<Next> {
  if (!visitOnce(flow, leg, id)) return voicemailOf(callee.owner);
  return reachExtension(flow, leg, id, callee);
}

/** A cover takes the absent person's own calls, and not those that others send to them. */
async function sendToCover(flow: Flow, leg: Leg, callee: Callee, { coverId }: Away): Promise<Next> {
  recordEvent(flow, { type: 'away' });
  if (!coverId || isCovering(callee)) return voicemailOf(callee.owner);
  recordEvent(flow, { type: 'forwarded' });
  return ringColleague(flow, leg, callee, coverId);
}

async function sendOn(flow: Flow, leg: Leg, callee: Callee, rule: AnsweringRule): Promise<Next> {
  const voicemail = voicemailOf(callee.owner);
  const number = rule.action === 'forward' && rule.targetE164;
  if (number) readAheadForwarding(flow, leg, callee);
  const destination = await destinationOfRule(flow, rule);
  if (!destination) return number ? forwardOutside(flow, leg, callee, number) : voicemail;
  // A colleague's queue or menu would keep the caller from the owner's voicemail.
  if (destination.kind !== 'extension' && isCovering(callee)) return voicemail;

  if (rule.action === 'forward') recordEvent(flow, { type: 'forwarded' });
  if (destination.kind !== 'extension') return destination;
  return ringColleague(flow, leg, callee, destination.target);
}

async function followRule(
  flow: Flow,
  leg: Leg,
  callee: Callee,
  rule: AnsweringRule | undefined,
): Promise<Next> {
  switch (rule?.action) {
    case 'ring_app':
      return ringDevices(flow, leg, callee, ['app']);
    case 'ring_desk':
      return ringDevices(flow, leg, callee, ['desk']);
    case 'ring_all':
    case undefined:
      return ringDevices(flow, leg, callee, ['app', 'desk']);
    case 'forward':
    case 'queue':
      return sendOn(flow, leg, callee, rule);
    case 'voicemail':
      return voicemailOf(callee.owner);
  }
}

function rulesOf({ setup, call }: Flow, extensionId: string): Promise<AnsweringRule[]> {
  return setup.list(rulesOfExtension(call.companyId, extensionId), MAX_RULES_PER_EXTENSION);
}

/** Everything that ringing it takes, unless it screens the call or sends it on. */
export function readAheadExtension(flow: Flow, id: string): void {
  readAheadHolder(flow, id);
  readAhead(
    findOwn(flow, extensionsOf, id),
    rulesOf(flow, id),
    teammatesOf(flow, id),
    holdTrackOf(flow),
  );
}

/**
 * With `forwarded`, a colleague's rule has sent the call here and it stays that colleague's call:
 * this extension's settings decide only whether and where its holder is rung.
 */
export async function reachExtension(
  flow: Flow,
  leg: Leg,
  extensionId: string,
  forwarded?: RingTerms,
): Promise<Next> {
  const { call } = flow;
  readAheadExtension(flow, extensionId);
  const [extension, rules, { timeZone }] = await Promise.all([
    findOwn(flow, extensionsOf, extensionId),
    rulesOf(flow, extensionId),
    companyOf(flow),
  ]);
  if (!extension) return giveUp(leg);

  recordEvent(flow, {
    type: 'extensionReached',
    extension: named(extension),
    number: extension.number,
  });
  leg.boxId ??= extension.voicemailBoxId;
  // Nobody is rung by a call that they are already on.
  if (hasLiveLeg(call, extensionId)) return giveUp(leg);

  const owner = forwarded?.owner ?? extension;
  // A colleague's call is logged here only if it comes to ring.
  const participant = forwarded ? undefined : markRung(flow, leg, extension);
  if (owner.screeningOn) readAhead(isKnownCaller(flow, leg, owner.id));
  const user = await holderOf(flow, extension);
  if (!user) return voicemailOf(owner);

  const isBlocked = hasBlocked(user, leg.party);
  const away = awayAt(extension, flow.at);
  if (away && !isBlocked) {
    return sendToCover(flow, leg, { user, extension, owner, seconds: DEFAULT_RING_SECONDS }, away);
  }
  if (isBlocked || isOnDoNotDisturb(extension, flow.at)) {
    if (participant) participant.alertIfMissed = false;
    recordEvent(flow, { type: isBlocked ? 'blocked' : 'doNotDisturb' }, extensionId);
    return isBlocked && !forwarded ? hangUp('busy') : voicemailOf(owner);
  }

  const rule = pickAnsweringRule(rules, flow.at, timeZone);
  if (rule) recordEvent(flow, { type: 'ruleApplied', name: rule.name }, extensionId);
  const seconds = forwarded?.seconds ?? rule?.ringSeconds ?? DEFAULT_RING_SECONDS;
  return followRule(flow, leg, { user, extension, owner, seconds }, rule);
}
