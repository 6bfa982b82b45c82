// ─── Call flow: following a leg from place to place until it has a step ──────

import type { Destination } from '../../model/callHandling';
import type { Step } from '../../switchContract/steps';
import type { Flow } from '../flow/flow';
import { visitOnce } from '../flow/legs';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { isAwaited, isDeadEnd, returnToCall } from './deadEnds';
import { reachDirectory } from './dialByName';
import { reachExtension } from './extension';
import { reachOutsideNumber } from './outsideNumber';
import { reachQueue } from './queue/queue';
import { reachReceptionist } from './receptionist';
import { reachRota } from './rota';
import { giveUp, reachVoicemail } from './voicemail';

type Entrance = (flow: Flow, leg: Leg, target: string) => Promise<Next>;

const ENTRANCES: Record<Destination['kind'], Entrance> = {
  extension: reachExtension,
  queue: reachQueue,
  receptionist: reachReceptionist,
  voicemailBox: reachVoicemail,
  rota: reachRota,
  number: reachOutsideNumber,
  directory: reachDirectory,
};

async function enter(flow: Flow, leg: Leg, { kind, target }: Destination): Promise<Next> {
  const mayEnter = kind === 'voicemailBox' || visitOnce(flow, leg, target);
  return mayEnter ? ENTRANCES[kind](flow, leg, target) : giveUp(leg);
}

export async function proceed(flow: Flow, leg: Leg, next: Next): Promise<Step> {
  if (isDeadEnd(next) && isAwaited(flow.call, leg)) return returnToCall(flow, leg);
  if ('do' in next) return next;

  const step = await proceed(flow, leg, await enter(flow, leg, next));
  // A menu, a queue or a greeting picks the call up as a person would.
  const isStillRinging = step.do === 'ring' && !step.playsMusic;
  if (!isStillRinging && step.do !== 'hangUp') leg.connectedAt ??= flow.at;
  return step;
}
