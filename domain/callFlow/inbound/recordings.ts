// ─── Call flow: what becomes of a recording that the switch reports ──────────

import type { Flow } from '../flow';
import type { Leg } from '../state';

/** It may come with the step's end or the leg's, and so also when the caller hangs up mid-word. */
export function keepRecording({ call, at, effects }: Flow, leg: Leg, recording: string): void {
  if (!recording || call.recordings.includes(recording)) return;
  call.recordings.push(recording);

  if (leg.activity.kind === 'givingName') {
    leg.spokenName = recording;
  } else if (leg.boxId) {
    const details = {
      id: `${call.id}-${call.recordings.length}`,
      companyId: call.companyId,
      boxId: leg.boxId,
      fromE164: leg.party.number,
      fromName: leg.party.name,
      receivedAt: at,
    };
    effects.push({ kind: 'storeVoicemail', recording, details });
  } else {
    effects.push({ kind: 'removeRecording', recording });
  }
}
