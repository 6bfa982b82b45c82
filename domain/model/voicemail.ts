// ─── Model: VoicemailBox and Voicemail ───────────────────────────────────────

import { z } from 'zod';

import { companyCollection } from '../collection';
import { clipSchema } from './audio';
import { idField, instantField, nameField } from './fields';
import type { User } from './user';

export const MAX_BOX_MEMBERS = 50;
export const KEPT_AFTER_DELETION_DAYS = 30;
export const PIN_DIGITS = { fewest: 6, most: 10 };
export const PIN_LOCK_OUT = { misses: 5, minutes: 30 };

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

export function isBoxMember(box: VoicemailBox | undefined, { extensionId }: User): boolean {
  return extensionId !== null && box !== undefined && box.memberExtensionIds.includes(extensionId);
}

/** What only a box's members see of it. It has the box's id, and a field appears once it is set. */
export interface BoxSettings {
  id: string;
  pinSetAt?: number | null;
  /** The members who also want each message at their own e-mail address. */
  emailUserIds?: string[];
}

export const boxSettingsOf = companyCollection<BoxSettings>('voicemailSettings');

function isEasyToGuess(pin: string): boolean {
  return new Set(pin).size === 1 || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}

export const pinField = z
  .string()
  .regex(/^\d*$/, 'Use digits only.')
  .min(PIN_DIGITS.fewest, `Use at least ${PIN_DIGITS.fewest} digits.`)
  .max(PIN_DIGITS.most, `Use at most ${PIN_DIGITS.most} digits.`)
  .refine((pin) => !isEasyToGuess(pin), 'That is too easy to guess. Avoid runs and repeats.');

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
  /** On a copy: the colleague's name, and when the caller left the original. */
  forwarded: z.object({ by: z.string(), leftAt: instantField }).nullable(),
  /** The users who have yet to get it by e-mail, and when to try next. */
  emailOwedTo: z.array(idField),
  emailDueAt: instantField.nullable(),
});
export type Voicemail = z.infer<typeof voicemailSchema>;

export type VoicemailMarks = Partial<Pick<Voicemail, 'read' | 'deleted'>>;

export const voicemailsOf = companyCollection<Voicemail>('voicemails');
