// ─── API: company greetings and hold music ───────────────────────────────────

import { z } from 'zod';

import { editable } from '../../admin/edit';
import { GREETING_KINDS } from '../../model/audio';
import { clipSchema } from '../../schemas/audio';
import { idField, nameField } from '../../schemas/fields';
import type { Operations } from '../operation';

const soundFields = z.object({
  id: idField,
  name: nameField,
  /** Null keeps the present recording. */
  clip: clipSchema.nullable(),
});

export const companyGreetingInput = soundFields.extend({ kind: z.enum(GREETING_KINDS) });
export type CompanyGreetingInput = z.infer<typeof companyGreetingInput>;

export const holdMusicInput = soundFields.extend({ playing: z.boolean() });
export type HoldMusicInput = z.infer<typeof holdMusicInput>;

export const soundOperations = {
  saveCompanyGreeting: { access: 'admin', input: editable(companyGreetingInput) },
  saveHoldMusic: { access: 'admin', input: editable(holdMusicInput) },
} satisfies Operations;
