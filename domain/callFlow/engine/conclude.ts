// ─── Call flow: what follows from any change to a call ───────────────────────

import { displayNumber } from '../../phoneDisplay';
import { settleControl } from '../features/hooks';
import { companyOf, type Flow } from '../flow/flow';
import { callLogOf } from '../records/callLog';
import type { Call, Participant } from '../state/call';
import { isLive } from '../state/selectors';

async function alertIfMissed(flow: Flow, participant: Participant): Promise<void> {
  const row = callLogOf(flow.call, participant);
  if (row?.direction !== 'missed' || !participant.alertIfMissed || !participant.userId) return;

  const { country } = await companyOf(flow);
  participant.alertIfMissed = false;
  flow.effects.push({
    kind: 'alertMissedCall',
    userId: participant.userId,
    callLogId: row.id,
    alert: {
      title: 'Missed call',
      body: row.remoteName ?? displayNumber(row.remoteE164, country),
      target: { opens: 'call', callLogId: row.id },
    },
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

export async function concludeChange(flow: Flow): Promise<void> {
  const { call } = flow;
  await settleControl(flow);
  forgetSpokenNames(flow);
  for (const participant of call.participants) await alertIfMissed(flow, participant);

  const isOver = !call.legs.some(isLive) && !awaitsAnswerer(call);
  call.endedAt = isOver ? (call.endedAt ?? flow.at) : null;
}
