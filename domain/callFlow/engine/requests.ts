// ─── Call flow: events after which a leg waits for a step ────────────────────

import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import type { Flow } from '../flow/flow';
import { assignStep, hangUp } from '../flow/legs';
import type { Relay } from '../flow/otherCalls';
import { closeRing } from '../ringing/ringAttempts';
import { proceed } from '../routing/proceed';
import { takeRecording } from '../routing/recordings';
import type { Leg } from '../state/call';
import { findLeg, isLive } from '../state/selectors';
import { behaviourOf } from './behaviours';
import { followBridges } from './conclude';
import { startLeg, startReferredLeg } from './start';

type Request = EventOf<'start' | 'finished' | 'commanded'>;

/** A leg makes one request at a time, so only a stray copy can be older than these. */
const REPLIES_KEPT = 8;

async function finishStep(flow: Flow, leg: Leg, event: EventOf<'finished'>): Promise<Step> {
  closeRing(flow, leg, event.outcome);
  const next = await behaviourOf(leg.activity.kind).finished(flow, leg, leg.activity, event);
  return proceed(flow, leg, next);
}

async function decide(flow: Flow, event: Request): Promise<Step | Relay> {
  const leg = findLeg(flow.call, event.legId);
  if (leg && event.type === 'finished') await takeRecording(flow, leg, event);
  if (leg && !isLive(leg)) return hangUp();

  if (event.type === 'start' && event.referredBy) return startReferredLeg(flow, event);
  if (!leg) return event.type === 'start' ? startLeg(flow, event) : hangUp();

  // A step that finishes while a command is on its way has been overtaken by that command.
  if (event.type === 'finished' && !leg.redirecting) return finishStep(flow, leg, event);

  const { commanded } = behaviourOf(leg.activity.kind);
  if (event.type === 'commanded' && commanded) return commanded(flow, leg, leg.activity, event);
  return leg.step ?? hangUp();
}

export async function answerRequest(flow: Flow, event: Request): Promise<Step | Relay> {
  const { call } = flow;
  const earlier = findLeg(call, event.legId)?.replies.find(({ seq }) => seq >= event.seq);
  if (earlier) return earlier.step;

  const decided = await decide(flow, event);
  const leg = findLeg(call, event.legId);
  if (!leg || !('do' in decided)) return decided;

  leg.redirecting = false;
  assignStep(flow, leg, decided);
  await followBridges(flow, leg);

  const isLastStep = decided.do === 'hangUp' || decided.do === 'passOn';
  const placed = (isLive(leg) && leg.step) || (isLastStep ? decided : hangUp());
  const step = event.callId === call.id ? placed : { ...placed, callId: call.id };
  leg.replies = [...leg.replies, { seq: event.seq, step }].slice(-REPLIES_KEPT);
  return step;
}
