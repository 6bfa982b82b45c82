// ─── Call flow: a leg that a phone has sent on with its own transfer key ─────

import type { Destination } from '../../model/callHandling';
import { Refusal } from '../../refusal';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { takeNotification } from '../engine/notifications';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { endLeg, hangUp, startAfresh } from '../flow/legs';
import { readDialled } from '../ringing/dialledNumbers';
import { identifyDialler } from '../ringing/dialler';
import { asRefusal } from '../ringing/outside';
import { closeRing } from '../ringing/ringAttempts';
import { dial } from '../routing/dial';
import { proceed } from '../routing/proceed';
import type { Leg } from '../state/call';
import { findLeg, findParticipant, isLive, legsOf } from '../state/selectors';
import { followReferral } from './guests';

/** A leg that the referrer rang can be transferred before the news of its answer arrives. */
async function findTransferred(
  flow: Flow,
  { callId, legId, account, at }: EventOf<'start'>,
  referrerLeg: Leg | undefined,
): Promise<Leg | undefined> {
  if (referrerLeg) {
    const parentLegId = referrerLeg.id;
    await takeNotification(flow, { type: 'answered', callId, legId, account, at, parentLegId });
  }
  return findLeg(flow.call, legId);
}

/** The referrer's policy applies, whoever is on the leg. If it fails, the referrer is rung back. */
export async function followSipTransfer(flow: Flow, event: EventOf<'start'>): Promise<Step> {
  const dialler = await identifyDialler(flow, event.referredBy);
  const participant = dialler && findParticipant(flow.call, dialler.extension.id);
  if (!dialler || !participant) return hangUp('refused');

  const { extension } = dialler;
  const referrerLegs = legsOf(flow.call, extension.id);
  const leg = await findTransferred(flow, event, referrerLegs.at(-1));
  if (!leg || !isLive(leg)) return hangUp();

  for (const own of referrerLegs) endLeg(flow, own);
  closeRing(flow, leg, 'done');
  startAfresh(leg);
  leg.partnerId = null;
  followReferral(flow.call, leg);
  recordEvent(flow, { type: 'transferred', by: named(extension) });

  const referrer: Destination = { kind: 'extension', target: extension.id };
  const dialled = await readDialled(flow, event.to);
  const order = { dialler, dialled, callerId: null, otherwise: referrer };
  const next = await dial(flow, leg, order).catch(asRefusal);
  if (!(next instanceof Refusal)) return proceed(flow, leg, next);

  participant.notice = next.message;
  recordEvent(flow, { type: 'refused', code: next.code, message: next.message }, extension.id);
  return proceed(flow, leg, referrer);
}
