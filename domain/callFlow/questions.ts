// ─── Call flow: events after which a leg waits for a step ────────────────────

import type { EventOf } from '../switchContract/events';
import type { Step } from '../switchContract/steps';
import { behaviourOf } from './behaviours';
import { placeAsker } from './control/hooks';
import type { Flow } from './flow';
import { takeRecording } from './inbound/recordings';
import { assignStep, findLeg, hangUp, isLive } from './legs';
import { followSipTransfer } from './outbound/sipTransfer';
import { closeRing } from './rings';
import { proceed } from './routing';
import type { HandOver } from './services';
import { startLeg } from './start';
import type { Leg } from './state';

type Question = EventOf<'start' | 'finished' | 'commanded'>;

/** A leg asks one question at a time, so only a stray copy can be older than these. */
const REPLIES_KEPT = 8;

async function finishStep(flow: Flow, leg: Leg, event: EventOf<'finished'>): Promise<Step> {
  closeRing(flow, leg, event.outcome);
  const next = await behaviourOf(leg.activity.kind).finished(flow, leg, leg.activity, event);
  return proceed(flow, leg, next);
}

async function decide(flow: Flow, event: Question): Promise<Step | HandOver> {
  const leg = findLeg(flow.call, event.legId);
  if (leg && event.type === 'finished') await takeRecording(flow, leg, event);
  if (leg && !isLive(leg)) return hangUp();

  if (event.type === 'start' && event.referredBy) return followSipTransfer(flow, event);
  if (!leg) return event.type === 'start' ? startLeg(flow, event) : hangUp();

  // A step that finishes while a command is on its way has been overtaken by that command.
  if (event.type === 'finished' && !leg.redirecting) return finishStep(flow, leg, event);
  return leg.step ?? hangUp();
}

export async function answerQuestion(flow: Flow, event: Question): Promise<Step | HandOver> {
  const { call } = flow;
  const earlier = findLeg(call, event.legId)?.replies.find(({ seq }) => seq >= event.seq);
  if (earlier) return earlier.step;

  const decided = await decide(flow, event);
  const leg = findLeg(call, event.legId);
  if (!leg || 'service' in decided) return decided;

  leg.redirecting = false;
  const placed = leg.seat ? await placeAsker(flow, leg, decided) : decided;
  const step = event.callId === call.id ? placed : { ...placed, callId: call.id };
  assignStep(flow, leg, step);
  leg.replies = [...leg.replies, { seq: event.seq, step }].slice(-REPLIES_KEPT);
  return step;
}
