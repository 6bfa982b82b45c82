// ─── Call flow: telling people that a switch has cut their call off ──────────

import { CALL_CUT_OFF } from '../../model/call';
import { displayNumber } from '../../phoneDisplay';
import type { EventOf } from '../../switchContract/events';
import { recordEvent } from '../flow/events';
import { companyOf, type Flow } from '../flow/flow';
import { recordIdOf } from '../records/recordId';
import type { Call, Leg, Participant } from '../state/call';
import { findParticipant, isLive } from '../state/selectors';
import { alertToCall } from './callAlerts';

/** The Q.850 cause with which Asterisk ends a leg whose sound has stopped. */
const MEDIA_TIME_OUT = 44;
/** The other leg is hung up at the same moment, and its ending may be taken first. */
const SAME_MOMENT_MS = 1000;

async function offerCallBack(flow: Flow, participant: Participant): Promise<void> {
  const { remote } = participant;
  const who = remote.name ?? displayNumber(remote.number, (await companyOf(flow)).country);
  alertToCall(flow, participant, recordIdOf(flow.call, participant), {
    title: CALL_CUT_OFF,
    body: remote.number ? `${who}. Open this to call back.` : who,
  });
}

/** For a caller who was parked or transferred and is now alone, whoever spoke to them last. */
function legsToTell({ legs }: Call, lost: Leg[]): Leg[] {
  const staff = legs.filter(({ extensionId }) => extensionId);
  const isAttended = staff.some((leg) => isLive(leg) || lost.includes(leg));
  return isAttended ? lost : staff.filter(({ connectedAt }) => connectedAt !== null).slice(-1);
}

export async function tellOfCutOff(flow: Flow, legs: Leg[], at: number): Promise<void> {
  recordEvent(flow, { type: 'cutOff', at });
  for (const leg of legsToTell(flow.call, legs)) {
    const participant = findParticipant(flow.call, leg.extensionId);
    if (!participant || participant.notice === CALL_CUT_OFF) continue;
    participant.notice = CALL_CUT_OFF;
    if (leg.connectedAt !== null) await offerCallBack(flow, participant);
  }
}

/** A leg that comes through another switch falls silent when that switch dies. */
export async function followLostLink(
  flow: Flow,
  leg: Leg,
  ending: EventOf<'ended'>,
): Promise<void> {
  const { isLinked, cause, at } = ending;
  if (!isLinked || cause !== MEDIA_TIME_OUT) return;

  const present = flow.call.legs.filter(({ endedAt }) => (endedAt ?? at) > at - SAME_MOMENT_MS);
  // With a third person there, the others talk on.
  await tellOfCutOff(flow, present.length > 2 ? [leg] : present, at);
}
