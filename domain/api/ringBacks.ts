// ─── API: callers to ring back ───────────────────────────────────────────────

import { z } from 'zod';

import { CLOSING_REASONS } from '../model/ringBack';
import { e164Field, idField } from '../schemas/fields';
import type { Operations } from './operation';

const entry = z.object({ number: e164Field });

export const ringBackOperations = {
  claimRingBack: { access: 'member', input: entry },
  /** Null leaves it to anybody, and so also gives up a claim. */
  assignRingBack: { access: 'member', input: entry.extend({ extensionId: idField.nullable() }) },
  closeRingBack: {
    access: 'member',
    /** `lastMissedAt` is the entry's, as the user saw it. */
    input: entry.extend({ reason: z.enum(CLOSING_REASONS), lastMissedAt: z.number() }),
  },
  reopenRingBack: { access: 'member', input: entry },
} satisfies Operations;
