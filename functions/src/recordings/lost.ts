// ─── Recordings: one that never reached the switch’s disk ────────────────────

import { ServiceFailure } from '../core/failures';
import { logFailure } from '../core/log';

/** Of a voicemail or of a call. */
export function logLostRecording(callId: string): void {
  const error = new ServiceFailure('switch', { code: 'RECORDING_FAILED' });
  logFailure('The switch could not write a recording: check its disk', error, { callId });
}
