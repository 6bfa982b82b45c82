// ─── Model: the PIN that opens a box from any phone (server only) ────────────

import { millisecondsInMinute } from 'date-fns/constants';

import { companyCollection } from '../collection';
import type { RateLimit } from './rateWindow';
import { PIN_LOCK_OUT } from './voicemail';

/** Its id is the box's. */
export const voicemailPinsOf = companyCollection<{ salt: string; pinHash: string }>(
  'voicemailPins',
);

export function pinGuessesAt(boxId: string): RateLimit {
  const windowMs = PIN_LOCK_OUT.minutes * millisecondsInMinute;
  return { key: `voicemailPin:${boxId}`, attempts: PIN_LOCK_OUT.misses, windowMs };
}
