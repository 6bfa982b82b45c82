// ─── Call flow: ringing whoever is on call, and then the backups ─────────────

import { extensionsOf, type Extension } from '../../model/extension';
import { rotasOf } from '../../model/rota';
import { weekAt } from '../../rotaWeeks';
import { awayAt } from '../../status';
import type { RingStep } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import { companyOf, findOwn, type Behaviour, type Flow } from '../flow/flow';
import { hangUp } from '../flow/legs';
import { markRung, partyOf } from '../flow/participants';
import { say } from '../flow/prompts';
import { companyCallerId } from '../ringing/callerIds';
import { devicesOf, holderOf, readAheadHolder } from '../ringing/devices';
import type { Dialler } from '../ringing/dialler';
import { startRing } from '../ringing/ringAttempts';
import { recordRingFailure } from '../ringing/unanswered';
import type { Next, RingPlan, RotaRing, RotaSearch } from '../state/activity';
import type { Leg } from '../state/call';
import { findParticipant, hasLiveLeg } from '../state/selectors';
import { hasBlocked } from './callee';
import { forwardToNumber, type Forwarding } from './forwarding';
import { giveUp } from './voicemail';

/** Answering rules and Do Not Disturb do not count. Away excuses a backup, but not whoever's week it is. */
async function findAvailable(
  flow: Flow,
  leg: Leg,
  extension: Extension,
  { isBackup }: RotaRing,
): Promise<Dialler | undefined> {
  if (isBackup && awayAt(extension, flow.at)) return undefined;
  const user = await holderOf(flow, extension);
  const isOnThisCall = hasLiveLeg(flow.call, extension.id);
  return user && !isOnThisCall && !hasBlocked(user, leg.party) ? { user, extension } : undefined;
}

/** Undefined if they have no such phone, or the destination policy bars it. */
async function ringPerson(
  flow: Flow,
  leg: Leg,
  { id, ringSeconds: seconds }: RotaSearch['rota'],
  { user, extension, isBackup, onMobile }: Dialler & RotaRing,
): Promise<Next | undefined> {
  function ring(plan: RingPlan): Promise<RingStep> {
    recordEvent(flow, { type: 'onCallRung', person: named(extension), isBackup, onMobile });
    return startRing(flow, leg, plan);
  }

  if (!onMobile) {
    const targets = await devicesOf(flow, extension);
    return targets.length > 0 ? ring({ targets, shown: leg.party, seconds }) : undefined;
  }
  if (!user.mobileNumber) return undefined;

  const forwarding: Forwarding = {
    number: user.mobileNumber,
    seconds,
    occupant: { party: partyOf(extension), extensionId: extension.id, device: 'mobile' },
    payerId: id,
    usualCallerId: () => companyCallerId(flow),
  };
  // Without the key, the mobile's own voicemail would take the call.
  const confirm = say('followme/no-recording', 'followme/options');
  return forwardToNumber(flow, leg, forwarding, async (plan) => ({
    ...(await ring(plan)),
    confirm,
  }));
}

async function tryRing(
  flow: Flow,
  leg: Leg,
  { rota }: RotaSearch,
  ring: RotaRing,
): Promise<Next | undefined> {
  readAheadHolder(flow, ring.extensionId);
  const extension = await findOwn(flow, extensionsOf, ring.extensionId);
  if (!extension) return undefined;

  const person = await findAvailable(flow, leg, extension, ring);
  if (person) markRung(flow, leg, extension, true).onCallFor = rota.name;
  const next = person && (await ringPerson(flow, leg, rota, { ...person, ...ring }));

  const wasRung = next || findParticipant(flow.call, extension.id)?.rungDevice;
  if (ring.onMobile && !wasRung)
    recordEvent(flow, { type: 'onCallSkipped', person: named(extension) });
  return next;
}

async function ringNext(flow: Flow, leg: Leg, search: RotaSearch): Promise<Next> {
  const ring = search.ringsLeft.shift();
  if (!ring) return { kind: 'voicemailBox', target: search.rota.boxId };
  return (await tryRing(flow, leg, search, ring)) ?? ringNext(flow, leg, search);
}

export async function reachRota(flow: Flow, leg: Leg, id: string): Promise<Next> {
  const [rota, { timeZone }] = await Promise.all([findOwn(flow, rotasOf, id), companyOf(flow)]);
  if (!rota) return giveUp(leg);

  const { name, boxId, ringSeconds, backupExtensionIds } = rota;
  const onCallId = weekAt(rota, flow.at, timeZone).extensionId;
  const people = new Set([onCallId ?? [], backupExtensionIds].flat());
  // The app and the mobile are usually one handset, so they ring one after the other.
  const ringsLeft = [...people].flatMap((extensionId) =>
    [false, true].map((onMobile) => ({
      extensionId,
      onMobile,
      isBackup: extensionId !== onCallId,
    })),
  );

  recordEvent(flow, { type: 'rotaReached', rota: named(rota) });
  leg.origin.via = name;
  leg.boxId ??= boxId;
  leg.activity = { kind: 'ringingRota', rota: { id, name, boxId, ringSeconds }, ringsLeft };
  return ringNext(flow, leg, leg.activity);
}

export const ringingRota: Behaviour<'ringingRota'> = {
  finished(flow, leg, search, { outcome }) {
    if (outcome === 'done') return hangUp();
    recordRingFailure(flow, outcome);
    return ringNext(flow, leg, search);
  },
};
