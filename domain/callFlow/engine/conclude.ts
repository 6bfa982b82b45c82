// ─── Call flow: what follows from any change to a call ───────────────────────

import { displayNumber } from '../../phoneDisplay';
import { connectLegs } from '../bridging/connect';
import { hasRedirectInFlight } from '../bridging/redirects';
import { followDepartures } from '../features/departures';
import { companyOf, type Flow } from '../flow/flow';
import { fileRecording, followRecordingPolicy } from '../flow/recorder';
import { callLogsFor } from '../records/callLog';
import type { Call, Leg, Participant } from '../state/call';
import { isLive } from '../state/selectors';
import { alertToCall } from './callAlerts';

async function alertIfMissed(flow: Flow, participant: Participant): Promise<void> {
  const row = callLogsFor(flow.call, participant).at(-1);
  if (row?.direction !== 'missed' || !participant.alertIfMissed || !participant.userId) return;

  const { country } = await companyOf(flow);
  const { onCallFor } = participant;
  participant.alertIfMissed = false;
  alertToCall(flow, participant, row.id, {
    title: onCallFor ? `Nobody answered for ${onCallFor}` : 'Missed call',
    body: row.remoteName ?? displayNumber(row.remoteE164, country),
  });
}

function forgetSpokenNames({ call, effects }: Flow): void {
  for (const leg of call.legs) {
    if (isLive(leg) || !leg.spokenName) continue;
    effects.push({ kind: 'removeRecording', recording: leg.spokenName });
    leg.spokenName = null;
  }
}

/** A ring is known to have been picked up, and the news of who did so is still on its way. */
function awaitsAnswerer(call: Call): boolean {
  return call.legs.some((leg) => leg.rings.some((ring) => ring.answered && !ring.answererId));
}

/** Whatever has to wait is taken up when the last redirected leg asks for its step. */
export async function followBridges(flow: Flow, requester?: Leg): Promise<void> {
  if (hasRedirectInFlight(flow)) return;
  await followDepartures(flow);
  await followRecordingPolicy(flow);
  await connectLegs(flow, requester);
}

export async function concludeChange(flow: Flow): Promise<void> {
  const { call } = flow;
  await followBridges(flow);
  forgetSpokenNames(flow);
  for (const participant of call.participants) await alertIfMissed(flow, participant);

  const isOver = !call.legs.some(isLive) && !awaitsAnswerer(call);
  call.endedAt = isOver ? (call.endedAt ?? flow.at) : null;
  if (isOver) fileRecording(flow);
}
