// ─── Call flow: following a leg from place to place until it has a step ──────

import type { Destination } from '../model/callHandling';
import type { Step } from '../switchContract/steps';
import type { Next } from './activity';
import { bringHostBack } from './control/guests';
import { note, type Flow } from './flow';
import { reachExtension } from './inbound/extension';
import { reachQueue } from './inbound/queue';
import { reachReceptionist } from './inbound/receptionist';
import { giveUp, reachVoicemail } from './inbound/voicemail';
import type { Leg } from './state';

type Entrance = (flow: Flow, leg: Leg, id: string) => Promise<Next>;

const ENTRANCES: Record<Destination['kind'], Entrance> = {
  extension: reachExtension,
  queue: reachQueue,
  receptionist: reachReceptionist,
  voicemailBox: reachVoicemail,
};

const MAX_HOPS = 10;

async function enter(flow: Flow, leg: Leg, { kind, target }: Destination): Promise<Next> {
  const isLoop = leg.visitedIds.includes(target) || leg.visitedIds.length >= MAX_HOPS;
  if (isLoop && kind !== 'voicemailBox') {
    note(flow, 'forwarding loop');
    return giveUp(leg);
  }
  leg.visitedIds.push(target);
  return ENTRANCES[kind](flow, leg, target);
}

export async function proceed(flow: Flow, leg: Leg, next: Next): Promise<Step> {
  const wayBack = bringHostBack(flow, leg, next);
  if (wayBack) return wayBack;
  if ('do' in next) return next;

  const step = await proceed(flow, leg, await enter(flow, leg, next));
  // A menu, a queue or a greeting picks the call up as a person would.
  const isStillRinging = step.do === 'ring' && !step.music;
  if (!isStillRinging && step.do !== 'hangUp') leg.connectedAt ??= flow.at;
  return step;
}
