// ─── Recordings: one that never reached the switch’s disk ────────────────────

import { ServiceFailure } from '../core/failures';
import { logFailure } from '../core/log';

/** Tells the operator that a voicemail or a call's recording has no sound. */
export function logLostRecording(callId: string): void {
  const error = new ServiceFailure('switch', { code: 'RECORDING_FAILED' });
  logFailure('The switch could not write a recording: check its disk', error, { callId });
}
