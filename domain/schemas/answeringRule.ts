// ─── Schemas: an answering rule ──────────────────────────────────────────────

import { z } from 'zod';

import { e164Field, idField, nameField, scheduleField } from './fields';

export const ruleActionSchema = z.enum([
  'ring_app',
  'ring_desk',
  'ring_all',
  'forward',
  'voicemail',
  'queue',
]);

export const answeringRuleSchema = z.object({
  id: idField,
  /** Whoever holds this extension owns the rule. */
  extensionId: idField,
  name: nameField,
  schedule: scheduleField,
  action: ruleActionSchema,
  /** Where `forward` goes, when that is an outside number. */
  targetE164: e164Field.nullable(),
  /** The colleague's extension for `forward`, or the queue for `queue`. */
  targetId: idField.nullable(),
  ringSeconds: z.number().int().min(5).max(60),
  priority: z.number().int(),
  /** A rule that is switched off keeps its place, and matches no call. */
  switchedOff: z.boolean().optional(),
});
