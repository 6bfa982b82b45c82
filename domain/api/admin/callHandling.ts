// ─── API: receptionists, queues, rotas and shared voicemail boxes ────────────

import { z } from 'zod';

import type { DeadEnd } from '../../admin/deadEnds';
import { editable } from '../../admin/edit';
import { MAX_QUEUE_MEMBERS } from '../../model/callHandling';
import { MAX_BOX_MEMBERS } from '../../model/voicemail';
import { queueSchema, receptionistSchema } from '../../schemas/callHandling';
import { idField, nameField } from '../../schemas/fields';
import { rotaSchema } from '../../schemas/rota';
import { returns, type Operations } from '../operation';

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
  })
  .refine(({ menu, whenNoChoice }) => menu.length > 0 || whenNoChoice !== null, {
    path: ['whenNoChoice'],
    error: 'The menu has no keys, so choose where these callers go.',
  });
export type ReceptionistInput = z.infer<typeof receptionistInput>;

const numberConsent = z.object({
  /** Agrees to take its number from wherever that number's calls go now. */
  takeOverNumber: z.boolean().optional(),
});
export type NumberConsent = z.infer<typeof numberConsent>;

export const queueInput = queueSchema.omit({ companyId: true }).extend({
  memberExtensionIds: membersField(MAX_QUEUE_MEMBERS),
  /** Null makes a shared box for the queue's members. */
  overflowBoxId: idField.nullable(),
});
export type QueueInput = z.infer<typeof queueInput>;

export const sharedBoxInput = z.object({
  id: idField,
  name: nameField,
  memberExtensionIds: membersField(MAX_BOX_MEMBERS),
  greetingId: idField.nullable(),
});
export type SharedBoxInput = z.infer<typeof sharedBoxInput>;

export const callHandlingOperations = {
  saveReceptionist: { access: 'admin', input: editable(receptionistInput.and(numberConsent)) },
  saveQueue: { access: 'admin', input: editable(queueInput) },
  saveRota: { access: 'admin', input: editable(rotaSchema) },
  saveSharedBox: { access: 'admin', input: editable(sharedBoxInput) },
  listDeadEnds: { access: 'admin', input: z.object({}), output: returns<DeadEnd[]>() },
} satisfies Operations;
