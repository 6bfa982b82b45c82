// ─── Model: VoicemailBox and Voicemail ───────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { clipSchema } from './audio';
import { idField, instantField, nameField } from './fields';

export const MAX_BOX_MEMBERS = 50;

export const voicemailBoxSchema = z.object({
  id: idField,
  companyId: idField,
  name: nameField,
  /** A personal box comes and goes with its extension. */
  kind: z.enum(['personal', 'shared']),
  memberExtensionIds: z.array(idField).max(MAX_BOX_MEMBERS),
  greetingId: idField.nullable(),
});
export type VoicemailBox = z.infer<typeof voicemailBoxSchema>;

export const voicemailBoxesOf = companyCollection<VoicemailBox>('voicemailBoxes');

export const voicemailSchema = clipSchema.extend({
  id: idField,
  companyId: idField,
  boxId: idField,
  /** An E.164 number, a colleague's extension number, or empty when withheld. */
  fromE164: z.string(),
  fromName: z.string().nullable(),
  receivedAt: instantField,
  read: z.boolean(),
  deleted: z.boolean(),
  deletedAt: instantField.nullable(),
});
export type Voicemail = z.infer<typeof voicemailSchema>;

export const voicemailsOf = companyCollection<Voicemail>('voicemails');
