// ─── API: receptionists, queues and shared voicemail boxes ───────────────────

import { z } from 'zod';

import { MAX_QUEUE_MEMBERS } from '../../model/callHandling';
import { MAX_BOX_MEMBERS } from '../../model/voicemail';
import { queueSchema, receptionistSchema } from '../../schemas/callHandling';
import { idField, nameField } from '../../schemas/fields';
import type { Operations } from '../operation';

function membersField(most: number): z.ZodType<string[], string[]> {
  return z
    .array(idField)
    .overwrite((ids) => [...new Set(ids)])
    .min(1, 'Add at least one person.')
    .max(most, `Choose at most ${most} people.`);
}

export const receptionistInput = receptionistSchema
  .omit({ companyId: true })
  .refine(({ menu }) => new Set(menu.map(({ digit }) => digit)).size === menu.length, {
    path: ['menu'],
    error: 'Use each key only once.',
  });
export type ReceptionistInput = z.infer<typeof receptionistInput>;

export const queueFields = queueSchema.omit({ companyId: true }).extend({
  memberExtensionIds: membersField(MAX_QUEUE_MEMBERS),
  /** Null makes a shared box for the queue's members. */
  overflowBoxId: idField.nullable(),
});
export type QueueInput = z.infer<typeof queueFields>;

const queueInput = queueFields.refine(
  ({ overflowAction, overflowE164 }) => overflowAction !== 'forward' || overflowE164 !== null,
  { path: ['overflowE164'], error: 'Enter the number to forward to.' },
);

export const sharedBoxInput = z.object({
  id: idField,
  name: nameField,
  memberExtensionIds: membersField(MAX_BOX_MEMBERS),
  greetingId: idField.nullable(),
});
export type SharedBoxInput = z.infer<typeof sharedBoxInput>;

export const callHandlingOperations = {
  saveReceptionist: { access: 'admin', input: receptionistInput },
  saveQueue: { access: 'admin', input: queueInput },
  saveSharedBox: { access: 'admin', input: sharedBoxInput },
} satisfies Operations;
