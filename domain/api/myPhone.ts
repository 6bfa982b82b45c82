// ─── API: personal call handling ─────────────────────────────────────────────

import { z } from 'zod';

import { editable } from '../admin/edit';
import { MAX_RULES_PER_EXTENSION } from '../model/answeringRule';
import { answeringRuleSchema } from '../schemas/answeringRule';
import { idField, instantField } from '../schemas/fields';
import { BACK_BEFORE_LEAVING } from '../status';
import type { Operations } from './operation';

const rulePatchSchema = answeringRuleSchema
  .omit({ extensionId: true })
  .partial()
  .extend({ id: idField });
export type RulePatch = z.infer<typeof rulePatchSchema>;

const ruleChangeSchema = z.object({
  extensionId: idField,
  put: z.array(answeringRuleSchema).max(MAX_RULES_PER_EXTENSION),
  /** Leaves each rule's other fields as they are stored. */
  patch: z.array(rulePatchSchema).max(MAX_RULES_PER_EXTENSION).optional(),
  remove: z.array(idField).max(MAX_RULES_PER_EXTENSION),
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;

const callHandlingSchema = z
  .object({
    away: z
      .object({
        from: instantField.optional(),
        until: instantField,
        coverId: idField.nullable(),
        greetingId: idField.nullable(),
      })
      .refine(({ from = 0, until }) => from < until, BACK_BEFORE_LEAVING)
      .nullable(),
    doNotDisturb: z.boolean(),
    doNotDisturbUntil: instantField.nullable(),
    screeningOn: z.boolean(),
    takesQueueCalls: z.boolean(),
  })
  .partial();
export type CallHandlingChange = z.infer<typeof callHandlingSchema>;

export const myPhoneOperations = {
  setCallHandling: { access: 'member', input: callHandlingSchema },
  /** Owners write their own rules directly; this is how an admin edits a colleague's. */
  changeAnsweringRules: { access: 'admin', input: editable(ruleChangeSchema) },
} satisfies Operations;
