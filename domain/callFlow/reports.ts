// ─── Call flow: `answered` and `ended`, which come in any order ──────────────

import type { EventOf } from '../switchContract/events';
import { behaviourOf } from './behaviours';
import { note, type Flow } from './flow';
import { takeRecording } from './inbound/recordings';
import { admitStranded } from './inbound/stranded';
import { addLeg, endLeg, findLeg, isLive } from './legs';
import { findLine } from './lines';
import { markAnswered } from './rings';
import type { Device, Leg, Ring, RingTarget } from './state';

type Report = EventOf<'answered' | 'ended'>;
type PickUp = Omit<EventOf<'answered'>, 'type'>;

const MAX_EARLY_REPORTS = 20;

const WHERE: Record<Device, string> = {
  app: ' in the app',
  desk: ' on the desk phone',
  mobile: '',
};

function describeAnswer(parent: Leg, { party, device }: RingTarget): string {
  if (!device) return 'answered';
  return parent.activity.kind === 'queued'
    ? `answered by ${party.name}`
    : `answered${WHERE[device]}`;
}

function ringPickedUp(parent: Leg, { account, at }: PickUp): Ring | undefined {
  const candidates = parent.rings.filter(
    (ring) => !ring.answererId && ring.targets.some((target) => target.account === account),
  );
  // A ring that a command started is dated by the server's clock, which may run ahead.
  return candidates.findLast((ring) => ring.startedAt <= at) ?? candidates[0];
}

function addAnswerer(flow: Flow, pickUp: PickUp): Leg | undefined {
  const parent = findLeg(flow.call, pickUp.parentLegId);
  const ring = parent && ringPickedUp(parent, pickUp);
  const target = ring?.targets.find(({ account }) => account === pickUp.account);
  if (!parent || !ring || !target) return undefined;

  const { endedAt } = flow.call;
  const answerer = addLeg(flow, {
    id: pickUp.legId,
    role: 'callee',
    party: target.party,
    extensionId: target.extensionId,
    device: target.device,
    parentId: parent.id,
    partnerId: parent.id,
    startedAt: pickUp.at,
    connectedAt: pickUp.at,
    // Late news corrects the log of a call that has ended, but does not reopen it.
    endedAt: endedAt === null ? null : Math.max(endedAt, pickUp.at),
  });
  ring.answererId = answerer.id;
  markAnswered(flow, parent, ring);
  parent.connectedAt ??= pickUp.at;
  note(flow, describeAnswer(parent, target));

  // A ring that was given up just as it was answered must not displace the leg's partner.
  if (ring === parent.rings.at(-1) && (ring.isCurrent || !parent.partnerId)) {
    parent.partnerId = answerer.id;
    const line = findLine(flow.call, parent.extensionId);
    if (line?.successor && !parent.seat) line.successor = answerer.party;
    behaviourOf(parent.activity.kind).answered?.(flow, parent, parent.activity, answerer);
  }
  return answerer;
}

function takePickUp(flow: Flow, pickUp: PickUp): Leg | undefined {
  return findLeg(flow.call, pickUp.legId) ?? addAnswerer(flow, pickUp);
}

/** Taken before the ending itself, or the call would be announced as missed. */
function takeAnswerer(flow: Flow, ending: EventOf<'ended'>): void {
  const { callId, legId: parentLegId } = ending;
  const { answererId: legId, answererAccount: account, answererAt: at } = ending;
  if (legId) takePickUp(flow, { callId, legId, parentLegId, account, at });
}

async function takeEnding(flow: Flow, event: EventOf<'ended'>): Promise<boolean> {
  const { answeredAt, strandedSince } = event;
  if (strandedSince) await admitStranded({ ...flow, at: strandedSince }, event);

  const leg = answeredAt
    ? takePickUp(flow, { ...event, at: answeredAt })
    : findLeg(flow.call, event.legId);
  if (!leg) return false;

  takeAnswerer(flow, event);
  await takeRecording(flow, leg, event);
  if (isLive(leg)) {
    endLeg(flow, leg, event.at);
    behaviourOf(leg.activity.kind).ended?.(flow, leg, leg.activity, event);
  }
  return true;
}

/** False when the report speaks of a leg that the call does not have yet. */
async function place(flow: Flow, report: Report): Promise<boolean> {
  if (report.type === 'ended') return takeEnding(flow, report);
  return Boolean(takePickUp(flow, report));
}

export async function takeReport(flow: Flow, report: Report): Promise<void> {
  const { earlyReports } = flow.call;
  if (await place(flow, report)) return;

  const isKept = earlyReports.some(
    ({ type, legId }) => type === report.type && legId === report.legId,
  );
  if (!isKept && earlyReports.length < MAX_EARLY_REPORTS) earlyReports.push(report);
}

export async function retakeEarlyReports(flow: Flow): Promise<void> {
  for (const report of flow.call.earlyReports.splice(0)) await takeReport(flow, report);
}
