// ─── Schemas: mentions, shared files and tasks ───────────────────────────────

import { z } from 'zod';

import { MAX_TASK_TITLE_LENGTH } from '../model/chat';
import { idField, lineField, mediaKeyField } from './fields';

export const mentionSchema = z.object({
  type: z.enum(['user', 'team']),
  id: idField,
  /** How the text spells it, so that the link outlives a change of name. */
  handle: z.string(),
});

export const sharedFileSchema = z.object({
  key: mediaKeyField,
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number().nonnegative(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  /** Only a voice note has these two. */
  durationSec: z.number().nonnegative().optional(),
  waveform: z
    .string()
    .regex(/^\d{0,64}$/)
    .optional(),
});

export const taskDetailsSchema = z.object({
  title: lineField(MAX_TASK_TITLE_LENGTH).min(1, 'Enter a title.'),
  assigneeId: idField.nullable(),
  due: z.iso.date('Enter a real date.').nullable(),
});
