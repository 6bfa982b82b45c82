// ─── API: deleting a part of the company's set-up ────────────────────────────

import { z } from 'zod';

import { e164Field, idField } from '../../schemas/fields';
import type { Operations } from '../operation';

const setUpItemSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('number'), id: e164Field }),
  z.object({
    kind: z.enum([
      'extension',
      'voicemailBox',
      'receptionist',
      'queue',
      'rota',
      'greeting',
      'music',
    ]),
    id: idField,
  }),
]);
export type SetUpItem = z.infer<typeof setUpItemSchema>;

export const deletionOperations = {
  /** Refused while anything refers to it; the refusal's details then hold `references`. */
  deleteSetUpItem: { access: 'admin', input: setUpItemSchema },
} satisfies Operations;
