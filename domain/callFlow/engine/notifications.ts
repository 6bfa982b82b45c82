// ─── Call flow: `answered` and `ended`, which come in any order ──────────────

import type { EventOf } from '../../switchContract/events';
import { bridgeAnswer } from '../bridging/bridges';
import { followAttendedReferral } from '../features/deskTransfer';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { addLeg, endLeg } from '../flow/legs';
import { markAnswered } from '../ringing/ringAttempts';
import { takeRecording } from '../routing/recordings';
import { admitTakenWhileDown } from '../routing/serverDown';
import type { Leg, RingAttempt } from '../state/call';
import { colleagueOn, findLeg, findParticipant, isLive } from '../state/selectors';
import { behaviourOf } from './behaviours';
import { followLostLink } from './cutOff';

type Notification = EventOf<'answered' | 'ended'>;
type Answer = Omit<EventOf<'answered'>, 'type'>;

const MAX_EARLY_NOTIFICATIONS = 20;

function ringAnswered(parent: Leg, { account, at }: Answer): RingAttempt | undefined {
  const candidates = parent.rings.filter(
    (ring) => !ring.answererId && ring.targets.some((target) => target.account === account),
  );
  // A ring that a command started is dated by the server's clock, which may run ahead.
  return candidates.findLast((ring) => ring.startedAt <= at) ?? candidates[0];
}

function addAnswerer(flow: Flow, answer: Answer): Leg | undefined {
  const parent = findLeg(flow.call, answer.parentLegId);
  const ring = parent && ringAnswered(parent, answer);
  const target = ring?.targets.find(({ account }) => account === answer.account);
  if (!parent || !ring || !target) return undefined;

  const { endedAt } = flow.call;
  const answerer = addLeg(flow, {
    id: answer.legId,
    role: 'callee',
    party: target.party,
    extensionId: target.extensionId,
    device: target.device,
    parentId: parent.id,
    startedAt: answer.at,
    connectedAt: answer.at,
    // Late news corrects the log of a call that has ended, but does not reopen it.
    endedAt: endedAt === null ? null : Math.max(endedAt, answer.at),
  });
  ring.answererId = answerer.id;
  markAnswered(flow, parent, ring);
  parent.connectedAt ??= answer.at;
  recordEvent(flow, {
    type: 'answered',
    by: colleagueOn(target),
    device: target.device,
    at: answer.at,
  });

  // Their log names the person whom they were handed, not a colleague who asked first.
  const participant = findParticipant(flow.call, target.extensionId);
  if (participant?.direction === 'in' && parent.origin.transferredBy) {
    participant.remote = parent.party;
  }

  // A ring that was given up just as it was answered connects nobody.
  if (ring.isCurrent && isLive(parent)) bridgeAnswer(flow.call, parent, answerer);
  if (ring === parent.rings.at(-1)) {
    behaviourOf(parent.activity.kind).answered?.(flow, parent, parent.activity, answerer);
  }
  return answerer;
}

function takeAnswer(flow: Flow, answer: Answer): Leg | undefined {
  return findLeg(flow.call, answer.legId) ?? addAnswerer(flow, answer);
}

/** Taken before the ending itself, or the call would be announced as missed. */
function takeAnswerer(flow: Flow, ending: EventOf<'ended'>): void {
  const { callId, legId: parentLegId } = ending;
  const { answererId: legId, answererAccount: account, answererAt: at } = ending;
  if (legId) takeAnswer(flow, { callId, legId, parentLegId, account, at });
}

function takeResult(flow: Flow, leg: Leg, event: EventOf<'ended'>): void {
  const behaviour = behaviourOf(leg.activity.kind);
  if (!behaviour.takeResult) return;

  const { callId, recording, faxError } = event;
  behaviour.takeResult(flow, leg, leg.activity, event);
  leg.activity = { kind: 'leaving' };
  if (recording) flow.call.recordings.push(recording);
  if (faxError) flow.effects.push({ kind: 'logFaxError', callId, faxError });
}

async function takeEnding(flow: Flow, event: EventOf<'ended'>): Promise<boolean> {
  const { answeredAt, serverDownSince } = event;
  if (serverDownSince) await admitTakenWhileDown({ ...flow, at: serverDownSince }, event);

  const leg = answeredAt
    ? takeAnswer(flow, { ...event, at: answeredAt })
    : findLeg(flow.call, event.legId);
  if (!leg) return false;

  takeAnswerer(flow, event);
  takeResult(flow, leg, event);
  await takeRecording(flow, leg, event);
  if (isLive(leg)) {
    if (event.joinedCallId) await followAttendedReferral(flow, leg, event);
    endLeg(flow, leg, event.at);
    await followLostLink(flow, leg, event);
    await behaviourOf(leg.activity.kind).ended?.(flow, leg, leg.activity, event);
  } else if (leg.isEndGuessed) {
    // Never later: a switch that was frozen ends its legs only when it wakes.
    leg.endedAt = Math.min(leg.endedAt ?? event.at, event.at);
    leg.isEndGuessed = false;
  }
  return true;
}

/** False when the notification speaks of a leg that the call does not have yet. */
async function place(flow: Flow, notification: Notification): Promise<boolean> {
  if (notification.type === 'ended') return takeEnding(flow, notification);
  return Boolean(takeAnswer(flow, notification));
}

export async function takeNotification(flow: Flow, notification: Notification): Promise<void> {
  const { earlyNotifications } = flow.call;
  if (await place(flow, notification)) return;

  const isStored = earlyNotifications.some(
    ({ type, legId }) => type === notification.type && legId === notification.legId,
  );
  if (!isStored && earlyNotifications.length < MAX_EARLY_NOTIFICATIONS)
    earlyNotifications.push(notification);
}

export async function retakeEarlyNotifications(flow: Flow): Promise<void> {
  for (const notification of flow.call.earlyNotifications.splice(0))
    await takeNotification(flow, notification);
}
