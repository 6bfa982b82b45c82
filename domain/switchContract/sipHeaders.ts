// ─── Switch contract: what travels in SIP headers ────────────────────────────

import type { z } from 'zod';

import { FEATURE_CODES } from '../featureCodes';
import type { dialIntentSchema } from '../schemas/dialIntent';

/** On an INVITE from the app: a form-encoded DialIntent. The server checks every part of it. */
export const INTENT_HEADER = 'X-Dialfinch-Intent';

/** On an INVITE to a device: the switch's call id, as in ActiveCall and the wake-up push. */
export const CALL_HEADER = 'X-Dialfinch-Call';

/** What the app dials when its intent names the destination. */
export const SERVICE_CODES = {
  pullCall: FEATURE_CODES.pullCall.code,
  meeting: FEATURE_CODES.meeting.code,
};

/** What a desk phone dials to hear its user's voicemail. */
export const VOICEMAIL_CODE: string = FEATURE_CODES.voicemail.code;

export type DialIntent = z.infer<typeof dialIntentSchema>;
