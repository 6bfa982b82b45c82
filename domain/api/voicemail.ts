// ─── API: voicemail ──────────────────────────────────────────────────────────

import { z } from 'zod';

import { idField } from '../schemas/fields';
import { pinField } from '../schemas/voicemail';
import { returns, type Operations } from './operation';

export const voicemailOperations = {
  markVoicemail: {
    access: 'member',
    input: z.object({
      voicemailId: idField,
      read: z.boolean().optional(),
      deleted: z.boolean().optional(),
      /** The user played it, and did not merely mark it read. */
      heard: z.boolean().optional(),
    }),
  },
  forwardVoicemail: {
    access: 'member',
    /** A repeat with the same `requestId` makes no second copy. */
    input: z.object({ requestId: idField, voicemailId: idField, extensionId: idField }),
  },
  setVoicemailPin: {
    access: 'member',
    input: z.object({ boxId: idField, pin: pinField }),
    output: returns<{ setAt: number }>(),
  },
  removeVoicemailPin: { access: 'member', input: z.object({ boxId: idField }) },
  setVoicemailEmail: { access: 'member', input: z.object({ boxId: idField, on: z.boolean() }) },
  /** For the caller's own box. Null is the standard greeting. */
  chooseGreeting: { access: 'member', input: z.object({ greetingId: idField.nullable() }) },
} satisfies Operations;
